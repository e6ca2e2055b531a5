import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  symbol: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Follows each change a step behind, in slices. One symbol's figures never show under another's name. */
export default function Trailing({
  symbol,
  style,
  children,
}: Props): ReactElement {
  const drawn = useDeferredValue(children, null);
  const isAnothers = useDeferredValue(symbol) !== symbol;
  return (
    <View aria-hidden={isAnothers} style={[style, isAnothers && styles.hidden]}>
      {drawn}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
