import { idIn } from '../../domain/sync/content';
import { leavingOut } from '../../domain/sync/outgoing';
import type { AppThunk } from '../store';
import { selectOwner } from '../userData/selectors';
import {
  clockMeasured,
  received,
  sendingBegan,
} from '../userData/userDataSlice';
import { selectQueue } from './selectors';

/** The server tells only whole seconds, so a clock this close is the better of the two. */
const CLOCK_TOLERANCE_MS = 2000;

export function measureClock(uid: string): AppThunk<Promise<void>> {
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
  };
}

/** Sends what waits in one document. It leaves the queue only when the cloud's reply holds it. */
export function sendDocument(
  uid: string,
  key: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, records }) => {
    dispatch(sendingBegan({ key, deviceTime: services.deviceClock() }));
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
