import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

// React Native has it, but not in its types.
declare function requestIdleCallback(work: () => void): unknown;

/** Home's own work goes first. */
const START_AFTER_MS = 500;

// Nearly every visit needs these. Firestore, the chat and the calendar wait until they are used.
const MODULES: (() => unknown)[] = [
  () => require('../screens/chart/ChartScreen'),
  () => require('react-native-reanimated').default.View,
  () => require('react-native-gesture-handler').usePanGesture,
  () => require('@shopify/flash-list').FlashList,
  () => require('../screens/watchlists/WatchListsScreen'),
  () => require('../screens/watchlists/WatchListScreen'),
  () => useForm,
  () => zodResolver,
  () => require('../domain/indicators').INDICATORS,
];

/** Loads code in idle moments, a piece at a time, so that first taps have less of it to load. */
export function loadAhead(): void {
  const loadFrom = (index: number): unknown =>
    index < MODULES.length &&
    requestIdleCallback(() => {
      MODULES[index]();
      loadFrom(index + 1);
    });
  setTimeout(() => loadFrom(0), START_AFTER_MS);
}
