import { randomUUID } from 'node:crypto';
import { APP_ID } from '../../contracts/billing';
import type { Order } from './Order';

export const APP_APPLE_ID = 1234567890;

const APP = { bundleId: APP_ID, environment: 'Production' };

export function transactionPayload({
  id,
  productId,
  placedAt,
}: Pick<Order, 'id' | 'productId' | 'placedAt'>): object {
  return {
    ...APP,
    transactionId: id,
    originalTransactionId: id,
    productId,
    type: 'Non-Consumable',
    inAppOwnershipType: 'PURCHASED',
    purchaseDate: placedAt,
    signedDate: Date.now(),
  };
}

export function notificationPayload(
  notificationType: string,
  signedTransactionInfo: string,
): object {
  return {
    notificationType,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate: Date.now(),
    data: { ...APP, appAppleId: APP_APPLE_ID, signedTransactionInfo },
  };
}
