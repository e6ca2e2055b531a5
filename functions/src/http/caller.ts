import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { Refusal } from './Refusal';

export type Caller = {
  /** The network address, which rate limits count against. */
  address: string;
  uid: string | null;
};

export type IdentifyCaller = (request: Request) => Caller | Promise<Caller>;

/** One IPv6 subscriber holds a whole /64, and could call from a new address each time. */
function subscriberOf(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.IPv6.parse(address);
  return parsed.isIPv4MappedAddress()
    ? parsed.toIPv4Address().toString()
    : parsed.toNormalizedString().split(':', 4).join(':');
}

/**
 * Google's front end appends the address it saw to X-Forwarded-For. Whatever
 * stands before that came from the client, and may be forged.
 */
export function identifyByAddress(request: Request): Caller {
  const appended = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  const address = appended ?? request.socket.remoteAddress ?? '';
  return { address: subscriberOf(address), uid: null };
}

export function requireUid({ uid }: Caller): string {
  if (uid === null) {
    throw new Refusal('signed-out', 'Sign in to do this.');
  }
  return uid;
}
