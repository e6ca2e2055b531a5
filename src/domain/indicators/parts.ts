import {
  BollingerBands,
  DonchianChannels,
  EMA,
  getTrueRange,
  SMA,
  WSMA,
} from 'trading-signals';
import {
  candle,
  close,
  feed,
  feedMany,
  map,
  minus,
  percent,
  ratio,
  recurrence,
  shared,
  type Series,
} from './series';

export type Bands = { upper: Series; middle: Series; lower: Series };

export function barsAgo(source: Series, bars: number): Series {
  const ring = new Array<number>(bars + 1).fill(NaN);
  return shared(step => {
    ring[step.index % ring.length] = source(step);
    return ring[(step.index + 1) % ring.length];
  });
}

export function change(source: Series, bars = 1): Series {
  return minus(source, barsAgo(source, bars));
}

export function percentChange(source: Series, bars = 1): Series {
  const earlier = barsAgo(source, bars);
  return percent(ratio(minus(source, earlier), earlier));
}

export function runningTotal(source: Series): Series {
  return recurrence(0, (total, step) => (total || 0) + source(step));
}

export function sma(source: Series, period: number): Series {
  return feed(source, new SMA(period));
}

export function sum(source: Series, period: number): Series {
  return map(sma(source, period), mean => mean * period);
}

function countOf(source: Series): Series {
  return runningTotal(map(source, value => (Number.isNaN(value) ? 0 : 1)));
}

/** The library's EMA starts from its first input, so it is handed the mean. */
export function ema(source: Series, period: number): Series {
  const count = countOf(source);
  const total = runningTotal(source);
  const seeded: Series = step => {
    const mean = total(step) / period;
    if (count(step) < period) {
      return NaN;
    }
    return count(step) === period ? mean : source(step);
  };
  return feed(seeded, new EMA(period));
}

export function emaFromFirstValue(source: Series, period: number): Series {
  const count = countOf(source);
  const average = feed(source, new EMA(period));
  return step => {
    const value = average(step);
    return count(step) < period ? NaN : value;
  };
}

export function wilder(source: Series, period: number): Series {
  return feed(source, new WSMA(period));
}

export function trueRange(): Series {
  const previousClose = barsAgo(close, 1);
  return step => getTrueRange(step.bar, previousClose(step));
}

export function atr(period: number): Series {
  return wilder(trueRange(), period);
}

function bands(pick: (line: keyof Bands) => Series): Bands {
  return { upper: pick('upper'), middle: pick('middle'), lower: pick('lower') };
}

export function bollinger(period: number, deviations: number): Bands {
  return bands(feedMany(close, new BollingerBands(period, deviations)));
}

export function donchian(period: number): Bands {
  return bands(feedMany(candle, new DonchianChannels(period)));
}

export function rangeOf(source: Series, period: number): Bands {
  const channels = new DonchianChannels(period);
  return bands(
    feedMany(source, {
      update: (value, replace) =>
        Number.isNaN(value)
          ? null
          : channels.update({ high: value, low: value }, replace),
    }),
  );
}

export function width({ upper, lower }: Bands): Series {
  return minus(upper, lower);
}

/** 0 on the lower band and 1 on the upper; halfway when the two meet. */
export function placeWithin(source: Series, limits: Bands): Series {
  return ratio(minus(source, limits.lower), width(limits), 0.5);
}
