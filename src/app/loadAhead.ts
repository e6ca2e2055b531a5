import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { SCREENS } from '../navigation/screens';

// React Native has it, but not in its types.
declare function requestIdleCallback(work: () => void): unknown;

/** Home's own work goes first. */
const START_AFTER_MS = 500;

const LIBRARIES = [
  () => require('react-native-reanimated').default.View,
  () => require('react-native-gesture-handler').usePanGesture,
  () => require('@shopify/flash-list').FlashList,
  () => useForm,
  () => zodResolver,
  () => require('../domain/indicators').INDICATORS,
];
// Firestore, the chat and the calendar wait until they are used.
const [chart, ...others] = Object.values(SCREENS).filter(
  load => load !== SCREENS.CalendarRange,
);
const MODULES = [chart, ...LIBRARIES, ...others];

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
