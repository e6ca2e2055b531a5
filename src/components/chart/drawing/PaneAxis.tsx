import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { paneTickFormat } from '../../../domain/chart/axisText';
import type { Frame } from '../../../domain/chart/frame';
import { spreadLabels } from '../../../domain/chart/labels';
import { ticksOf, type Scale } from '../../../domain/chart/scale';
import { rulePath } from '../../../domain/chart/shapes';
import type { Indicator } from '../../../domain/indicators';
import { colors } from '../../../theme';
import Labels from './Labels';

const EDGE = 7;

type Props = { frame: Frame; scale: Scale; indicator: Indicator };

export default memo(function PaneAxis({
  frame,
  scale,
  indicator,
}: Props): ReactElement {
  const guides = indicator.guides ?? [];
  const banded = guides.length > 1;
  const values = (banded ? [...guides] : ticksOf(scale)).sort((a, b) => b - a);
  const format = banded ? String : paneTickFormat(values, indicator);
  const rows = spreadLabels(
    values.map(scale.yOf),
    scale.top + EDGE,
    scale.bottom - EDGE,
  );
  return (
    <>
      <Path d={rulePath(scale.top, frame.width)} stroke={colors.border} />
      <Path
        testID="guides"
        d={guides
          .map(guide => rulePath(scale.yOf(guide), frame.plotWidth))
          .join('')}
        stroke={colors.levelLine}
        strokeDasharray="2 3"
      />
      <Labels
        fill={colors.muted}
        labels={values.map((value, index) => ({
          x: frame.axisX,
          y: rows[index],
          text: format(value),
        }))}
      />
    </>
  );
});
