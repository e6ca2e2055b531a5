import { onRequest } from 'firebase-functions/https';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { identifyByAddress } from '../http/caller';
import { loadOnFirstRequest } from '../http/loadOnFirstRequest';
import {
  CONCURRENT_REQUESTS,
  DEFAULT_REQUESTS_PER_MINUTE,
  DEFAULT_ROUTES,
} from './settings';

const url = defineString('MARKET_DATA_URL', {
  default: '',
  description: 'The address of your OpenBB server.',
});
const login = defineSecret('MARKET_DATA_LOGIN');
const searchRoute = defineString('MARKET_SEARCH_ROUTE', {
  default: DEFAULT_ROUTES.search,
});
const quoteRoute = defineString('MARKET_QUOTE_ROUTE', {
  default: DEFAULT_ROUTES.quote,
});
const barsRoute = defineString('MARKET_BARS_ROUTE', {
  default: DEFAULT_ROUTES.bars,
});
const profileRoute = defineString('MARKET_PROFILE_ROUTE', {
  default: DEFAULT_ROUTES.profile,
});
const requestsPerMinute = defineInt('MARKET_REQUESTS_PER_MINUTE', {
  default: DEFAULT_REQUESTS_PER_MINUTE,
  description: 'What one network address may ask of one instance.',
});
const maxInstances = defineInt('MARKET_MAX_INSTANCES', {
  default: 10,
  description: 'Caps the bill, and the load on the OpenBB server.',
});

export const market = onRequest(
  {
    secrets: [login],
    memory: '1GiB',
    cpu: 1,
    concurrency: CONCURRENT_REQUESTS,
    maxInstances,
  },
  loadOnFirstRequest(async () => {
    const { createMarketApp } = await import('./app');
    return createMarketApp({
      upstream: {
        url: url.value(),
        // A secret cannot be empty, so one without a colon stands for no login.
        login: login.value().includes(':') ? login.value().trim() : undefined,
        routes: {
          search: searchRoute.value(),
          quote: quoteRoute.value(),
          bars: barsRoute.value(),
          profile: profileRoute.value(),
        },
      },
      now: Date.now,
      identify: identifyByAddress,
      requestsPerMinute: requestsPerMinute.value(),
    });
  }),
);
