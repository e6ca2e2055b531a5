import { focusManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { waitAfter } from '../../api/market/BackOff';
import { isTombstone } from '../../domain/sync/content';
import type { AppStore } from '../store';
import { selectDocuments } from '../userData/selectors';
import { checkStamps, sendDocument } from './cloudCalls';
import { selectQueue } from './selectors';
import { syncChanged } from './syncSlice';

const PAUSE_MS = 1000;
const MOST_PAUSES = 15;
const FIRST_RETRY_MS = 1000;
const WRITES_AT_ONCE = 4;

/** Sends the queue while sync is live. Each document backs off alone, so none blocks another. */
export class Outbox {
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly limit = pLimit(WRITES_AT_ONCE);
  private readonly unsubscribes: (() => void)[];
  private endPause?: () => void;
  private busy = false;
  private closed = false;

  constructor(
    private readonly store: AppStore,
    private readonly uid: string,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.unsubscribes = [
      store.subscribe(() => this.drain()),
      // Timers stop in the background, so what waits goes as the app leaves.
      focusManager.subscribe(() => this.endPause?.()),
    ];
  }

  close(): void {
    this.closed = true;
    this.unsubscribes.forEach(unsubscribe => unsubscribe());
    this.resting.forEach(timer => clearTimeout(timer));
    this.endPause?.();
  }

  private get canSend(): boolean {
    return !this.closed && this.store.getState().sync.live;
  }

  private dueKeys(): string[] {
    return this.canSend
      ? [...selectQueue(this.store.getState())]
          .filter(([key, plan]) => plan.edits > 0 && !this.resting.has(key))
          .map(([key]) => key)
      : [];
  }

  private async drain(): Promise<void> {
    while (!this.busy && this.dueKeys().length > 0) {
      this.busy = true;
      await this.pauseInEditing();
      await this.sendRound().catch(this.onFailure);
      this.busy = false;
    }
  }

  /** Lets a run of edits, such as typing, share one write. */
  private pauseInEditing(): Promise<void> {
    return new Promise(resolve => {
      let seen = selectDocuments(this.store.getState());
      let pauses = 0;
      const timer = setInterval(() => {
        const before = seen;
        seen = selectDocuments(this.store.getState());
        if (seen === before || ++pauses === MOST_PAUSES) {
          this.endPause?.();
        }
      }, PAUSE_MS);
      this.endPause = () => {
        clearInterval(timer);
        resolve();
      };
    });
  }

  private async sendRound(): Promise<void> {
    const documents = selectDocuments(this.store.getState());
    const keys = this.dueKeys();
    const afterFailure = keys.some(key => this.failures.has(key));
    await this.store.dispatch(checkStamps(this.uid, keys, afterFailure));
    // Deletions go first, as one may make room for another list.
    for (const deleted of [true, false]) {
      await this.limit.map(
        keys.filter(key => isTombstone(documents[key].content) === deleted),
        key => this.send(key),
      );
    }
  }

  private async send(key: string): Promise<void> {
    if (!this.canSend) {
      return;
    }
    try {
      await this.store.dispatch(sendDocument(this.uid, key));
      this.failures.delete(key);
      if (this.canSend && this.resting.size === 0) {
        this.store.dispatch(syncChanged({ problem: null }));
      }
    } catch (error) {
      if (!this.closed) {
        this.rest(key, error);
        this.onFailure(error);
      }
    }
  }

  private rest(key: string, error: unknown): void {
    const failures = (this.failures.get(key) ?? 0) + 1;
    const wake = (): void => {
      this.resting.delete(key);
      this.drain();
    };
    this.failures.set(key, failures);
    this.resting.set(
      key,
      setTimeout(wake, waitAfter(failures, FIRST_RETRY_MS, error)),
    );
  }
}
