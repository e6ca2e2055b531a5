import type { Bar } from '../../../contracts/bar';
import type { ChartType } from '../../../contracts/chart';
import type { Scale } from './scale';
import type { Timeline } from './timeline';
import { clamp } from './viewport';

/**
 * Where to draw. These paths are in whole device pixels, `density` to a unit:
 * that keeps them crisp, and whole numbers are the quickest to write and parse.
 */
export type Plot = { timeline: Timeline; scale: Scale; density: number };

export type ValueAt = (index: number) => number | null | undefined;

/** A path for the rising candles, and one for the falling. */
export type ByDirection = { up: string; down: string };

export const LINE_PRICES: Record<
  Exclude<ChartType, 'candle' | 'ohlc'>,
  (bar: Bar) => number
> = {
  close: bar => bar.close,
  typical: bar => (bar.high + bar.low + bar.close) / 3,
  weighted: bar => (bar.high + bar.low + 2 * bar.close) / 4,
  median: bar => (bar.high + bar.low) / 2,
};

const WIDEST_BODY = 16;

/** Stroke widths of the same parity, so that a wick sits in the middle of its body. */
export function strokeWidths({ timeline, density }: Plot): {
  wick: number;
  body: number;
} {
  const room = Math.min(timeline.candleWidth * 0.75, WIDEST_BODY) * density;
  const wick = clamp(Math.floor(room / 3), 1, Math.max(1, Math.floor(density)));
  return { wick, body: wick + 2 * Math.max(0, Math.floor((room - wick) / 2)) };
}

export function candlePaths({ timeline, scale, density }: Plot): {
  wicks: ByDirection;
  bodies: ByDirection;
} {
  const wicks = { up: '', down: '' };
  const bodies = { up: '', down: '' };
  const y = (price: number): number => Math.round(scale.yOf(price) * density);
  for (const { x, open, high, low, close } of timeline.candles) {
    const start = 'M' + Math.round(x * density) + ' ';
    const top = y(open);
    const wick = start + y(high) + 'V' + y(low);
    const body = start + top + 'v' + (y(close) - top || 1);
    if (close >= open) {
      wicks.up += wick;
      bodies.up += body;
    } else {
      wicks.down += wick;
      bodies.down += body;
    }
  }
  return { wicks, bodies };
}

/** The open's tick on the left of each bar, and the close's on its right. */
export function ohlcTickPaths(
  { timeline, scale, density }: Plot,
  reach: number,
): ByDirection {
  const paths = { up: '', down: '' };
  const y = (price: number): number => Math.round(scale.yOf(price) * density);
  for (const { x, open, close } of timeline.candles) {
    const centre = Math.round(x * density);
    paths[close >= open ? 'up' : 'down'] +=
      `M${centre} ${y(open)}h${-reach}M${centre} ${y(close)}h${reach}`;
  }
  return paths;
}

/** Joins what `draw` makes of each candle's lowest and highest value, in the order they came. */
function traceExtremes(
  { timeline, scale, density }: Plot,
  valueAt: ValueAt,
  draw: (x: number, firstY: number, lastY: number, afterGap: boolean) => string,
): string {
  let path = '';
  let afterGap = true;
  for (const { x, start, end } of timeline.candles) {
    let low = Infinity;
    let high = -Infinity;
    let rising = true;
    for (let index = start; index < end; index++) {
      const value = valueAt(index) ?? NaN;
      if (value < low) {
        low = value;
        rising = false;
      }
      if (value > high) {
        high = value;
        rising = true;
      }
    }
    if (low <= high) {
      const firstY = Math.round(scale.yOf(rising ? low : high) * density);
      const lastY = Math.round(scale.yOf(rising ? high : low) * density);
      path += draw(Math.round(x * density), firstY, lastY, afterGap);
    }
    afterGap = low > high;
  }
  return path;
}

export function linePath(plot: Plot, valueAt: ValueAt): string {
  return traceExtremes(plot, valueAt, (x, firstY, lastY, afterGap) =>
    afterGap || firstY !== lastY
      ? `${afterGap ? 'M' : 'L'}${x} ${firstY}V${lastY}`
      : `L${x} ${firstY}`,
  );
}

export function dotsPath(plot: Plot, valueAt: ValueAt): string {
  return traceExtremes(
    plot,
    valueAt,
    (x, _firstY, lastY) => `M${x} ${lastY}h1`,
  );
}

export function histogramPath(plot: Plot, valueAt: ValueAt): string {
  const zero = Math.round(plot.scale.yOf(0) * plot.density);
  return traceExtremes(
    plot,
    valueAt,
    (x, firstY, lastY) =>
      `M${x} ${Math.min(zero, firstY, lastY)}V${Math.max(zero, firstY, lastY)}`,
  );
}
