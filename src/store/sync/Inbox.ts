import { waitAfter } from '../../api/market/BackOff';
import { messageOf } from '../../utils/messageOf';
import type { AppStore } from '../store';
import type { CloudData } from '../../api/cloud/CloudData';
import { received } from '../userData/userDataSlice';
import { measureClock } from './cloudCalls';
import { syncChanged } from './syncSlice';

const FIRST_RETRY_MS = 1000;

/** Keeps a watch on the account's documents, and starts it again when it fails. */
export class Inbox {
  private attempt?: { stop?: () => void };
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly uid: string,
    private readonly cloudData: CloudData,
  ) {}

  async open(): Promise<void> {
    const { dispatch, getState } = this.store;
    const attempt: Inbox['attempt'] = {};
    const isCurrent = (): boolean => this.attempt === attempt;
    this.attempt = attempt;
    try {
      await dispatch(measureClock(this.uid));
      if (!isCurrent()) {
        return;
      }
      attempt.stop = await this.cloudData.watch(
        this.uid,
        getState().userData.account.cursors,
        {
          onChanges: changes => isCurrent() && dispatch(received(changes)),
          onLive: live => isCurrent() && this.setLive(live),
          onError: error => isCurrent() && this.reopenAfter(error),
        },
      );
      if (!isCurrent()) {
        attempt.stop();
      }
    } catch (error) {
      if (isCurrent()) {
        this.reopenAfter(error);
      }
    }
  }

  close(): void {
    clearTimeout(this.retry);
    this.attempt?.stop?.();
    this.attempt = undefined;
  }

  /** Calls that fail together count as one failure. */
  reopenAfter(error: unknown): void {
    if (this.attempt) {
      this.close();
      this.failures += 1;
      this.retry = setTimeout(
        () => this.open(),
        waitAfter(this.failures, FIRST_RETRY_MS, error),
      );
      this.store.dispatch(
        syncChanged({ live: false, problem: messageOf(error) }),
      );
    }
  }

  private setLive(live: boolean): void {
    const recovered = live && this.failures > 0;
    if (recovered) {
      this.failures = 0;
    }
    this.store.dispatch(
      syncChanged(recovered ? { live, problem: null } : { live }),
    );
  }
}
