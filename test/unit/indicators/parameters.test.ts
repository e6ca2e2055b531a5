import { mean } from 'd3-array';
import {
  computeIndicator,
  defaultParameters,
  findIndicator,
  INDICATORS,
  parametersSchema,
  warmUpBars,
} from '../../../src/domain/indicators';
import { WALK } from './bars';

const parse = (id, entries) =>
  parametersSchema(findIndicator(id)).safeParse(entries);

test('typed parameters may have spaces and a decimal comma', () => {
  expect(parse('bollinger', [' 50 ', '2,5']).data).toEqual([50, 2.5]);
});

test.each(['', 'abc', '14.5', '1', '501', '-3', '1e2', '0x10'])(
  '“%s” is no period',
  entry => {
    expect(parse('rsi', [entry]).error.issues).toMatchObject([
      { path: [0], message: 'Period must be a whole number from 2 to 500' },
    ]);
  },
);

test.each([
  [
    'macd',
    [26, 12, 9],
    [1],
    'Slow period must be greater than the fast period',
  ],
  ['psar', [0.2, 0.2], [1], 'Maximum must be greater than the step'],
  ['bollinger', [20, 0], [1], 'Deviations must be a number from 0.1 to 10'],
  ['macd', [12], [], 'MACD takes 3 parameters'],
])('%s refuses %j', async (id, parameters, path, message) => {
  expect(parse(id, parameters).error.issues).toMatchObject([{ path, message }]);
  await expect(computeIndicator(id, WALK, { parameters })).rejects.toThrow(
    message,
  );
});

test('an unknown id is not found and not computed', async () => {
  expect(findIndicator('constructor')).toBeUndefined();
  await expect(computeIndicator('nope', WALK)).rejects.toThrow('no indicator');
});

test('warm-up is at least 300 bars, and more for long averages', () => {
  expect(warmUpBars(findIndicator('volume'), [])).toBe(300);
  expect(warmUpBars(findIndicator('sma'), [200])).toBe(300);
  expect(warmUpBars(findIndicator('ema'), [200])).toBe(1200);
});

describe('with periods five times as long', () => {
  const thereAndBack = [...WALK, ...[...WALK].reverse()];
  const history = Array(9).fill(thereAndBack).flat();

  test.each(INDICATORS.filter(({ parameters }) => parameters.length > 0))(
    '$id has settled after its warm-up',
    async indicator => {
      const parameters = defaultParameters(indicator).map((value, at) =>
        indicator.parameters[at].step === 1 ? value * 5 : value,
      );
      const cropped = history.slice(-1 - warmUpBars(indicator, parameters));
      const longer = history.slice(-2 * cropped.length);
      const whole = await computeIndicator(indicator.id, longer, {
        parameters,
      });
      const warmed = await computeIndicator(indicator.id, cropped, {
        parameters,
      });
      for (const { name } of indicator.lines) {
        const error = Math.abs(
          (warmed[name].at(-1) ?? NaN) - whole[name].at(-1),
        );
        expect(error).toBeLessThan(1e-4 * mean(whole[name], Math.abs));
      }
    },
  );
});
