import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../api/RequestError';
import type { SeriesState } from '../../hooks/market/useSeries';
import { space } from '../../theme';
import Button from '../common/Button';
import Loading from '../common/Loading';
import Text from '../common/Text';

type Props = { state: SeriesState };

/** Fills a chart's box while there is nothing to draw, and says why. */
export default function ChartPlaceholder({
  state: { series, error, retry },
}: Props): ReactElement {
  if (series) {
    return (
      <View style={styles.box}>
        <Text variant="section">No trading days</Text>
        <Text tone="muted" style={styles.centred}>
          Nothing traded in this range. Choose another.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.box}>
      {error ? (
        <>
          <Text variant="section">
            {failedWith(error, 'not-found', 'bad-request')
              ? 'Unknown symbol'
              : 'The chart did not load'}
          </Text>
          <Text tone="muted" style={styles.centred}>
            {error.message}
          </Text>
          <Button kind="secondary" label="Try again" onPress={retry} />
        </>
      ) : (
        <Loading label="Loading the chart" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  centred: { textAlign: 'center' },
});
