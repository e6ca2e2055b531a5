import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

export function useIsInFront(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => !['inactive', 'background'].includes(AppState.currentState),
  );
}
