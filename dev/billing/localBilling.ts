import express, { type Express } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { createBillingApp } from '../../functions/src/billing/app';
import { createAppStore } from '../../functions/src/billing/appStore';
import { createGooglePlay } from '../../functions/src/billing/googlePlay';
import { revokeVoidedPurchases } from '../../functions/src/billing/revokeVoidedPurchases';
import type { IdentifyCaller } from '../../functions/src/http/caller';
import { APP_APPLE_ID } from './applePayloads';
import { createAppleSigner } from './appleSigner';

type Parts = {
  firestore: Firestore;
  identify: IdentifyCaller;
  storesUrl: string;
};

/** The real checks, pointed at the stand-in store. A route takes the place of the schedule. */
export function createLocalBilling({
  firestore,
  identify,
  storesUrl,
}: Parts): Express {
  const stores = {
    apple: createAppStore({
      appAppleId: APP_APPLE_ID,
      rootCertificates: createAppleSigner().rootCertificate,
    }),
    google: createGooglePlay({ rootUrl: storesUrl }),
  };
  return express()
    .post('/poll-google-play', async (_request, response) => {
      await revokeVoidedPurchases(firestore, stores.google);
      response.end();
    })
    .use(
      createBillingApp({
        firestore,
        stores,
        identify,
        checksPerMinute: 1_000_000,
      }),
    );
}
