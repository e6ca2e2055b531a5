import type { ReactElement } from 'react';
import { View } from 'react-native';
import BarsCaption from '../../components/chart/BarsCaption';
import ChartPlaceholder from '../../components/chart/ChartPlaceholder';
import FullScreenBar from '../../components/chart/fullscreen/FullScreenBar';
import ZoomableChart from '../../components/chart/fullscreen/ZoomableChart';
import SwingCaption from '../../components/chart/SwingCaption';
import Page from '../../components/common/Page';
import LiveQuote from '../../components/quotes/LiveQuote';
import { useMainChart } from '../../hooks/chart/useMainChart';
import type { ScreenProps } from '../../navigation/routes';
import { layouts } from '../../theme';

export default function FullScreenChartScreen({
  route,
}: ScreenProps<'FullScreenChart'>): ReactElement {
  const { symbol } = route.params;
  const chart = useMainChart(route.params);

  if (!chart.content) {
    return (
      <Page fixed header={<FullScreenBar title={symbol} />}>
        <ChartPlaceholder state={chart} />
      </Page>
    );
  }
  return (
    <Page fixed>
      <ZoomableChart title={symbol} content={chart.content} />
      <View style={layouts.margins}>
        <SwingCaption swing={chart.content.swing} />
        <BarsCaption state={chart} />
        <LiveQuote symbol={symbol} />
      </View>
    </Page>
  );
}
