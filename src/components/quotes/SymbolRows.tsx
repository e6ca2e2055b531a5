import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HeldOrder } from '../../hooks/useHeldOrder';
import { layouts, space } from '../../theme';

/** Left on, the list would scroll after a row that the sort has moved. */
const STAY_PUT = { disabled: true };

const keyOf = (symbol: string): string => symbol;

type Props = HeldOrder & Omit<FlashListProps<string>, 'data'>;

/** A long list of symbols in a live order, which reports a finger on it. */
export default function SymbolRows({
  order,
  setContact,
  testID,
  ...list
}: Props): ReactElement {
  return (
    <View
      testID={testID}
      style={layouts.fill}
      onTouchStart={() => setContact('touch', true)}
      onTouchEnd={() => setContact('touch', false)}
      onTouchCancel={() => setContact('touch', false)}
    >
      <FlashList
        data={order}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={STAY_PUT}
        onScrollBeginDrag={() => setContact('scroll', true)}
        onScrollEndDrag={() => setContact('scroll', false)}
        contentContainerStyle={styles.content}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xl } });
