import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { auth as adminAuth } from '../../../dev/account/emulatorAdmin';
import { HOST, PORTS, PROJECT_ID, urlOf } from '../../../dev/addresses';

/** One phone's FirebaseConnection, on the emulators. */
export function connectPhone(authUrl = urlOf('auth')) {
  const [auth, trialAuth] = [randomUUID(), randomUUID()].map(name => {
    const options = { projectId: PROJECT_ID, apiKey: 'emulator' };
    const instance = initializeAuth(initializeApp(options, name));
    connectAuthEmulator(instance, authUrl, { disableWarnings: true });
    return instance;
  });
  const firestore = getFirestore(auth.app);
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  return {
    auth,
    trialAuth,
    openFirestore: async () => firestore,
    signInAs: async uid =>
      signInWithCustomToken(auth, await adminAuth.createCustomToken(uid)),
    close: () => Promise.all([auth.app, trialAuth.app].map(deleteApp)),
  };
}
