import type { MarketData } from '../api/market/MarketData';
import type { CrashReports } from '../platform/crashReports';
import type { Network } from '../platform/network';
import type { KeyValueStore } from '../platform/storage';

/** Everything outside the app. An entry point builds it and hands it in. */
export type Services = {
  /** The market's time in epoch ms. Edits are stamped by the device's clock. */
  marketClock: () => number;
  marketData: MarketData;
  userStorage: KeyValueStore;
  priceStorage: KeyValueStore;
  network: Network;
  crashReports: CrashReports;
};
