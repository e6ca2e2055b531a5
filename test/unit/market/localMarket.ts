import { startLocalProxy } from '../../../dev/market/localProxy';
import { startMarketStandIn } from '../../../dev/market/standIn';

/** The stand-in behind the real proxy. `${url}/market/quotes` and the rest answer. */
export async function startLocalMarket(options: {
  now: () => number;
  csvDir?: string;
}) {
  const standIn = await startMarketStandIn(options);
  const proxy = await startLocalProxy({
    upstream: { url: standIn.url },
    now: options.now,
  });
  return {
    url: proxy.url,
    async close() {
      await proxy.close();
      await standIn.close();
    },
  };
}
