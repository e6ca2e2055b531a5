import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import ToastMessage from './ToastMessage';

const ABOVE_TAB_BAR = 72;

const config: ToastConfig = {
  info: ({ text1 = '', props, isVisible }) =>
    isVisible && <ToastMessage title={text1} action={props.action} />,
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
