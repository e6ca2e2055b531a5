import {
  FlashList,
  type FlashListProps,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetContact } from '../../hooks/useHeldOrder';
import { DRAW_AHEAD, layouts, space } from '../../theme';
import Deferred from '../common/Deferred';

/** Left on, the list would scroll after a row that the sort has moved. */
const STAY_PUT = { disabled: true };

type Props<Row> = Omit<FlashListProps<Row>, 'renderItem'> & {
  renderRow: (row: Row) => ReactElement;
  usualRowHeight: number;
  setContact: SetContact;
};

/** A long list of symbols in a live order, which reports a finger on it. */
export default function SymbolRows<Row>({
  renderRow,
  usualRowHeight,
  setContact,
  testID,
  ...list
}: Props<Row>): ReactElement {
  const renderItem = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <Deferred height={usualRowHeight}>{renderRow(item)}</Deferred>
    ),
    [renderRow, usualRowHeight],
  );
  return (
    <View
      testID={testID}
      style={layouts.fill}
      onTouchStart={() => setContact('touch', true)}
      onTouchEnd={() => setContact('touch', false)}
      onTouchCancel={() => setContact('touch', false)}
    >
      <FlashList
        renderItem={renderItem}
        drawDistance={DRAW_AHEAD}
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
