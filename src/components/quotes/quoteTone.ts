import type { QuoteEntry } from '../../api/market/QuoteBook';
import { toneOfChange, type Tone } from '../../theme';

/** Only a live price is green or red. */
export function quoteTone({ quote, live }: QuoteEntry): Tone {
  return live ? toneOfChange(quote?.change) : 'muted';
}
