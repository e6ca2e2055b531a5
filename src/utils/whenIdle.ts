// React Native has it, but not in its types.
declare function requestIdleCallback(work: () => void): unknown;

export function whenIdle(work: () => void): void {
  requestIdleCallback(work);
}
