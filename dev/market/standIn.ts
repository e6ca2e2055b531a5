import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { HOST } from '../addresses';
import { listen, type LocalServer } from '../listen';
import { createCsvMarket } from './csvMarket';
import { sampleMarket } from './sample/sampleMarket';
import type { Instrument, MarketSource } from './source';
import {
  barRows,
  profileRow,
  quoteRows,
  searchRows,
  type Row,
} from './wireRows';

type StandInRoute = {
  requires: string;
  rows: (source: MarketSource, query: URLSearchParams, now: number) => Row[];
};

function known(source: MarketSource, query: URLSearchParams): Instrument[] {
  const symbols = query.get('symbol')?.toUpperCase().split(',') ?? [];
  return symbols.flatMap(symbol => source.instruments.get(symbol) ?? []);
}

const ROUTES: Record<string, StandInRoute | undefined> = {
  '/api/v1/yfinance/search': { requires: 'query', rows: searchRows },
  '/api/v1/yfinance/equity/profile': {
    requires: 'symbol',
    rows: (source, query) => known(source, query).map(profileRow).reverse(),
  },
  '/api/v1/yfinance/equity/price/quote': {
    requires: 'symbol',
    // Reversed, because OpenBB's rows are not in the order that was asked for.
    rows: (source, query, now) =>
      known(source, query)
        .flatMap(instrument => quoteRows(source, instrument, now))
        .reverse(),
  },
  '/api/v1/yfinance/equity/price/historical': {
    requires: 'symbol',
    rows: (source, query, now) =>
      known(source, query).flatMap(({ symbol }) => {
        const rows = barRows(source, symbol, query, now);
        const isBatch = query.get('symbol')?.includes(',');
        return isBatch ? rows.map(row => ({ ...row, symbol })) : rows;
      }),
  },
};

function answer(
  source: MarketSource,
  { pathname, searchParams }: URL,
  now: number,
): { status: number; body?: unknown } {
  const route = ROUTES[pathname];
  if (!route) {
    return { status: 404, body: { detail: 'Not Found' } };
  }
  const detail = ['provider', route.requires]
    .filter(name => !searchParams.has(name))
    .map(name => ({ type: 'missing', loc: ['query', name] }));
  if (detail.length > 0) {
    return { status: 422, body: { detail } };
  }
  try {
    const results = route.rows(source, searchParams, now);
    if (results.length === 0 && !pathname.endsWith('/quote')) {
      return { status: 204 };
    }
    const envelope = { provider: 'yfinance', warnings: null, chart: null };
    return {
      status: 200,
      body: { id: randomUUID(), results, ...envelope, extra: {} },
    };
  } catch (error) {
    return { status: 500, body: { detail: String(error) } };
  }
}

/** Answers as OpenBB does with its yfinance provider, quirks included. */
export function serveAsOpenBb(
  source: MarketSource,
  now: () => number,
): RequestListener {
  return (request, response) => {
    const url = new URL(`http://${HOST}${request.url}`);
    const { status, body } = answer(source, url, now());
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
  };
}

/** Serves a folder of CSV files or, without one, the sample market. */
export async function startMarketStandIn(options: {
  port?: number;
  now: () => number;
  csvDir?: string;
  sample?: MarketSource;
}): Promise<LocalServer> {
  const { port, now, csvDir, sample = sampleMarket } = options;
  const source = csvDir ? createCsvMarket(csvDir) : sample;
  return listen(serveAsOpenBb(source, now), port);
}
