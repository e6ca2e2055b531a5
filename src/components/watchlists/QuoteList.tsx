import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { WatchList } from '../../../contracts/userData';
import { useHeldOrder } from '../../hooks/useHeldOrder';
import { useRemoveSymbol } from '../../hooks/watchlists/useRemoveSymbol';
import { useRowRefresh } from '../../hooks/watchlists/useRowRefresh';
import { useSorted } from '../../hooks/watchlists/useSorted';
import { layouts, space } from '../../theme';
import FreshnessBanner from '../quotes/FreshnessBanner';
import SymbolRows from '../quotes/SymbolRows';
import WatchRow from './WatchRow';

type Props = {
  list: WatchList;
  /** The list's symbols or some of them, in the order made by hand. */
  symbols: readonly string[];
  header?: ReactElement;
};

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
  const { order, setContact } = useHeldOrder(useSorted(symbols, sort), sort);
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
        listId={id}
        symbol={symbol}
        name={watchItems[symbol].companyName}
        expanded={expanded.includes(symbol)}
        onOpen={openChart}
        onToggle={toggle}
        onRemove={remove}
        setContact={setContact}
      />
    ),
    [expanded, id, openChart, remove, setContact, watchItems],
  );

  return (
    <>
      <View style={[layouts.margins, styles.notice]}>
        <FreshnessBanner refresh={refresh} />
      </View>
      <SymbolRows
        testID="quote-list"
        order={order}
        setContact={setContact}
        renderItem={renderRow}
        ListHeaderComponent={header}
        onViewableItemsChanged={followView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: space.xs },
});
