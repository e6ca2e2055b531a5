import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corner, type Tone } from '../../theme';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Without the disc behind the icon. */
  bare?: boolean;
  /** Shows a gold dot. The label should say what it means. */
  marked?: boolean;
  disabled?: boolean;
};

export default function RoundButton({
  icon: Icon,
  label,
  onPress,
  tone = 'text',
  bare,
  marked,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.centred}
    >
      <View style={[styles.centred, styles.face, !bare && styles.disc]}>
        <Icon size={20} color={colors[tone]} />
        {marked && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  face: { width: 38, height: 38 },
  disc: {
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 9,
    height: 9,
    borderRadius: corner.round,
    backgroundColor: colors.gold,
  },
});
