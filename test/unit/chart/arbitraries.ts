import fc from 'fast-check';
import { dailyBars } from '../../fakes/marketData';

/** Few distinct prices, so that ties are common. */
export const lowAndHigh = fc
  .tuple(fc.integer({ min: 1, max: 30 }), fc.nat(6))
  .map(([low, reach]) => [low, low + reach]);

export const someBars = (maxLength = 60) =>
  fc
    .array(lowAndHigh, { minLength: 1, maxLength, size: 'max' })
    .map(prices => dailyBars(prices));

export const whole = bars => ({ start: 0, end: bars.length });
