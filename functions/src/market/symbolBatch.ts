import { normalizeSymbol } from '../../../contracts/symbol';

/** Each symbol once, in its normal spelling, apart from the text that is no symbol. */
export function readSymbolBatch(texts: string[]): {
  symbols: string[];
  malformed: string[];
} {
  const symbols = new Set<string>();
  const malformed = new Set<string>();
  for (const text of texts) {
    const symbol = normalizeSymbol(text);
    (symbol ? symbols : malformed).add(symbol ?? text.trim());
  }
  return { symbols: [...symbols], malformed: [...malformed] };
}
