import { sampleMarket } from '../../dev/market/sample/sampleMarket';

const DATES = ['2026-03-06', '2026-03-09', '2026-03-10', '2026-03-11'];

/** One price a day, up to the day that the tests' clock stands on. */
const PRICES = { RUNG: [100, 150, 200, 170], FLAT: [50, 50, 50, 50] };

const barsOf = symbol =>
  PRICES[symbol]?.map((price, index) => ({
    time: Date.parse(DATES[index]),
    open: price,
    high: price,
    low: price,
    close: price,
    volume: 1000,
  }));

/** The sample market, and a few symbols whose levels can be worked out by hand. */
export const testMarket = {
  instruments: new Map([
    ...sampleMarket.instruments,
    ...Object.keys(PRICES).map(symbol => [
      symbol,
      {
        symbol,
        name: `${symbol} Inc.`,
        exchange: 'NMS',
        kind: 'EQUITY',
        currency: 'USD',
      },
    ]),
  ]),
  daily: (symbol, from, now) =>
    barsOf(symbol) ?? sampleMarket.daily(symbol, from, now),
  quoted: (symbol, now) =>
    barsOf(symbol)?.slice(-2) ?? sampleMarket.quoted(symbol, now),
  intraday: sampleMarket.intraday,
};
