import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useQuote } from '../../hooks/market/useQuote';
import { layouts, space } from '../../theme';
import Touchable from '../common/Touchable';
import ChangePill from './ChangePill';
import QuotePrice from './QuotePrice';
import SymbolIdentity from './SymbolIdentity';

type Props = ComponentProps<typeof SymbolIdentity> &
  Omit<ComponentProps<typeof Touchable>, 'children'>;

export default function QuoteRow({
  symbol,
  name,
  mark,
  style,
  ...touchable
}: Props): ReactElement {
  const entry = useQuote(symbol);
  return (
    <Touchable
      testID={`quote-${symbol}`}
      style={[layouts.row, styles.row, style]}
      {...touchable}
    >
      <SymbolIdentity
        symbol={symbol}
        name={name ?? entry.quote?.name}
        mark={mark}
      />
      <QuotePrice entry={entry} />
      <ChangePill entry={entry} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
