import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corner, space } from '../../theme';
import type { Action } from '../../utils/action';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export type IconKey = Action & { icon: LucideIcon };

type Props = {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Left of the zero. */
  extraKey?: IconKey;
  compact: boolean;
  disabled?: boolean;
};

export default function Keypad({
  onDigit,
  onDelete,
  extraKey,
  compact,
  disabled,
}: Props): ReactElement {
  const shape = [styles.key, compact && styles.compact];
  const digitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[shape, styles.digit]}
    >
      <Text variant="title" maxFontSizeMultiplier={1.6}>
        {digit}
      </Text>
    </Touchable>
  );
  const iconKey = ({ icon: Icon, label, onPress }: IconKey): ReactElement => (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={shape}
    >
      <Icon size={26} color={colors.text} />
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      {['123', '456', '789'].map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? iconKey(extraKey) : <View style={shape} />}
        {digitKey('0')}
        {iconKey({ icon: Delete, label: 'Delete digit', onPress: onDelete })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  key: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { width: 54, height: 54 },
  digit: {
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
