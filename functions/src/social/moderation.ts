import { z } from 'zod';
import type { Report } from '../../../contracts/social';
import { ask, type Connection } from './upstream';

const doneSchema = z.object({});
type Done = z.infer<typeof doneSchema>;

export function report(
  connection: Connection,
  { authorId, postId, category, comment }: Report,
): Promise<Done> {
  return ask(connection, doneSchema, ({ rest }) =>
    rest.v1.reports.create({
      accountId: authorId,
      statusIds: [postId],
      category,
      comment,
    }),
  );
}

export function setBlocked(
  connection: Connection,
  authorId: string,
  blocked: boolean,
): Promise<Done> {
  return ask(connection, doneSchema, ({ rest }) => {
    const account = rest.v1.accounts.$select(authorId);
    return blocked ? account.block() : account.unblock();
  });
}
