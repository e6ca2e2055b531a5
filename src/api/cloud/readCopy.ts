import { z } from 'zod';
import { watchItemSchema } from '../../../contracts/userData';
import { contentSchemaOf, type CloudCopy } from '../../domain/sync/content';

const envelopeSchema = z.looseObject({
  revision: z.number(),
  deviceId: z.string(),
  // The rules cannot check a map's entries, so a bad item is left out here.
  watchItems: z
    .record(z.string(), watchItemSchema.nullable().catch(null))
    .transform(items =>
      Object.fromEntries(Object.entries(items).filter(([, item]) => item)),
    )
    .optional(),
});

/** Undefined for a document that this version of the app cannot read. */
export function readCopy(key: string, data: unknown): CloudCopy | undefined {
  const envelope = envelopeSchema.safeParse(data).data;
  const content = contentSchemaOf(key).safeParse(envelope).data;
  return (
    envelope &&
    content && {
      key,
      content,
      revision: envelope.revision,
      deviceId: envelope.deviceId,
    }
  );
}
