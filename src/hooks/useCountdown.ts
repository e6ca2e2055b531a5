import { useEffect, useReducer } from 'react';

/** Whole seconds until `deadline`, a reading of `performance.now()`, which setting the clock cannot move. */
export function useCountdown(deadline: number): number {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const leftMs = Math.max(0, deadline - performance.now());
  useEffect(() => {
    if (leftMs === 0) {
      return;
    }
    const timer = setTimeout(tick, leftMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });
  return Math.ceil(leftMs / 1000);
}
