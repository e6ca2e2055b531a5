import { memo, type ReactElement } from 'react';
import { useQuote } from '../../hooks/market/useQuote';
import Deferred from '../common/Deferred';
import Header from '../common/Header';
import NoteButton from '../notes/NoteButton';
import AddToListButton from '../watchlists/AddToListButton';

type Props = { symbol: string };

export default memo(function ChartHeader({ symbol }: Props): ReactElement {
  return (
    <Header title={symbol} subtitle={useQuote(symbol).quote?.name ?? undefined}>
      <Deferred>
        <NoteButton symbol={symbol} />
        <AddToListButton symbol={symbol} />
      </Deferred>
    </Header>
  );
});
