import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ChartType } from '../../../../contracts/chart';
import {
  candlePaths,
  LINE_PRICES,
  linePath,
  ohlcTickPaths,
  strokeWidths,
  type Plot,
} from '../../../domain/chart/paths';
import { colors } from '../../../theme';

type Props = { plot: Plot; chartType: ChartType };

export default memo(function PricePaths({
  plot,
  chartType,
}: Props): ReactElement {
  if (chartType !== 'candle' && chartType !== 'ohlc') {
    const line = linePath(plot, index =>
      LINE_PRICES[chartType](plot.timeline.bars[index]),
    );
    return (
      <Path
        d={line}
        stroke={colors.text}
        strokeWidth={1.25 * plot.density}
        strokeLinejoin="bevel"
        strokeLinecap="round"
      />
    );
  }
  const { wick, body } = strokeWidths(plot);
  const { wicks, bodies } = candlePaths(plot);
  const ends =
    chartType === 'candle'
      ? bodies
      : ohlcTickPaths(plot, Math.max(wick, body / 2 + 1));
  const endWidth = chartType === 'candle' ? body : wick;
  return (
    <>
      <Path d={wicks.up} stroke={colors.up} strokeWidth={wick} />
      <Path d={wicks.down} stroke={colors.down} strokeWidth={wick} />
      <Path d={ends.up} stroke={colors.up} strokeWidth={endWidth} />
      <Path d={ends.down} stroke={colors.down} strokeWidth={endWidth} />
    </>
  );
});
