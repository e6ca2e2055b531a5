import { useMemo } from 'react';
import { msUntilOutdated } from '../../domain/history';
import { fetchDateOf, intervalOf, type Span } from '../../domain/ranges';
import { seriesOf, type Series } from '../../domain/series';
import { useServices } from '../useRuntime';
import { useHistory, type HistoryState } from './useHistory';
import { useQuote } from './useQuote';

/** The slowest refresh, and time for its reply. */
const GRACE_MS = 75_000;

export type SeriesState = Omit<HistoryState, 'history'> & {
  series: Series | null;
  /** When the bars were fetched, if they may be out of date by now. */
  outdatedAsOf: string | null;
};

/** A symbol's bars for a range, following its live quote. */
export function useSeries(symbol: string, span: Span, warmUp = 0): SeriesState {
  const now = useServices().marketClock();
  const { history, error, retry } = useHistory({
    symbol,
    interval: intervalOf(span),
    from: fetchDateOf(span, now, warmUp),
  });
  const latest = useQuote(symbol);
  const series = useMemo(
    () => (history ? seriesOf(history, span, latest) : null),
    [history, span, latest],
  );
  const outdated =
    history &&
    series &&
    msUntilOutdated(history, now) < (error ? 0 : -GRACE_MS);
  return {
    series,
    error,
    retry,
    outdatedAsOf: outdated ? history.fetchedAt : null,
  };
}
