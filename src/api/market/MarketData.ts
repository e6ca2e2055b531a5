import {
  barsEndpoint,
  exactSearchEndpoint,
  quotesEndpoint,
  searchEndpoint,
  type BarsReply,
  type BarsRequest,
  type ExactSearchReply,
  type Listing,
  type QuotesReply,
} from '../../../contracts/market';
import type { HttpClient } from '../httpClient';

/** `symbols` is one batch: see `inBatches`. */
export type MarketData = {
  search: (text: string) => Promise<Listing[]>;
  searchExact: (symbols: string[]) => Promise<ExactSearchReply>;
  quotes: (symbols: string[]) => Promise<QuotesReply>;
  bars: (request: BarsRequest) => Promise<BarsReply>;
};

export function createMarketData(call: HttpClient): MarketData {
  return {
    search: async q => (await call(searchEndpoint, { q })).results,
    searchExact: symbols =>
      call(exactSearchEndpoint, { symbols: symbols.join(',') }),
    quotes: symbols => call(quotesEndpoint, { symbols: symbols.join(',') }),
    bars: request => call(barsEndpoint, request),
  };
}
