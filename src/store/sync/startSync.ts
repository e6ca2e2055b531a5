import type { CloudData } from '../../api/cloud/CloudData';
import { failedWith } from '../../api/RequestError';
import { messageOf } from '../../utils/messageOf';
import type { AppStore, ThunkTools } from '../store';
import { selectOwner } from '../userData/selectors';
import { Inbox } from './Inbox';
import { Outbox } from './Outbox';
import { syncChanged } from './syncSlice';

function syncAccount(
  store: AppStore,
  uid: string,
  cloudData: CloudData,
): () => void {
  const inbox = new Inbox(store, uid, cloudData);
  const outbox = new Outbox(store, uid, error => {
    if (failedWith(error, 'forbidden', 'bad-reply')) {
      store.dispatch(syncChanged({ problem: messageOf(error) }));
    } else {
      // The write may have arrived after all, so catch up before sending more.
      inbox.reopenAfter(error);
    }
  });
  inbox.open();
  return () => {
    outbox.close();
    inbox.close();
    store.dispatch(syncChanged({ live: false, problem: null }));
  };
}

/** Syncs for as long as an account's data is open and the phone is online. */
export function startSync(store: AppStore, { services }: ThunkTools): void {
  let online = false;
  let syncing: string | null = null;
  let stop: (() => void) | undefined;

  function follow(): void {
    const uid = online ? selectOwner(store.getState()) : null;
    if (uid !== syncing) {
      syncing = uid;
      stop?.();
      stop =
        uid === null ? undefined : syncAccount(store, uid, services.cloudData);
    }
  }

  store.subscribe(follow);
  services.network.watch(isOnline => {
    online = isOnline;
    follow();
  });
}
