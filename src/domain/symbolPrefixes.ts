import type { ExchangeSuffix } from '../../contracts/symbol';

// prettier-ignore
const US_EXCHANGES = [
  'NYSE', 'NASDAQ', 'AMEX', 'ARCA', 'NYSEARCA', 'NYSEAMERICAN', 'BATS', 'CBOE', 'OTC', 'OTCMKTS',
];

// EURONEXT is left out: it stands for Paris, Amsterdam, Brussels and more.
// prettier-ignore
const SUFFIXES: Record<string, ExchangeSuffix | undefined> = {
  TSX: 'TO', TSXV: 'V', LSE: 'L', XETR: 'DE', FWB: 'F', MIL: 'MI', BME: 'MC', SIX: 'SW',
  OMXSTO: 'ST', OSL: 'OL', OMXCOP: 'CO', OMXHEX: 'HE', TSE: 'T', HKEX: 'HK', SSE: 'SS',
  SZSE: 'SZ', KRX: 'KS', TWSE: 'TW', SGX: 'SI', BSE: 'BO', NSE: 'NS', ASX: 'AX',
  NZX: 'NZ', BMFBOVESPA: 'SA', BMV: 'MX',
};

// prettier-ignore
const INDICES: Record<string, string | undefined> = {
  'TVC:DJI': '^DJI', 'DJ:DJI': '^DJI', 'DJCFD:DJI': '^DJI',
  'TVC:SPX': '^GSPC', 'SP:SPX': '^GSPC', 'CBOE:SPX': '^GSPC', 'SPCFD:SPX': '^GSPC',
  'TVC:IXIC': '^IXIC', 'NASDAQ:IXIC': '^IXIC', 'TVC:NDX': '^NDX', 'NASDAQ:NDX': '^NDX',
  'TVC:RUT': '^RUT', 'RUSSELL:RUT': '^RUT', 'TVC:VIX': '^VIX', 'CBOE:VIX': '^VIX',
  'TVC:UKX': '^FTSE', 'FTSE:UKX': '^FTSE', 'XETR:DAX': '^GDAXI',
  'TVC:NI225': '^N225', 'TVC:HSI': '^HSI',
};

const SPACED_PREFIX = new RegExp(
  `\\b(${[...US_EXCHANGES, ...Object.keys(SUFFIXES), 'EURONEXT'].join('|')}): +`,
  'gi',
);

/** Keeps "TSX: T" one word, so that its T is not taken for the US ticker. */
export function joinPrefixes(text: string): string {
  return text.includes(': ') ? text.replace(SPACED_PREFIX, '$1:') : text;
}

/** Respells TradingView's `EXCHANGE:TICKER`. Null for a market that is not known here. */
export function respellPrefixed(
  exchange: string,
  ticker: string,
): string | null {
  const index = INDICES[`${exchange}:${ticker}`];
  if (index) {
    return index;
  }
  // After a prefix a dot is a share class (NYSE:MKC.V) or padding (LSE:BP.).
  const stem = ticker.replace(/\.$/, '').replace(/[._]/g, '-');
  if (US_EXCHANGES.includes(exchange)) {
    return stem;
  }
  const suffix = SUFFIXES[exchange];
  if (!suffix) {
    return null;
  }
  return `${suffix === 'HK' ? stem.padStart(4, '0') : stem}.${suffix}`;
}
