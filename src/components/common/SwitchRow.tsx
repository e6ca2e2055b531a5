import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corner } from '../../theme';
import MenuRow from './MenuRow';

type Props = Pick<
  ComponentProps<typeof MenuRow>,
  'label' | 'detail' | 'icon' | 'disabled'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which makes it one large target. */
export default function SwitchRow({
  value,
  onChange,
  ...row
}: Props): ReactElement {
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 44,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.gold },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: corner.round,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onFill },
});
