import { useDeferredValue, useState, type ReactElement } from 'react';
import Page from '../../components/common/Page';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import EmptyList from '../../components/watchlists/EmptyList';
import MissingList from '../../components/watchlists/MissingList';
import QuotesView from '../../components/watchlists/QuotesView';
import SectorView from '../../components/watchlists/SectorView';
import WatchListHeader from '../../components/watchlists/WatchListHeader';
import { useList } from '../../hooks/watchlists/useList';
import type { ScreenProps } from '../../navigation/routes';
import { symbolsOf } from '../../store/userData/selectors';

const TABS = (['Quotes', 'Sectors'] as const).map(name => ({
  value: name,
  label: name,
}));

export default function WatchListScreen({
  route,
}: ScreenProps<'WatchList'>): ReactElement {
  const list = useList(route.params.listId);
  const [tab, setTab] = useState(TABS[0].value);
  // The underline moves at the tap, and the view follows when it is ready.
  const view = useDeferredValue(tab);

  if (!list) {
    return <MissingList />;
  }
  const header = <WatchListHeader list={list} />;
  if (symbolsOf(list).length === 0) {
    return (
      <Page header={header}>
        <EmptyList listId={list.id} />
      </Page>
    );
  }
  return (
    <Page fixed header={header}>
      <UnderlineTabs
        label="View"
        choices={TABS}
        value={tab}
        onChange={setTab}
      />
      {view === 'Quotes' && <QuotesView list={list} />}
      {view === 'Sectors' && <SectorView list={list} />}
    </Page>
  );
}
