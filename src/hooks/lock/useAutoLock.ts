import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { AppState, Keyboard, Linking } from 'react-native';
import { locked, selectIsLocked, selectLock } from '../../store/lock/lockSlice';
import { useRuntime } from '../useRuntime';
import { useAppSelector } from '../useStore';
import type { BeginTask } from './useResumeAfterUnlock';

/** Locks in the background, and goes to Home on unlocking unless a task or a link is waiting. */
export function useAutoLock(): BeginTask {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const isLocked = useAppSelector(selectIsLocked);
  const tasksUnderWay = useRef(0);
  const homeIsNext = useRef(false);

  useEffect(() => {
    const listeners = [
      // Face ID's own prompt makes the app inactive, so locking on that would loop.
      AppState.addEventListener('change', state => {
        const { status } = selectLock(store.getState());
        if (state === 'background' && status === 'unlocked') {
          homeIsNext.current = tasksUnderWay.current === 0;
          Keyboard.dismiss();
          store.dispatch(locked());
        }
      }),
      Linking.addEventListener('url', () => {
        homeIsNext.current = false;
      }),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, [store]);

  useLayoutEffect(() => {
    if (!isLocked && homeIsNext.current) {
      homeIsNext.current = false;
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }, [isLocked, navigation]);

  return useCallback(() => {
    tasksUnderWay.current += 1;
    return () => {
      tasksUnderWay.current -= 1;
    };
  }, []);
}
