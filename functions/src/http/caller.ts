import type { Request } from 'express';
import { Refusal } from './Refusal';

export type Caller = {
  /** The network address, which rate limits count against. */
  address: string;
  uid: string | null;
};

export type IdentifyCaller = (request: Request) => Caller | Promise<Caller>;

/**
 * Google's front end appends the address it saw to X-Forwarded-For. Whatever
 * stands before that came from the client, and may be forged.
 */
export function identifyByAddress(request: Request): Caller {
  const appended = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { address: appended ?? request.socket.remoteAddress ?? '', uid: null };
}

export function requireUid({ uid }: Caller): string {
  if (uid === null) {
    throw new Refusal('signed-out', 'Sign in to do this.');
  }
  return uid;
}
