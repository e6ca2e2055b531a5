import { z } from 'zod';
import type { LinkRecord } from './records';
import { ask } from './upstream';

const TIMEOUT_MS = 5000;

/** False when the server could not be told, so the token may still be listed there. */
export async function revokeToken(
  link: Pick<LinkRecord, 'url' | 'client' | 'token'> | undefined,
  signal = AbortSignal.timeout(TIMEOUT_MS),
): Promise<boolean> {
  if (!link?.token) {
    return true;
  }
  const { url, client, token } = link;
  return ask({ url, signal }, z.object({}), ({ oauth }) =>
    oauth.revoke({ ...client, token }),
  ).then(
    () => true,
    () => false,
  );
}
