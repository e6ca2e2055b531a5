import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { createHttpClient } from '../../src/api/httpClient';
import { createMarketData } from '../../src/api/market/MarketData';
import Goldrung from '../../src/app/Goldrung';
import type { Services } from '../../src/app/Services';
import { createNetwork } from '../../src/platform/network';
import { pageSettings } from './pageSettings';

const { functionsUrl, marketClockOffsetMs, dataLabel } = pageSettings;

const services: Services = {
  crashReports: { report: console.error },
  marketClock: () => Date.now() + marketClockOffsetMs,
  marketData: createMarketData(createHttpClient({ functionsUrl })),
  userStorage: createAsyncStorage('user'),
  // Prices saved under one sample clock or source must not show up under another.
  priceStorage: createAsyncStorage(
    `prices ${dataLabel} ${marketClockOffsetMs}`,
  ),
  network: createNetwork(),
};

document.getElementById('data-label')?.append(dataLabel ?? '');
AppRegistry.registerComponent('Goldrung', () => Goldrung);
AppRegistry.runApplication('Goldrung', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
