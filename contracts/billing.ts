import { z } from 'zod';
import type { Endpoint } from './endpoint';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.goldrung';

/** The one product, bought once. It has this id in both stores. */
export const FULL_VERSION_PRODUCT = 'app.goldrung.full';

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

const verdictSchema = z.enum([
  'paid',
  /** The store is still waiting for the money. */
  'pending',
  /** Refunded, cancelled, or no longer shared by the family. */
  'revoked',
  'other-account',
  /** Forged, or for another app or product. */
  'invalid',
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** Works signed out. For a caller who is signed in, it also binds the purchase to them. */
export const checkReceiptEndpoint = {
  service: 'billing',
  method: 'POST',
  path: '/receipts',
  input: receiptSchema,
  output: z.object({
    verdict: verdictSchema,
    /** Whom the verdict is for: the user may have changed since the request left. */
    userId: z.string().nullable(),
  }),
} satisfies Endpoint;
export type ReceiptCheck = z.infer<typeof checkReceiptEndpoint.output>;

/** Called by the App Store, with version 2 of its server notifications. */
export const appleNotificationEndpoint = {
  service: 'billing',
  method: 'POST',
  path: '/apple-notifications',
  input: z.object({ signedPayload: z.string().max(100_000) }),
  output: z.object({}),
} satisfies Endpoint;
