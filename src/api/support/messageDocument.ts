import { z } from 'zod';

const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) =>
    Math.round(seconds * 1e3 + nanoseconds / 1e6),
  );

/** Support types its replies into the console by hand, so only the body has to be right. */
export const messageDocumentSchema = z.object({
  body: z.string().trim().min(1),
  // The rules make the app write `false`, so anything else is support's.
  fromSupport: z.boolean().catch(true),
  sentAt: timestampSchema.nullable().catch(null),
});
