/** A Keychain in memory. `finger` is what the biometric prompt answers. */
export function createMemoryKeychain() {
  return {
    record: null,
    finger: 'passed',
    async read() {
      return this.record;
    },
    async write(record) {
      this.record = record;
    },
    async clear() {
      this.record = null;
    },
    biometry: async () => ({ name: 'Face ID', reads: 'face' }),
    enrolBiometrics: async () => {},
    async checkBiometrics() {
      return this.finger;
    },
  };
}
