import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

type Props = { label: string };

export default function Loading({ label }: Props): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.gold}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
