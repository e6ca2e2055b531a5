import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TAP_TARGET } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** The base of every control: a thumb's size, a role, and a sign of the press. */
export default function Touchable({
  style,
  role = 'button',
  disabled,
  onPress,
  ...rest
}: Props): ReactElement {
  // A new handler alone redraws nothing.
  const press = useLatestCallback(() => onPress());
  return (
    <Pressable
      // VoiceOver would read a tab as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
