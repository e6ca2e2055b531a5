import { DEFAULT_ROUTES } from '../../../functions/src/market/settings';
import { startScriptedMarket } from './scriptedMarket';

const start = options =>
  startScriptedMarket('2026-03-10T15:00:00Z', {}, options);

test.each(['', 'openbb.internal:6900'])(
  'with the address %j, the proxy says that it is not set up',
  async url => {
    const market = await start({ upstream: { url } });
    expect(await market.refusal('/quotes', { symbols: 'CAT' })).toMatchObject({
      status: 503,
      code: 'not-configured',
      message: expect.stringContaining('MARKET_DATA_URL'),
    });
  },
);

test.each([
  ['ann:pass:word', 'Basic YW5uOnBhc3M6d29yZA=='],
  [undefined, undefined],
])('the login %s is sent as %s', async (login, header) => {
  const market = await start({ upstream: { login } });
  await market.exact('CAT');
  expect(market.calls[0].headers.authorization).toBe(header);
});

test('a route can have its own path and provider, and text is never a pattern', async () => {
  const search = '/equity/search?provider=nasdaq&is_etf=true';
  const market = await start({
    upstream: { routes: { ...DEFAULT_ROUTES, search } },
  });
  await market.search('a.b (c)&provider=x');
  expect(market.callsTo('search')[0]).toMatchObject({
    pathname: '/api/v1/equity/search',
    query: {
      provider: 'nasdaq',
      is_etf: 'true',
      query: 'a\\.b \\(c\\)&provider=x',
    },
  });
  expect(market.callsTo('profile')[0].query.provider).toBe('yfinance');
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8::1', '2001:DB8:0:0:a:b:c:d', '2001:db8:0:1::1'],
])(
  '%s shares its allowance with %s, and not with %s',
  async (one, same, other) => {
    const market = await start({ requestsPerMinute: 2 });
    const askFrom = address =>
      market.get('/search', { q: 'A' }, { 'x-forwarded-for': address });
    await askFrom(one);
    await askFrom(one);
    const refused = await askFrom(same);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await askFrom(other)).status).toBe(200);
  },
);

const CAT = { symbol: 'CAT', interval: '1d' };

test.each([
  ['/search', {}, /^q: is required/],
  ['/search', { q: 'x'.repeat(61) }, /^q: /],
  ['/quotes', { symbols: ' , ' }, /at least one symbol/],
  ['/quotes', { symbols: 'A,'.repeat(51) }, /at most 50 symbols/],
  ['/bars', { ...CAT, symbol: 'CAT,PEP' }, /"CAT,PEP" is not a symbol/],
  ['/bars', { ...CAT, interval: '1h' }, /^interval: /],
  ['/bars', { ...CAT, from: '2025-02-30' }, /^from: /],
  ['/bars', { ...CAT, from: '2025-02-02', to: '2025-02-01' }, /^to: must not/],
])('%s with %j is a 400 that names the cause', async (path, query, cause) => {
  const market = await start();
  expect(await market.refusal(path, query)).toMatchObject({
    status: 400,
    message: expect.stringMatching(cause),
  });
  expect(market.calls).toEqual([]);
});
