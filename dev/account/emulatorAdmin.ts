import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

// The Admin SDK finds the emulators only through the environment.
Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});

const app = initializeApp({ projectId: PROJECT_ID }, 'emulators');

export const auth = getAuth(app);
export const firestore = getFirestore(app);
