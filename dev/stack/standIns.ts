import { startMailStandIn } from '../account/standIn';
import { PORTS } from '../addresses';
import { startStoresStandIn } from '../billing/standIn';
import type { LocalServer } from '../listen';
import { startMarketStandIn } from '../market/standIn';
import { startSocialStandIn } from '../social/standIn';
import type { MarketSettings } from './marketSettings';

/** The loopback servers that take the place of outside services. */
export function startStandIns(
  { clockOffsetMs, csvDir }: MarketSettings,
  log?: (line: string) => void,
): Promise<LocalServer>[] {
  return [
    startMailStandIn({ port: PORTS.smtp, inboxPort: PORTS.inbox, log }),
    startStoresStandIn({ port: PORTS.stores }),
    startSocialStandIn({ port: PORTS.social }),
    startMarketStandIn({
      port: PORTS.market,
      now: () => Date.now() + clockOffsetMs,
      csvDir,
    }),
  ];
}
