import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Range, Trend } from '../../contracts/chart';

/** A chart to open. What it leaves out comes from the symbol's saved choices. */
export type ChartTarget = {
  symbol: string;
  range?: Range;
  trend?: Trend;
  from?: string;
  to?: string;
};

export type TabRoutes = {
  Home: undefined;
  WatchLists: undefined;
  Feed: { keyword?: string } | undefined;
  Browser: { url?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Previous and next step through `sequence`. */
  Chart: ChartTarget & { sequence?: ChartTarget[] };
  FullScreenChart: ChartTarget;
  CalendarRange: ChartTarget;
  Note: { symbol: string };
  WatchList: { listId: string };
  AddSymbols: { listId: string };
  ImportSymbols: { listId: string };
  MarketBarSymbols: undefined;
  SignIn: undefined;
  Paywall: { limit?: 'lists' | 'symbols' } | undefined;
  Messages: undefined;
  Passcode: { purpose: 'set' | 'change' | 'remove' };
  Thread: { postId: string };
  Compose: { keyword?: string; replyTo?: { postId: string; handle: string } };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
