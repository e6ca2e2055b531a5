import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

/** Two parts of one Firebase app, so Firestore knows who is signed in. */
export type FirebaseConnection = {
  auth: Auth;
  /** Loads Firestore on first use. A guest never needs it. */
  openFirestore: () => Promise<Firestore>;
};
