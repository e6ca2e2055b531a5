import { z } from 'zod';
import { isList, isNote, type Content } from './content';

const queueEntrySchema = z.object({
  /** Zero when all that waits is symbols for which the account has no room. */
  edits: z.number(),
  /** The stamp of the cloud's copy, as last seen. */
  cloudStamp: z.number(),
  /** The symbols in that copy. Null unless it is a list. */
  cloudSymbols: z.array(z.string()).nullable(),
  /** Made while signed out and never yet sent, so no deletion in the account meant it. */
  fromGuest: z.boolean().optional(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const syncFactsSchema = z.object({
  /** Of the cloud's copy, as last seen. Zero if none was. */
  revision: z.number(),
  /** Present while the cloud lacks something that this device has. */
  queued: queueEntrySchema.optional(),
  /** A note's texts that lost a conflict, oldest first. */
  lostTexts: z.array(z.string()).optional(),
});

/** A list, a note or the settings, with its place in the queue. */
export type LocalDocument = z.infer<typeof syncFactsSchema> & {
  content: Content;
};

export function entryOver(cloud: Content | undefined): QueueEntry {
  return {
    edits: 0,
    cloudStamp: cloud?.updatedAt ?? 0,
    cloudSymbols: isList(cloud) ? Object.keys(cloud.watchItems) : null,
  };
}

export function afterEdit(
  before: LocalDocument | undefined,
  content: Content,
): LocalDocument & { queued: QueueEntry } {
  const entry = before?.queued ?? entryOver(before?.content);
  // A note saves as it is typed, which the user thinks of as one edit.
  const edits = isNote(content) ? 1 : entry.edits + 1;
  return { revision: 0, ...before, content, queued: { ...entry, edits } };
}
