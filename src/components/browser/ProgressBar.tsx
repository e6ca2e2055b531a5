import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

const LEAST_SHOWN = 5;

type Props = { progress: number };

export default function ProgressBar({ progress }: Props): ReactElement | null {
  const percent = Math.round(progress * 100);
  return percent < 100 ? (
    <View
      role="progressbar"
      aria-label="Loading the page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { width: `${Math.max(percent, LEAST_SHOWN)}%` }]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    height: 3,
    backgroundColor: colors.gold,
  },
});
