import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import type { AppStore } from '../store/store';
import { whenIdle } from '../utils/whenIdle';

type Screen = Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>;

/**
 * The store as one screen sees it. While covered, the screen hears of changes only in
 * an idle moment, so it never holds up a tap on another. It catches up as it returns.
 */
export function screenStore(store: AppStore, screen: Screen): AppStore {
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      function catchUp(): void {
        if (state !== store.getState()) {
          state = store.getState();
          listener();
        }
      }
      const stops = [
        screen.addListener('focus', catchUp),
        store.subscribe(() =>
          screen.isFocused() ? catchUp() : whenIdle(catchUp),
        ),
      ];
      state = store.getState();
      return () => stops.forEach(stop => stop());
    },
  };
}
