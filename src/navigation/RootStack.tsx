import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import BottomTabs from './BottomTabs';
import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

// getComponent keeps a screen, and the libraries only it needs, out of start-up.
export default function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen
        name="Chart"
        getComponent={() => require('../screens/chart/ChartScreen').default}
      />
      <Stack.Screen
        name="FullScreenChart"
        options={{
          orientation: 'landscape',
          animation: 'fade',
          gestureEnabled: false,
        }}
        getComponent={() =>
          require('../screens/chart/FullScreenChartScreen').default
        }
      />
      <Stack.Screen
        name="CalendarRange"
        getComponent={() =>
          require('../screens/chart/CalendarRangeScreen').default
        }
      />
      <Stack.Screen
        name="Note"
        getComponent={() => require('../screens/notes/NoteScreen').default}
      />
      <Stack.Screen
        name="WatchList"
        getComponent={() =>
          require('../screens/watchlists/WatchListScreen').default
        }
      />
      <Stack.Screen
        name="AddSymbols"
        getComponent={() =>
          require('../screens/watchlists/AddSymbolsScreen').default
        }
      />
      <Stack.Screen
        name="ImportSymbols"
        getComponent={() =>
          require('../screens/watchlists/ImportSymbolsScreen').default
        }
      />
      <Stack.Screen
        name="MarketBarSymbols"
        getComponent={() =>
          require('../screens/settings/MarketBarSymbolsScreen').default
        }
      />
      <Stack.Screen
        name="SignIn"
        getComponent={() => require('../screens/auth/SignInScreen').default}
      />
      <Stack.Screen
        name="Paywall"
        getComponent={() => require('../screens/billing/PaywallScreen').default}
      />
      <Stack.Screen
        name="Messages"
        getComponent={() =>
          require('../screens/messages/MessagesScreen').default
        }
      />
      <Stack.Screen
        name="Passcode"
        getComponent={() => require('../screens/lock/PasscodeScreen').default}
      />
      <Stack.Screen
        name="Thread"
        getComponent={() => require('../screens/feed/ThreadScreen').default}
      />
      <Stack.Screen
        name="Compose"
        getComponent={() => require('../screens/feed/ComposeScreen').default}
      />
    </Stack.Navigator>
  );
}
