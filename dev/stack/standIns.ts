import { PORTS } from '../addresses';
import type { LocalServer } from '../listen';
import { startMarketStandIn } from '../market/standIn';
import type { MarketSettings } from './marketSettings';

/** The loopback servers that take the place of outside services. */
export function startStandIns({
  clockOffsetMs,
  csvDir,
}: MarketSettings): Promise<LocalServer>[] {
  return [
    startMarketStandIn({
      port: PORTS.market,
      now: () => Date.now() + clockOffsetMs,
      csvDir,
    }),
  ];
}
