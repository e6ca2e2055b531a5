import fc from 'fast-check';
import { computeIndicator, INDICATORS } from '../../../src/domain/indicators';
import { bar, copyOf, WALK } from './bars';

// Few distinct values, so that ties, flat bars, zero prices and zero volume are common.
const anyBar = fc
  .tuple(fc.nat(4), fc.nat(2), fc.nat(2), fc.nat(2))
  .map(([low, body, wick, lots]) =>
    bar((low + body + wick) / 10, low / 10, (low + body) / 10, lots * 100),
  );
const anyTicks = fc.array(fc.tuple(fc.boolean(), anyBar), {
  minLength: 6,
  maxLength: 12,
});
const anyHistory = fc
  .nat(70)
  .chain(length => fc.array(anyBar, { minLength: length, maxLength: length }));

function shortest({ parameters }) {
  let previous = 0;
  return parameters.map(
    ({ min, step, exceedsPrevious }) =>
      (previous = exceedsPrevious ? previous + step : min),
  );
}

/** Bars that count how often a close is read, on a clock where each read takes 1 ms. */
function metered(bars) {
  const meter = { reads: 0 };
  jest.spyOn(Date, 'now').mockImplementation(() => meter.reads);
  const watch = ({ close, ...rest }) =>
    Object.defineProperty(rest, 'close', {
      get() {
        meter.reads++;
        return close;
      },
    });
  return { meter, watch, watched: bars.map(watch) };
}

const nextTurn = () => new Promise(resolve => setTimeout(resolve, 0));

afterEach(async () => {
  jest.restoreAllMocks();
  await nextTurn();
});

test.each(INDICATORS)(
  '$id gives after each tick what it gives afresh',
  async indicator => {
    const anyParameters = fc.constantFrom(undefined, shortest(indicator));
    await fc.assert(
      fc.asyncProperty(
        anyHistory,
        anyTicks,
        anyParameters,
        async (history, ticks, parameters) => {
          const compute = bars =>
            computeIndicator(indicator.id, bars, { parameters });
          let bars = history;
          const seen = [[bars, await compute(bars)]];
          for (const [replaces, latest] of ticks) {
            bars = [...(replaces ? bars.slice(0, -1) : bars), latest];
            seen.push([bars, await compute(bars)]);
          }
          // Compared only now, which also shows that no earlier result was changed.
          for (const [then, lines] of seen) {
            expect(JSON.stringify(lines)).toBe(
              JSON.stringify(await compute(copyOf(then))),
            );
          }
        },
      ),
      { numRuns: 25 },
    );
  },
);

test('the same bars cost nothing again, and a tick costs one step', async () => {
  const { meter, watch, watched } = metered(WALK.slice(0, 100));
  const lines = await computeIndicator('sma', watched);
  expect(
    await computeIndicator('sma', [...watched], {
      parameters: [20],
      firstVisible: 9,
    }),
  ).toBe(lines);
  expect(meter.reads).toBe(100);

  const replaced = [...watched.slice(0, -1), watch(WALK[200])];
  await computeIndicator('sma', replaced);
  await computeIndicator('sma', [...replaced, watch(WALK[201])]);
  expect(meter.reads).toBe(102);
});

test('only the most recently used results of a history are kept', async () => {
  const bars = copyOf(WALK.slice(0, 30));
  const sma = period => computeIndicator('sma', bars, { parameters: [period] });
  const [dropped, kept] = [await sma(2), await sma(3)];
  for (let period = 4; period < 30; period++) {
    await sma(period);
    expect(await sma(3)).toBe(kept);
  }
  expect(await sma(2)).not.toBe(dropped);
});

test('calls at the same time on longer, shorter and corrected histories stay apart', async () => {
  const { watch, watched } = metered(WALK.slice(0, 80));
  const histories = [
    watched,
    watched.slice(0, 40),
    watched.with(50, watch(WALK[300])),
    watched.with(79, watch(WALK[300])),
  ];
  const results = await Promise.all(
    histories.map(bars => computeIndicator('ema', bars)),
  );
  for (const [at, bars] of histories.entries()) {
    expect(results[at]).toEqual(await computeIndicator('ema', bars.map(watch)));
  }
});

test('many charts share one slice between turns of the event loop', async () => {
  const { meter, watch } = metered([]);
  const charts = Array.from({ length: 10 }, () =>
    computeIndicator('sma', WALK.slice(0, 30).map(watch)),
  );
  for (let before = 0; before < 300; await nextTurn()) {
    expect(meter.reads - before).toBeLessThanOrEqual(8);
    before = meter.reads;
  }
  expect(await Promise.all(charts)).toHaveLength(10);
});

test('an aborted call stops, and the next one carries its work on', async () => {
  const { meter, watched } = metered(WALK.slice(0, 100));
  const controller = new AbortController();
  const aborted = computeIndicator('sma', watched, {
    signal: controller.signal,
  });
  controller.abort();
  await expect(aborted).rejects.toMatchObject({ name: 'AbortError' });
  expect(meter.reads).toBe(8);
  await computeIndicator('sma', watched);
  expect(meter.reads).toBe(100);
});
