import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { WatchList } from '../../../contracts/userData';
import { useRemoveSymbol } from '../../hooks/watchlists/useRemoveSymbol';
import { useRowRefresh } from '../../hooks/watchlists/useRowRefresh';
import { useShownOrder } from '../../hooks/watchlists/useShownOrder';
import { layouts, space } from '../../theme';
import FreshnessBanner from '../quotes/FreshnessBanner';
import WatchRow from './WatchRow';

/** Left on, the list would scroll after a row that the sort has moved. */
const STAY_PUT = { disabled: true };

type Props = {
  list: WatchList;
  /** The list's symbols or some of them, in the order made by hand. */
  symbols: readonly string[];
  header?: ReactElement;
};

const keyOf = (symbol: string): string => symbol;

function toggled(open: string[], symbol: string): string[] {
  return open.includes(symbol)
    ? open.filter(other => other !== symbol)
    : [...open, symbol];
}

export default function QuoteList({
  list: { id, sort, watchItems },
  symbols,
  header,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { order, setContact } = useShownOrder(symbols, sort);
  const { refresh, followView } = useRowRefresh(symbols, order, sort);
  // Kept here, since a row's own state would pass to the symbol that reuses it.
  const [expanded, toggle] = useReducer(toggled, []);
  const remove = useRemoveSymbol(id);

  // Read at the tap, so that a new order does not re-render every row.
  const latestOrder = useRef(order);
  useLayoutEffect(() => {
    latestOrder.current = order;
  }, [order]);
  const openChart = useCallback(
    (symbol: string) =>
      navigation.navigate('Chart', {
        symbol,
        sequence: latestOrder.current.map(each => ({ symbol: each })),
      }),
    [navigation],
  );

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: symbol }) => (
      <WatchRow
        symbol={symbol}
        name={watchItems[symbol].companyName}
        expanded={expanded.includes(symbol)}
        onOpen={openChart}
        onToggle={toggle}
        onRemove={remove}
        setContact={setContact}
      />
    ),
    [expanded, openChart, remove, setContact, watchItems],
  );

  return (
    <View
      testID="quote-list"
      style={layouts.fill}
      onTouchStart={() => setContact('touch', true)}
      onTouchEnd={() => setContact('touch', false)}
      onTouchCancel={() => setContact('touch', false)}
    >
      <View style={[layouts.margins, styles.notice]}>
        <FreshnessBanner refresh={refresh} />
      </View>
      <FlashList
        data={order}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={STAY_PUT}
        onViewableItemsChanged={followView}
        onScrollBeginDrag={() => setContact('scroll', true)}
        onScrollEndDrag={() => setContact('scroll', false)}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: space.xs },
  content: { paddingBottom: space.xl },
});
