import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

/** Keeps the app out of the app switcher's picture and of screenshots. */
export type ScreenPrivacy = { setSecure: (secure: boolean) => void };

// Only Android has the module. On iOS the lock's cover hides the screens.
export const screenPrivacy: ScreenPrivacy = {
  setSecure: secure => NativeScreenPrivacy?.setSecure(secure),
};
