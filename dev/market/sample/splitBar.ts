import { cumsum, maxIndex, minIndex, pairs } from 'd3-array';
import type { Bar } from '../../../contracts/bar';
import { INTRADAY_BAR_MS } from '../../../functions/src/market/bars/bar';
import { roundPrice } from './prices';
import type { Random } from './random';

export type Figures = Omit<Bar, 'time'>;

const STEPS_A_BAR = 5;
/** How far single trades scatter round the path, in steps. */
const BID_ASK_BOUNCE = 2;
const SECONDS_A_BAR = INTRADAY_BAR_MS / 1000;

/**
 * A random path from the open to the close that touches the high and the low
 * and passes neither. It takes one step for each weight, of about that size.
 */
function pathThrough(
  { open, high, low, close }: Figures,
  weights: number[],
  random: Random,
  bounce = 0,
): number[] {
  const steps = weights.length;
  const scale = (0.6 * (high - low)) / Math.hypot(...weights);
  const walk = cumsum([0, ...weights.map(weight => weight * random.normal())]);
  const drift = (close - open - scale * walk[steps]) / steps;
  const path = Array.from(
    walk,
    (sum, at) => open + scale * (sum + bounce * random.normal()) + drift * at,
  );

  const inner = path.slice(1, -1);
  const pins = [
    { at: 0, price: open },
    { at: maxIndex(inner) + 1, price: high },
    { at: minIndex(inner) + 1, price: low },
    { at: steps, price: close },
  ]
    .map(({ at, price }) => ({ at, shift: price - path[at] }))
    .sort((a, b) => a.at - b.at);
  for (const [from, to] of pairs(pins)) {
    for (let at = from.at + 1; at <= to.at; at++) {
      const share = (at - from.at) / (to.at - from.at);
      path[at] += from.shift + share * (to.shift - from.shift);
    }
  }
  return path.map(price => {
    const reflected = Math.max(
      Math.min(price, 2 * high - price),
      2 * low - price,
    );
    return roundPrice(Math.min(high, Math.max(low, reflected)));
  });
}

function barOf(time: number, prices: number[], volume: number): Bar {
  return {
    time,
    open: prices[0],
    high: Math.max(...prices),
    low: Math.min(...prices),
    close: prices[prices.length - 1],
    volume,
  };
}

/** Trading is busiest at the start of a session, and picks up again at its end. */
function busyness(progress: number): number {
  return 1 + 4 * Math.exp(-10 * progress) + 3 * Math.exp(14 * (progress - 1));
}

/** 5-minute bars, starting at `times`, that add up to exactly `whole`. */
export function splitBar(
  whole: Figures,
  times: number[],
  random: Random,
): Bar[] {
  const activity = times.map(
    (_, index) =>
      busyness(index / (times.length - 1)) * Math.exp(0.25 * random.normal()),
  );
  const weights = Array.from({ length: times.length * STEPS_A_BAR }, (_, at) =>
    Math.sqrt(activity[Math.floor(at / STEPS_A_BAR)]),
  );
  const path = pathThrough(whole, weights, random);
  const done = cumsum([0, ...activity]);
  const volumeBefore = (index: number): number =>
    Math.round((whole.volume * done[index]) / done[times.length]);
  return times.map((time, index) =>
    barOf(
      time,
      path.slice(index * STEPS_A_BAR, (index + 1) * STEPS_A_BAR + 1),
      volumeBefore(index + 1) - volumeBefore(index),
    ),
  );
}

/** A 5-minute bar part of the way through, with a trade each second. */
export function formingBar(bar: Bar, now: number, random: Random): Bar {
  const seconds = Math.floor((now - bar.time) / 1000) + 1;
  const path = pathThrough(
    bar,
    Array(SECONDS_A_BAR).fill(1),
    random,
    BID_ASK_BOUNCE,
  );
  const volume = Math.ceil((bar.volume * seconds) / SECONDS_A_BAR);
  return barOf(bar.time, path.slice(0, seconds), volume);
}
