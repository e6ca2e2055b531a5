import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import ChartWorkspace from '../../components/chart/ChartWorkspace';
import QuoteHeader from '../../components/chart/QuoteHeader';
import RangeTabs from '../../components/chart/RangeTabs';
import SequenceBar from '../../components/chart/SequenceBar';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import Page from '../../components/common/Page';
import Section from '../../components/common/Section';
import NoteButton from '../../components/notes/NoteButton';
import NoteCard from '../../components/notes/NoteCard';
import FreshnessBanner from '../../components/quotes/FreshnessBanner';
import QuoteFigures from '../../components/quotes/QuoteFigures';
import AddToListButton from '../../components/watchlists/AddToListButton';
import { AS_SAVED } from '../../hooks/chart/useChartPrefs';
import { useMainChart } from '../../hooks/chart/useMainChart';
import { useQuote } from '../../hooks/market/useQuote';
import { useQuoteRefresh } from '../../hooks/market/useQuoteRefresh';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { prefsChosen, type ChartPrefs } from '../../store/chartsSlice';
import { symbolViewed } from '../../store/recentsSlice';

export default function ChartScreen({
  navigation,
  route,
}: ScreenProps<'Chart'>): ReactElement {
  const { sequence = [], ...target } = route.params;
  const { symbol } = target;
  const dispatch = useAppDispatch();
  const chart = useMainChart(target);
  const refresh = useQuoteRefresh([symbol]);
  const name = useQuote(symbol).quote?.name;

  const exists = chart.series !== null;
  useEffect(() => {
    if (exists) {
      dispatch(symbolViewed(symbol));
    }
  }, [dispatch, exists, symbol]);

  function choose(changes: Partial<ChartPrefs>): void {
    dispatch(prefsChosen({ symbol, prefs: { ...chart.prefs, ...changes } }));
    if (target.range ?? target.trend ?? target.from) {
      navigation.setParams(AS_SAVED);
    }
  }

  return (
    <Page
      header={
        <Header title={symbol} subtitle={name ?? undefined}>
          <NoteButton symbol={symbol} />
          <AddToListButton symbol={symbol} />
        </Header>
      }
      footer={
        sequence.length > 1 && (
          <SequenceBar
            symbol={symbol}
            sequence={sequence}
            onStep={next => navigation.setParams({ ...AS_SAVED, ...next })}
          />
        )
      }
    >
      <FreshnessBanner refresh={refresh} />
      <View>
        <QuoteHeader symbol={symbol} />
        <RangeTabs
          span={chart.prefs.span}
          onChange={span => choose({ span })}
          onCalendar={() => navigation.navigate('CalendarRange', target)}
        />
      </View>
      <ChartWorkspace
        symbol={symbol}
        chart={chart}
        onChoose={choose}
        onFullScreen={() => navigation.navigate('FullScreenChart', target)}
      >
        <NoteCard symbol={symbol} />
        <Section title="Quote">
          <Card>
            <QuoteFigures symbol={symbol} />
          </Card>
        </Section>
      </ChartWorkspace>
    </Page>
  );
}
