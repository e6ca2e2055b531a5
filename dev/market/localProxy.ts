import express from 'express';
import { identifyByAddress } from '../../functions/src/http/caller';
import {
  createMarketApp,
  type MarketOptions,
} from '../../functions/src/market/app';
import { listen, type LocalServer } from '../listen';

/** The real proxy in this process, under /market as the emulator would serve it. */
export function startLocalProxy(
  options: Pick<MarketOptions, 'upstream' | 'now'> & Partial<MarketOptions>,
): Promise<LocalServer> {
  const app = createMarketApp({
    identify: identifyByAddress,
    requestsPerMinute: 1_000_000,
    ...options,
  });
  return listen(express().use('/market', app));
}
