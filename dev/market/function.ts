import { onRequest } from 'firebase-functions/https';
import { identifyByAddress } from '../../functions/src/http/caller';
import { loadOnFirstRequest } from '../../functions/src/http/loadOnFirstRequest';
import { urlOf } from '../addresses';

// Declares no parameters or secrets: the emulator would stop to ask for them.
export const market = onRequest(
  { cors: true },
  loadOnFirstRequest(async () => {
    const { createMarketApp } = await import('../../functions/src/market/app');
    const clockOffset = Number(process.env.MARKET_CLOCK_OFFSET_MS ?? 0);
    return createMarketApp({
      upstream: {
        url: process.env.MARKET_DATA_URL || urlOf('market'),
        login: process.env.MARKET_DATA_LOGIN,
      },
      now: () => Date.now() + clockOffset,
      identify: identifyByAddress,
      // Every browser on this machine shares one address.
      requestsPerMinute: 1_000_000,
    });
  }),
);
