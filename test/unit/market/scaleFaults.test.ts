import { barRow, startScriptedMarket } from './scriptedMarket';

const SATURDAY = '2025-03-08T15:00:00.000Z';

/** Monday to Friday. `extras` are laid over the rows, by index. */
const weekOf = (closes, extras = {}) =>
  closes.map((close, index) =>
    barRow(`2025-03-0${3 + index}`, close, extras[index]),
  );

async function barsOf(symbol, script) {
  const market = await startScriptedMarket(SATURDAY, script);
  return (await market.bars(symbol, '1d')).bars;
}

test.each([
  ['left out', 4, [400, 404, 102, 103, 104], [100, 101, 102, 103, 104]],
  [
    'left out until the day before',
    4,
    [400, 101, 102, 103, 104],
    [100, 101, 102, 103, 104],
  ],
  ['missed on one bar', 0.1, [10, 1.1, 12, 13, 14], [10, 11, 12, 13, 14]],
])(
  'an adjustment for a split that was %s is made',
  async (_, ratio, sent, served) => {
    const rows = weekOf(sent, { 2: { split_ratio: ratio } });
    expect((await barsOf('CAT', { '1d': rows })).close).toEqual(served);
  },
);

test.each([
  ['an adjusted split', [100, 101, 102, 103, 104], { 2: { split_ratio: 4 } }],
  [
    'a halving with no split',
    [100, 100, 50, 50, 50],
    { 2: { split_ratio: 0 } },
  ],
  [
    'a crash on heavy trading after a split',
    [100, 100, 100, 50, 50],
    { 2: { split_ratio: 2 }, 3: { volume: 30_000 } },
  ],
  [
    'a dividend paid with a consolidation',
    [100, 100, 50, 50, 50],
    { 2: { split_ratio: 0.5 } },
  ],
  [
    'a gap beside a stock dividend',
    [105, 105, 100, 100, 100],
    { 2: { split_ratio: 1.05 } },
  ],
  ['a hundredfold move outside London', [0.01, 0.01, 1, 0.01, 0.01], {}],
])('%s is left alone', async (_, closes, extras) => {
  expect((await barsOf('CAT', { '1d': weekOf(closes, extras) })).close).toEqual(
    closes,
  );
});

test('London prices in pounds are put in the quote’s pence, in the bars and in the quote', async () => {
  const market = await startScriptedMarket(SATURDAY, {
    '1d': weekOf([70, 0.71, 72, 73, 0.74], { 2: { low: 0.715 } }),
    quote: [{ symbol: 'VOD.L', last_price: 74, prev_close: 73 }],
  });
  expect((await market.bars('VOD.L', '1d')).bars).toMatchObject({
    close: [70, 71, 72, 73, 74],
    low: [70, 71, 71.5, 73, 74],
  });
  expect(await market.quote('VOD.L')).toMatchObject({ price: 74, change: 1 });
});

test('a London share that loses nine tenths keeps its fall, and costs no quote', async () => {
  const closes = [70, 70, 7, 7, 7];
  const market = await startScriptedMarket(SATURDAY, { '1d': weekOf(closes) });
  expect((await market.bars('VOD.L', '1d')).bars.close).toEqual(closes);
  expect(market.callsTo('quote')).toEqual([]);
});
