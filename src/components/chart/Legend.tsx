import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatIndicatorValue } from '../../domain/chart/axisText';
import {
  describeIndicator,
  type ChartContent,
} from '../../domain/chart/content';
import { layouts } from '../../theme';
import Text from '../common/Text';

type Props = {
  content: ChartContent;
  /** The bar to read; the last one by default. */
  index?: number;
};

export default function Legend({
  content: { studies, series, decimals },
  index,
}: Props): ReactElement | null {
  if (studies.length === 0) {
    return null;
  }
  const last = series.window.end - 1;
  return (
    <View testID="legend" style={layouts.wrap}>
      {studies.map((study, position) => {
        const { indicator, lines } = study;
        const tooShort =
          lines.length > 0 && lines.every(line => line.values[last] === null);
        return (
          <Text key={position} variant="caption" tone="muted">
            {describeIndicator(study)}
            {tooShort ? (
              <Text variant="caption" tone="warning">
                {'  Not enough data'}
              </Text>
            ) : (
              lines.map(({ label, values, color }) => (
                <Text key={label} variant="caption" style={{ color }}>
                  {lines.length > 1 && label !== indicator.abbreviation
                    ? `  ${label}\u00a0`
                    : '  '}
                  {formatIndicatorValue(
                    values[index ?? last],
                    indicator,
                    decimals,
                  )}
                </Text>
              ))
            )}
          </Text>
        );
      })}
    </View>
  );
}
