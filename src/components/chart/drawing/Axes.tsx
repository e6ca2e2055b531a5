import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { priceTickFormat } from '../../../domain/chart/axisText';
import type { Frame } from '../../../domain/chart/frame';
import { LABEL_HEIGHT, labelWidth } from '../../../domain/chart/labels';
import type { Plot } from '../../../domain/chart/paths';
import { ticksOf } from '../../../domain/chart/scale';
import { rulePath } from '../../../domain/chart/shapes';
import { timeMarksOf } from '../../../domain/chart/timeAxis';
import { colors } from '../../../theme';
import Labels from './Labels';

type Props = {
  frame: Frame;
  plot: Plot;
  /** Ticks keep clear of this price's tag. */
  tagged: number;
};

export default memo(function Axes({
  frame,
  plot: { scale, timeline },
  tagged,
}: Props): ReactElement {
  const prices = ticksOf(scale).filter(
    price => price >= Math.min(0, timeline.low),
  );
  const format = priceTickFormat(prices, scale.log);
  const rows = prices.map(price => ({
    x: frame.axisX,
    y: Math.round(scale.yOf(price)),
    text: format(price),
  }));
  const columns = timeMarksOf(timeline);
  const tagY = scale.yOf(tagged);
  const grid = [
    ...rows.map(({ y }) => rulePath(y, frame.plotWidth)),
    ...[...columns, { x: frame.plotWidth }].map(
      ({ x }) => `M${x + 0.5} 0V${frame.plotHeight}`,
    ),
    rulePath(frame.plotHeight, frame.width),
  ];
  return (
    <>
      <Path d={grid.join('')} stroke={colors.grid} />
      <Labels
        fill={colors.muted}
        labels={columns.map(({ x, text }) => ({
          text,
          x: x - Math.round(labelWidth(text) / 2),
          y: frame.plotHeight + 10,
        }))}
      />
      <Labels
        fill={colors.muted}
        labels={rows.filter(
          ({ y }) =>
            Math.abs(y - tagY) > LABEL_HEIGHT && y > 6 && y < scale.bottom - 6,
        )}
      />
    </>
  );
});
