import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { createHttpClient } from './src/api/httpClient';
import { createMarketData } from './src/api/market/MarketData';
import FailureScreen from './src/app/FailureScreen';
import Goldrung from './src/app/Goldrung';
import type { Services } from './src/app/Services';
import {
  readConfiguration,
  type Configuration,
} from './src/config/configuration';
import { environment } from './src/config/environment';
import { startCrashReports } from './src/platform/crashReports';
import { createNetwork } from './src/platform/network';

function createServices(settings: Configuration): Services {
  const crashReports = startCrashReports(settings.SENTRY_DSN);
  const functionsUrl = settings.FUNCTIONS_URL;
  return {
    crashReports,
    marketClock: Date.now,
    marketData: createMarketData(createHttpClient({ functionsUrl })),
    userStorage: createAsyncStorage('user'),
    priceStorage: createAsyncStorage('prices'),
    network: createNetwork(),
  };
}

const configuration = readConfiguration(environment);
const services =
  configuration instanceof Error
    ? configuration
    : createServices(configuration);

export default function App(): ReactElement {
  return services instanceof Error ? (
    <FailureScreen
      title="This build is not configured"
      detail={services.message}
    />
  ) : (
    <Goldrung services={services} />
  );
}
