import { QueryClient } from '@tanstack/react-query';
import { Market } from '../api/market/Market';
import { PriceCache } from '../api/market/PriceCache';
import { startAccountWatch } from '../store/accountSlice';
import { startLock } from '../store/lock/lockSetup';
import { startMessages } from '../store/messages/startMessages';
import { openStore } from '../store/openStore';
import { DeviceRecords } from '../store/persistence/DeviceRecords';
import { keepPurchaseChecked } from '../store/purchaseChecks';
import { startSocialLinking } from '../store/socialLinking';
import { openUsersData } from '../store/userData/owners';
import { startUserData } from '../store/userData/startUserData';
import { showToast } from '../utils/showToast';
import { followDevice } from './followDevice';
import { loadAhead, loadFirstScreen } from './loadAhead';
import type { Runtime } from './Runtime';
import type { Services } from './Services';

/** Opens what the device holds and starts the background work. Waits for no network. */
export async function launch(services: Services): Promise<Runtime> {
  const priceCache = new PriceCache(services.priceStorage);
  const records = new DeviceRecords(services.userStorage, () =>
    priceCache.clear(),
  );
  const market = new Market(services.marketData, priceCache, () =>
    showToast('Prices could not be refreshed. Trying again shortly.'),
  );
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  loadFirstScreen();
  const store = await openStore({ services, records });
  await Promise.all([
    store.dispatch(startLock()),
    store.dispatch(openUsersData()),
  ]);

  const runtime = { services, store, records, queryClient, market };
  store.dispatch(startUserData(store));
  followDevice(runtime);
  market.quotes.restore();
  store.dispatch(startAccountWatch());
  store.dispatch(startMessages());
  store.dispatch(startSocialLinking(queryClient));
  keepPurchaseChecked(store, services.billing, queryClient);
  loadAhead();
  return runtime;
}
