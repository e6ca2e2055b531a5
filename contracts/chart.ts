import { z } from 'zod';

export const chartTypeSchema = z.enum([
  'candle',
  'close',
  'ohlc',
  'typical',
  'weighted',
  'median',
]);
export type ChartType = z.infer<typeof chartTypeSchema>;

// prettier-ignore
export const rangeSchema = z.enum([
  '1D', '2D', '3D', '4D', '5D',
  '1M', '2M', '3M', '6M', 'YTD',
  '1Y', '2Y', '3Y', '4Y', '5Y', 'MAX',
]);
export type Range = z.infer<typeof rangeSchema>;

export const trendSchema = z.enum(['up', 'down']);
export type Trend = z.infer<typeof trendSchema>;
