import type { Express } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import {
  appleNotificationEndpoint,
  checkReceiptEndpoint,
} from '../../../contracts/billing';
import type { IdentifyCaller } from '../http/caller';
import { createRateLimit } from '../http/rateLimit';
import { route, serveRoutes } from '../http/serveRoutes';
import type { AppStore } from './appStore';
import type { GooglePlay } from './googlePlay';
import { fileStatement } from './ledger';

type Parts = {
  firestore: Firestore;
  stores: { apple: AppStore; google: GooglePlay };
  identify: IdentifyCaller;
  checksPerMinute: number;
};

export function createBillingApp({
  firestore,
  stores,
  identify,
  checksPerMinute,
}: Parts): Express {
  const spendCheck = createRateLimit(checksPerMinute);
  return serveRoutes(
    [
      route(
        checkReceiptEndpoint,
        async ({ store, token }, { address, uid }) => {
          await spendCheck(address);
          const answer = await stores[store].readReceipt(token);
          const verdict =
            typeof answer === 'string'
              ? answer
              : await fileStatement(firestore, answer, uid);
          return { verdict, userId: uid };
        },
      ),
      route(appleNotificationEndpoint, async ({ signedPayload }) => {
        const statement = await stores.apple.readNotification(signedPayload);
        if (statement) {
          await fileStatement(firestore, statement);
        }
        return {};
      }),
    ],
    identify,
  );
}
