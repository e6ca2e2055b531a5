import type { AppThunk } from '../store';
import { deliverUnsent } from './delivery';
import { linkChanged, threadReceived } from './messagesSlice';

/** Returns how to stop. */
const followThread =
  (uid: string): AppThunk<() => void> =>
  (dispatch, _getState, { services }) => {
    dispatch(linkChanged({ uid, link: 'connecting' }));
    const stops = [
      services.support.watch(uid, stored =>
        dispatch(
          stored
            ? threadReceived({ uid, stored, now: Date.now() })
            : linkChanged({ uid, link: 'lost' }),
        ),
      ),
      services.network.watch(online => {
        if (online) {
          dispatch(deliverUnsent(uid));
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  };

/** Follows the thread of whoever is signed in, and sends what waits whenever there is a connection. */
export const startMessages =
  (): AppThunk =>
  (dispatch, _getState, { services }) => {
    let stop: (() => void) | null = null;
    services.accounts.watch(user => {
      stop?.();
      stop = user && dispatch(followThread(user.uid));
    });
  };
