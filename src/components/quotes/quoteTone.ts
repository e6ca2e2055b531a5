import type { QuoteEntry } from '../../api/market/QuoteBook';
import { oldTradingDate } from '../../domain/quote';
import { toneOfChange, type Tone } from '../../theme';

/** Only a live price of the latest session is green or red. */
export function quoteTone({ quote, live }: QuoteEntry): Tone {
  return live && quote && !oldTradingDate(quote)
    ? toneOfChange(quote.change)
    : 'muted';
}
