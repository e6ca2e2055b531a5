import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { SCREENS } from '../navigation/screens';
import { whenIdle } from '../utils/whenIdle';

/** Home's own work goes first. */
const START_AFTER_MS = 500;

const LIBRARIES = [
  () => require('react-native-reanimated').default.View,
  () => require('react-native-gesture-handler').usePanGesture,
  () => require('@shopify/flash-list').FlashList,
  () => useForm,
  () => zodResolver,
  () => require('../domain/indicators').INDICATORS,
  () => require('../store/userData/edits'),
  () => require('papaparse'),
  () => require('../domain/social/postLength').postLength('', 0),
];
// Firestore, the chat and the calendar wait until they are used.
const [chart, ...others] = Object.values(SCREENS).filter(
  load => load !== SCREENS.CalendarRange,
);
const MODULES = [chart, ...LIBRARIES, ...others];

const FIRST_SCREEN = [
  () => require('@react-navigation/native').NavigationContainer,
  () => require('@react-navigation/native-stack').createNativeStackNavigator,
  () => require('@react-navigation/bottom-tabs').BottomTabView,
  () => require('../components/quotes/MarketBar'),
  () => require('../screens/home/HomeScreen'),
  () => require('../components/lock/LockGate'),
  () => require('./Shell'),
];

function loadInTurn(
  [next, ...rest]: (() => unknown)[],
  schedule: (work: () => void) => unknown,
): void {
  if (next) {
    schedule(() => {
      next();
      loadInTurn(rest, schedule);
    });
  }
}

/** Spends the wait for the device's storage on loading code. */
export function loadFirstScreen(): void {
  loadInTurn(FIRST_SCREEN, work => setTimeout(work, 0));
}

/** Loads code in idle moments, a piece at a time, so that first taps have less of it to load. */
export function loadAhead(): void {
  setTimeout(() => loadInTurn(MODULES, whenIdle), START_AFTER_MS);
}
