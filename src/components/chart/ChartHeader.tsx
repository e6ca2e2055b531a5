import { memo, type ReactElement } from 'react';
import { useQuote } from '../../hooks/market/useQuote';
import Deferred from '../common/Deferred';
import Header from '../common/Header';
import OnceLaunched from '../common/OnceLaunched';
import NoteButton from '../notes/NoteButton';
import AddToListButton from '../watchlists/AddToListButton';

type Props = { symbol: string };

export default memo(function ChartHeader({ symbol }: Props): ReactElement {
  return (
    <Header title={symbol} subtitle={useQuote(symbol).quote?.name ?? undefined}>
      <OnceLaunched quiet>
        <Deferred>
          <NoteButton symbol={symbol} />
          <AddToListButton symbol={symbol} />
        </Deferred>
      </OnceLaunched>
    </Header>
  );
});
