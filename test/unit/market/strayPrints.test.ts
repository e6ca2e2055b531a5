import { barRow, startScriptedMarket } from './scriptedMarket';

const AFTER_HOURS = Date.parse('2025-07-11T20:00:00Z');
const REGULAR_HOURS = Date.parse('2025-07-11T15:00:00Z');
const STEP = 300_000;

const flat = (close, count = 5) => Array(count).fill({ close });
const rowsOf = (bars, start) =>
  bars.map((bar, index) =>
    barRow(new Date(start + index * STEP).toISOString(), bar.close, {
      volume: 0,
      ...bar,
    }),
  );

async function straysAmong(bars, start = AFTER_HOURS) {
  const market = await startScriptedMarket('2025-07-11T23:59:00Z', {
    '5m': rowsOf(bars, start),
  });
  const series = await market.bars('MSFT', '5m');
  expect(series.bars.time.length + series.strayTimes.length).toBe(bars.length);
  return series.strayTimes.map(time => (time - start) / STEP);
}

const amid = bar => [...flat(500), { close: 500, ...bar }, ...flat(500)];

test.each([
  ['a wild low', { low: 406 }, [5]],
  ['a wild high', { high: 530 }, [5]],
  ['a wild close', { close: 530 }, [5]],
  ['a reach just over 1%', { high: 505.01 }, [5]],
  ['a reach of exactly 1%', { high: 505, low: 495 }, []],
  ['a wild low that has volume', { low: 406, volume: 10 }, []],
])('%s, %j, leaves out %j', async (_, bar, strays) => {
  expect(await straysAmong(amid(bar))).toEqual(strays);
});

test('two strays side by side do not vouch for each other', async () => {
  const bars = [...flat(500), ...flat(530, 2), ...flat(500)];
  expect(await straysAmong(bars)).toEqual([5, 6]);
});

test('a lasting move stays, with the bar that spans it', async () => {
  const leap = { open: 500, low: 500, close: 540 };
  expect(await straysAmong([...flat(500), leap, ...flat(540)])).toEqual([]);
});

test('a wild wick is caught on the first and the newest bar', async () => {
  const wild = { close: 500, low: 406 };
  expect(await straysAmong([wild, ...flat(500), wild])).toEqual([0, 6]);
});

test('the newest bar is judged again as later ones arrive', async () => {
  const soFar = [...flat(500), { close: 530 }];
  expect(await straysAmong(soFar)).toEqual([]);
  expect(await straysAmong([...soFar, ...flat(500, 1)])).toEqual([5]);
  expect(await straysAmong([...soFar, ...flat(530, 1)])).toEqual([]);
});

test('regular hours are spared only where no bar reports volume', async () => {
  const bars = amid({ low: 480 });
  expect(await straysAmong(bars, REGULAR_HOURS)).toEqual([]);
  const traded = [...bars, { close: 500, volume: 10 }];
  expect(await straysAmong(traded, REGULAR_HOURS)).toEqual([5]);
});

test('only the strays within the dates are reported', async () => {
  const market = await startScriptedMarket('2025-07-11T23:59:00Z', {
    '5m': [AFTER_HOURS - 86_400_000, AFTER_HOURS].flatMap(start =>
      rowsOf(amid({ low: 406 }), start),
    ),
  });
  const series = await market.bars('MSFT', '5m', { from: '2025-07-11' });
  expect(series.strayTimes).toEqual([AFTER_HOURS + 5 * STEP]);
});
