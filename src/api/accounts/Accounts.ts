import type { AuthCredential } from 'firebase/auth';

export type User = { uid: string; email: string };

export type ProviderName = 'google' | 'apple';

export type SignInProvider = {
  /** Shows the provider's own prompt. Null when the user backs out of it. */
  requestCredential: () => Promise<AuthCredential | null>;
  /** Ends the app's access at the provider. False when the user backs out. */
  revoke?: (idToken: string) => Promise<boolean>;
};

export type SignInProviders = Partial<Record<ProviderName, SignInProvider>>;

export type SignInProof =
  { email: string; code: string } | { provider: ProviderName };

/** Every rejection's message is written for the user. */
export type Accounts = {
  /** The providers that this phone supports. */
  providers: ProviderName[];
  /** Reports who is signed in once that is known, then every change. Returns how to stop. */
  watch: (listener: (user: User | null) => void) => () => void;
  /** Null while signed out. */
  getIdToken: () => Promise<string | null>;
  sendCode: (email: string) => Promise<void>;
  /** False when the user backs out. With `onlyAs`, any other account is refused. */
  signIn: (proof: SignInProof, onlyAs?: User) => Promise<boolean>;
  signOut: () => Promise<void>;
  /** Leaves signing out to the caller. False when the user backs out. */
  deleteAccount: () => Promise<boolean>;
};
