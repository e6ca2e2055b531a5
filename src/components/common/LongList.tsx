import {
  FlashList,
  type FlashListProps,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/lock/lockSlice';
import Deferred from './Deferred';

/** Each row that is drawn beyond the screen slows the list's opening. */
const DRAW_AHEAD = 120;

export type LongListProps<Row> = Omit<FlashListProps<Row>, 'renderItem'> & {
  renderRow: (row: Row) => ReactElement;
  usualRowHeight: number;
};

export default function LongList<Row>({
  renderRow,
  usualRowHeight,
  ...list
}: LongListProps<Row>): ReactElement | null {
  const renderItem = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <Deferred height={usualRowHeight}>{renderRow(item)}</Deferred>
    ),
    [renderRow, usualRowHeight],
  );
  // Behind the lock every row measures nothing, so the list would draw them all.
  return useAppSelector(selectIsLocked) ? null : (
    <FlashList
      renderItem={renderItem}
      drawDistance={Math.max(DRAW_AHEAD, usualRowHeight)}
      {...list}
    />
  );
}
