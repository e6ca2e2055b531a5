import { TurboModuleRegistry } from 'react-native';

const items = new Map();
// The library's own JavaScript runs; only its native side is replaced.
const native = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }, username, password) => {
      items.set(service, { service, username, password, storage: 'keychain' });
      return { service, storage: 'keychain' };
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => items.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  getSupportedBiometryType: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(native);
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(native);
const { keychain } = require('../../../src/platform/keychain');

const lastOptions = () => native.setGenericPasswordForOptions.mock.lastCall[0];

beforeEach(() => items.clear());

it('keeps the record on this device, readable without a prompt', async () => {
  expect(await keychain.read()).toBeNull();
  await keychain.write('record');
  expect(await keychain.read()).toBe('record');
  expect(lastOptions()).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(lastOptions().accessControl).toBeUndefined();
});

it('passes no failure off as an empty or a written record', async () => {
  native.getGenericPasswordForOptions.mockRejectedValueOnce(new Error());
  await expect(keychain.read()).rejects.toThrow();
  native.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychain.write('record')).rejects.toThrow();
});

it('ties biometrics to the present faces and fingers', async () => {
  await keychain.enrolBiometrics();
  expect(lastOptions().accessControl).toBe('BiometryCurrentSet');
  expect(await keychain.checkBiometrics()).toBe('passed');

  native.getGenericPasswordForOptions.mockRejectedValueOnce({
    code: 'E_AUTH_CANCELED',
  });
  expect(await keychain.checkBiometrics()).toBe('failed');
  items.clear();
  expect(await keychain.checkBiometrics()).toBe('lapsed');
});

it('clears the record and the biometric item', async () => {
  await keychain.write('record');
  await keychain.enrolBiometrics();
  expect(items.size).toBe(2);
  await keychain.clear();
  expect(items.size).toBe(0);
});

it.each([
  ['FaceID', { name: 'Face ID', reads: 'face' }],
  ['Fingerprint', { name: 'fingerprint', reads: 'finger' }],
  [null, null],
])('names the biometry %s', async (type, biometry) => {
  native.getSupportedBiometryType.mockResolvedValue(type);
  expect(await keychain.biometry()).toEqual(biometry);
});
