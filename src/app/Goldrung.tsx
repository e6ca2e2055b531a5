import { QueryClientProvider } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RuntimeContext } from '../hooks/useRuntime';
import { colors } from '../theme';
import FailureScreen from './FailureScreen';
import { launch } from './launch';
import type { Runtime } from './Runtime';
import type { Services } from './Services';

type Props = { services: Services };

export default function Goldrung({ services }: Props): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | 'launching' | 'failed'>(
    'launching',
  );
  const start = useCallback(() => {
    setRuntime('launching');
    launch(services).then(setRuntime, error => {
      services.crashReports.report(error);
      setRuntime('failed');
    });
  }, [services]);
  useEffect(start, [start]);

  if (runtime === 'launching') {
    return <View style={styles.root} />;
  }
  if (runtime === 'failed') {
    return (
      <FailureScreen
        title="Your data could not be opened"
        detail="Nothing was changed. If the phone is short of space, free some and try again."
        action={{ label: 'Try again', onPress: start }}
      />
    );
  }
  // Not imported at the top, so that reading the user's data can start first.
  const Shell: ComponentType = require('./Shell').default;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <Shell />
            </QueryClientProvider>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
