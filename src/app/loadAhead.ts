// React Native has it, but not in its types.
declare function requestIdleCallback(work: () => void): unknown;

/** Home's own work goes first. */
const START_AFTER_MS = 500;

// Nearly every visit needs these. Firestore, the chat and the calendar wait until they are used.
const LIBRARIES: (() => unknown)[] = [
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler').GestureDetector,
  () => require('@shopify/flash-list'),
  () => require('react-native-reorderable-list'),
  () => require('react-hook-form'),
  () => require('@hookform/resolvers/zod'),
  () => require('../domain/indicators').INDICATORS,
];

/** Loads code in idle moments, one library at a time, so that no first tap waits for it. */
export function loadAhead(): void {
  const loadFrom = (index: number): unknown =>
    index < LIBRARIES.length &&
    requestIdleCallback(() => {
      LIBRARIES[index]();
      loadFrom(index + 1);
    });
  setTimeout(() => loadFrom(0), START_AFTER_MS);
}
