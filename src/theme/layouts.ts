import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { space } from './metrics';

/** Arrangements that nearly every screen needs. */
export const layouts = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    columnGap: space.sm,
  },
  stack: { gap: space.md },
  margins: { paddingHorizontal: space.lg },
  ruleAbove: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
