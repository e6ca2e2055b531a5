import { existsSync } from 'node:fs';
import { z } from 'zod';

export type MarketSettings = {
  clockOffsetMs: number;
  csvDir?: string;
  liveUrl?: string;
  dataLabel: string | null;
};

export function readMarketSettings(env: NodeJS.ProcessEnv): MarketSettings {
  const {
    MARKET_NOW: start,
    MARKET_CSV_DIR: csvDir,
    MARKET_DATA_URL: liveUrl,
  } = env;
  if (start && !z.iso.datetime({ offset: true }).safeParse(start).success) {
    throw new Error(
      'MARKET_NOW must be an ISO time with its zone, such as 2026-08-21T19:00:00Z.',
    );
  }
  if (csvDir && !existsSync(csvDir)) {
    throw new Error(
      `MARKET_CSV_DIR names a folder that does not exist: ${csvDir}`,
    );
  }
  if (liveUrl && (start || csvDir)) {
    throw new Error(
      'MARKET_DATA_URL is live, so it cannot go with MARKET_NOW or MARKET_CSV_DIR.',
    );
  }
  const source = csvDir ? 'Recorded data' : 'Sample data';
  return {
    clockOffsetMs: start ? Date.parse(start) - Date.now() : 0,
    csvDir,
    liveUrl,
    dataLabel: liveUrl ? null : source,
  };
}
