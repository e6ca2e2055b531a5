import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, corner } from '../../theme';
import Banner from './Banner';

const ABOVE_TAB_BAR = 72;

const config: ToastConfig = {
  info: ({ text1 = '', props, isVisible }) =>
    isVisible && (
      <View testID="toast" style={styles.toast}>
        <Banner title={text1} action={props.action} />
      </View>
    ),
};

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="info"
      position="bottom"
      bottomOffset={insets.bottom + ABOVE_TAB_BAR}
      config={config}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 520,
    borderRadius: corner.md,
    backgroundColor: colors.raised,
  },
});
