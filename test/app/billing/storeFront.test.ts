import * as iap from 'react-native-iap';
import { FULL_VERSION_PRODUCT } from '../../../contracts/billing';
import { createBilling } from '../../../src/api/billing/Billing';
import { createStoreFront } from '../../../src/platform/storeFront';

// The library's calls end in native code. Its error codes and helpers are the real ones.
jest.mock('react-native-nitro-modules', () => ({}));
[
  'initConnection',
  'fetchProducts',
  'requestPurchase',
  'restorePurchases',
  'getAvailablePurchases',
  'finishTransaction',
  'purchaseUpdatedListener',
  'purchaseErrorListener',
].forEach(call => jest.spyOn(require('react-native-iap'), call));

const purchase = {
  id: '1',
  productId: FULL_VERSION_PRODUCT,
  purchaseToken: 'jws',
};
const receipt = { store: 'apple', token: 'jws' };
const listeners = { purchase: new Set(), error: new Set() };
const http = jest.fn();
let billing;

const subscribeTo = kind => listener => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};
const storeAnswers = (kind, event) =>
  iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() => listeners[kind].forEach(listener => listener(event)));
  });

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockImplementation(subscribeTo('purchase'));
  iap.purchaseErrorListener.mockImplementation(subscribeTo('error'));
  billing = createBilling(createStoreFront(), http);
});

test('the price is the store’s own text, and there is none without the product', async () => {
  iap.fetchProducts.mockResolvedValueOnce([{ displayPrice: '14,99 €' }]);
  expect(await billing.price()).toBe('14,99 €');
  iap.fetchProducts.mockResolvedValueOnce([]);
  await expect(billing.price()).rejects.toThrow('does not list');
});

test('buying takes its receipt from the listener, and leaves no listener behind', async () => {
  storeAnswers('purchase', purchase);
  expect(await billing.buy()).toEqual(receipt);
  expect(listeners.purchase.size + listeners.error.size).toBe(0);
});

test.each([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'deferred'],
  [iap.ErrorCode.AlreadyOwned, receipt],
])('%s is an outcome and not a failure', async (code, outcome) => {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  storeAnswers('error', { code });
  expect(await billing.buy()).toEqual(outcome);
});

test('a refusal, or a phone with no store, rejects', async () => {
  const refusal = { code: iap.ErrorCode.BillingUnavailable };
  storeAnswers('error', refusal);
  await expect(billing.buy()).rejects.toBe(refusal);
  iap.initConnection.mockResolvedValue(false);
  await expect(billing.buy()).rejects.toThrow('not available');
});

test('restoring finds our product and no other', async () => {
  const other = { ...purchase, productId: 'other', purchaseToken: 'other' };
  iap.getAvailablePurchases.mockResolvedValueOnce([other]);
  expect(await billing.restore()).toBe('not-found');
  iap.getAvailablePurchases.mockResolvedValueOnce([other, purchase]);
  expect(await billing.restore()).toEqual(receipt);
  iap.restorePurchases.mockRejectedValue({ code: iap.ErrorCode.UserCancelled });
  expect(await billing.restore()).toBe('cancelled');
});

test('a transaction is finished only once the server has it, and is never consumed', async () => {
  storeAnswers('purchase', purchase);
  await billing.buy();
  http.mockRejectedValueOnce(new Error('Down'));
  await expect(billing.status(receipt)).rejects.toThrow('Down');
  for (const verdict of ['pending', 'invalid']) {
    http.mockResolvedValueOnce({ verdict });
    await billing.status(receipt);
  }
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  http.mockResolvedValueOnce({ verdict: 'paid' });
  iap.finishTransaction.mockRejectedValue(new Error('Store gone'));
  expect(await billing.status(receipt)).toEqual({ verdict: 'paid' });
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase,
    isConsumable: false,
  });
});
