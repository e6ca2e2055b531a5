import { symbolOf } from './symbolText';

// Short words of titles, headings and company names. None is a US ticker.
const PROSE =
  /^(my|the|of|and|watch|list|lists|stock|picks|ideas|name|names|code|price|qty|date|page|sheet|notes|inc|ltd)$/i;
const PREFIXED = /^[a-z]\w*:\w/i;
const MARKED = /^[$^]|[.=/-]/;
const LONGEST_BARE_TICKER = 5;

export function isProseWord(word: string): boolean {
  return PROSE.test(word);
}

export function hasExchangePrefix(word: string): boolean {
  return PREFIXED.test(word);
}

/** Stricter than `symbolOf`, which takes almost any word: for telling tickers from text. */
export function looksLikeTicker(word: string): boolean {
  if (hasExchangePrefix(word)) {
    return true;
  }
  return (
    (word.length <= LONGEST_BARE_TICKER || MARKED.test(word)) &&
    !isProseWord(word) &&
    symbolOf(word) !== null
  );
}
