import { INDICATORS } from '../../../src/domain/indicators';
import { searchIndicators } from '../../../src/domain/indicators/search';

const idsFor = text => searchIndicators(text).map(({ id }) => id);

test.each([
  ['rsi', 'rsi'],
  ['boll', 'bollinger'],
  [' Stoch  RSI ', 'stochRsi'],
  ['%b', 'percentB'],
  ['moving average', 'sma'],
  ['dmi', 'adx'],
  ['bolinger', 'bollinger'],
  ['ichimoko', 'ichimoku'],
  ['relative strenght', 'rsi'],
])('“%s” gives %s first', (text, id) => {
  expect(idsFor(text)[0]).toBe(id);
});

test('each indicator comes first for its own name and abbreviation', () => {
  for (const { id, name, abbreviation } of INDICATORS) {
    expect([idsFor(name)[0], idsFor(abbreviation)[0]]).toEqual([id, id]);
  }
});

test('empty text gives them all, the popular ones first', () => {
  expect(idsFor(' ')).toHaveLength(64);
  expect(idsFor('').slice(0, 4)).toEqual(['sma', 'ema', 'rsi', 'macd']);
});

test('nonsense gives none', () => {
  expect(idsFor('zzzz')).toEqual([]);
});
