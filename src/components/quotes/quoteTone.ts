import type { QuoteEntry } from '../../api/market/QuoteBook';
import { toneOfChange, type Tone } from '../../theme';

/** Only a live price of the latest session is green or red. */
export function quoteTone({ quote, live }: QuoteEntry): Tone {
  return live && quote && !quote.missedSession
    ? toneOfChange(quote.change)
    : 'muted';
}
