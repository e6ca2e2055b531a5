import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layouts, space } from '../../theme';
import MarketBar from '../quotes/MarketBar';

type Props = { children: ReactNode };

/** A field and its buttons, over the slim market bar. */
export default function TopBar({ children }: Props): ReactElement {
  return (
    <View style={[layouts.margins, styles.bar]}>
      <View style={styles.controls}>{children}</View>
      <MarketBar slim />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingTop: space.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
});
