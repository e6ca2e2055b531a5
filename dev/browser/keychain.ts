import type { Keychain } from '../../src/platform/keychain';

const KEY = 'keychain';

export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async record => localStorage.setItem(KEY, record),
  clear: async () => localStorage.removeItem(KEY),
  biometry: async () => ({ name: 'fingerprint', reads: 'finger' }),
  enrolBiometrics: async () => {},
  checkBiometrics: async () =>
    // eslint-disable-next-line no-alert -- It stands in for the phone's own prompt.
    window.confirm('Does the fingerprint match?') ? 'passed' : 'failed',
};
