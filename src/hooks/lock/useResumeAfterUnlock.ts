import { createContext, use, useEffect } from 'react';

/** Notes that a task is under way. Returns how to note its end. */
export type BeginTask = () => () => void;

export const ResumeContext = createContext<BeginTask | null>(null);

/** For a task that sends the app to the background: while `active`, unlocking does not go to Home. */
export function useResumeAfterUnlock(active: boolean): void {
  const beginTask = use(ResumeContext);
  useEffect(() => (active ? beginTask?.() : undefined), [active, beginTask]);
}
