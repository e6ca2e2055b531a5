import { onRequest } from 'firebase-functions/https';
import { identifyByToken } from '../../functions/src/http/identifyByToken';
import { loadOnFirstRequest } from '../../functions/src/http/loadOnFirstRequest';
import { urlOf } from '../addresses';

export const billing = onRequest(
  { cors: true },
  loadOnFirstRequest(async () => {
    const { auth, firestore } = await import('../../functions/src/admin');
    const { createLocalBilling } = await import('./localBilling');
    return createLocalBilling({
      firestore,
      identify: identifyByToken(auth),
      storesUrl: urlOf('stores'),
    });
  }),
);
