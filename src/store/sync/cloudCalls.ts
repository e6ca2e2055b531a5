import { idIn } from '../../domain/sync/content';
import { isFarAhead, leavingOut } from '../../domain/sync/outgoing';
import type { AppThunk } from '../store';
import { selectOwner } from '../userData/selectors';
import {
  clockMeasured,
  received,
  futureCapped,
  sendingBegan,
} from '../userData/userDataSlice';
import { selectQueue } from './selectors';

/** The server tells only whole seconds, so a clock this close is the better of the two. */
const CLOCK_TOLERANCE_MS = 2000;

/** Corrects the stamps of edits yet to be made. Resolves to the server's time. */
export function measureClock(uid: string): AppThunk<Promise<number>> {
  return async (dispatch, getState, { services }) => {
    const asked = services.deviceClock();
    const serverTime = await services.cloudData.serverTime(uid);
    const answered = services.deviceClock();
    const isRight =
      serverTime > asked - CLOCK_TOLERANCE_MS &&
      serverTime < answered + CLOCK_TOLERANCE_MS;
    if (selectOwner(getState()) === uid) {
      dispatch(clockMeasured(isRight ? 0 : serverTime - answered));
    }
    return serverTime;
  };
}

/** The clock may have been changed since it was measured, so only the server's word caps a stamp. */
export function checkStamps(
  uid: string,
  keys: string[],
  afterFailure: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { documents, account } = getState().userData;
    const now = services.deviceClock() + account.clockOffsetMs;
    if (afterFailure || keys.some(key => isFarAhead(documents[key], now))) {
      const serverTime = await dispatch(measureClock(uid));
      if (selectOwner(getState()) === uid) {
        dispatch(futureCapped(serverTime));
      }
    }
  };
}

/** Sends what waits in one document. It leaves the queue only when the cloud's reply holds it. */
export function sendDocument(
  uid: string,
  key: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, records }) => {
    dispatch(sendingBegan(key));
    const plan = selectQueue(getState()).get(key);
    if (!plan?.edits) {
      return;
    }
    const { documents, account } = getState().userData;
    const { isFullVersion, freeListId } = account.profile;
    // A note that this write replaces must be safe on the device first.
    await records.write({});
    const stored = await services.cloudData.save(uid, {
      copy: {
        key,
        content: leavingOut(documents[key].content, [...plan.heldSymbols]),
        revision: documents[key].revision + 1,
        deviceId: account.deviceId,
      },
      claimsFreeList: plan.grows && !isFullVersion && freeListId !== idIn(key),
    });
    if (selectOwner(getState()) === uid) {
      dispatch(received({ copies: [stored] }));
    }
  };
}
