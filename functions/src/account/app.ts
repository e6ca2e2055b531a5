import type { Express } from 'express';
import { deleteAccountEndpoint } from '../../../contracts/account';
import { requireUid } from '../http/caller';
import { AccountGone, identifyByToken } from '../http/identifyByToken';
import { Refusal } from '../http/Refusal';
import { route, serveRoutes } from '../http/serveRoutes';
import { deleteAccount, type DeletionTools } from './deleteAccount';
import { signInRoutes, type SignInTools } from './signInRoutes';

export function createAccountApp(tools: SignInTools & DeletionTools): Express {
  const identify = identifyByToken(tools.auth);
  const deletion = route(deleteAccountEndpoint, async (_input, caller) => {
    await deleteAccount(tools, requireUid(caller));
    return { deleted: true as const };
  });
  return serveRoutes([...signInRoutes(tools), deletion], async request => {
    try {
      return await identify(request);
    } catch (error) {
      // Tells a phone that missed the reply to its deletion that it went through.
      throw error instanceof AccountGone
        ? new Refusal('conflict', error.message)
        : error;
    }
  });
}
