import Toast from 'react-native-toast-message';
import type { Action } from './action';

export function showToast(message: string, action?: Action): void {
  const closingAction = action && {
    label: action.label,
    onPress: () => {
      Toast.hide();
      action.onPress();
    },
  };
  Toast.show({
    text1: message,
    visibilityTime: action ? 7000 : 4000,
    props: { action: closingAction },
  });
}
