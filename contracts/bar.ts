import type { BarColumns, TradingSession } from './market';

/** Never changed in place: caches tell bars apart by identity. */
export type Bar = Readonly<{
  /** Epoch ms: a 5-minute bar's start, or 00:00 UTC of a daily bar's exchange date. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
  /** These two are set on 5-minute bars only. */
  session?: TradingSession;
  utcOffset?: number;
}>;

export function barsFromColumns(columns: BarColumns): Bar[] {
  return columns.time.map((time, index) => ({
    time,
    open: columns.open[index],
    high: columns.high[index],
    low: columns.low[index],
    close: columns.close[index],
    volume: columns.volume[index],
    session: columns.session?.[index],
    utcOffset: columns.utcOffset?.[index],
  }));
}

export function barsToColumns(bars: readonly Bar[]): BarColumns {
  const columns: BarColumns = {
    time: bars.map(bar => bar.time),
    open: bars.map(bar => bar.open),
    high: bars.map(bar => bar.high),
    low: bars.map(bar => bar.low),
    close: bars.map(bar => bar.close),
    volume: bars.map(bar => bar.volume),
  };
  if (bars[0]?.session) {
    columns.session = bars.map(bar => bar.session ?? 'regular');
    columns.utcOffset = bars.map(bar => bar.utcOffset ?? 0);
  }
  return columns;
}
