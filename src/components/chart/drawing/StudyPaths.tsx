import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Study } from '../../../domain/chart/content';
import {
  dotsPath,
  histogramPath,
  linePath,
  strokeWidths,
  type Plot,
  type ValueAt,
} from '../../../domain/chart/paths';

type Props = { plot: Plot; study: Study };

export default memo(function StudyPaths({
  plot,
  study,
}: Props): ReactElement[] {
  return study.lines.map(({ label, style, values, color }) => {
    const valueAt: ValueAt = index => values[index];
    switch (style) {
      case 'line':
        return (
          <Path
            key={label}
            d={linePath(plot, valueAt)}
            stroke={color}
            strokeWidth={plot.density}
            strokeLinejoin="bevel"
          />
        );
      case 'dots':
        return (
          <Path
            key={label}
            d={dotsPath(plot, valueAt)}
            stroke={color}
            strokeWidth={1.5 * plot.density}
            strokeLinecap="round"
          />
        );
      case 'histogram':
        return (
          <Path
            key={label}
            d={histogramPath(plot, valueAt)}
            stroke={color}
            strokeWidth={strokeWidths(plot).body}
            strokeOpacity={0.6}
          />
        );
    }
  });
});
