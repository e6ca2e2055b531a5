import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, corner, space } from '../../theme';

type Props = ViewProps & {
  /** For rows that bring their own padding. */
  flush?: boolean;
};

export default function Card({ flush, style, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.md },
});
