import { onRequest } from 'firebase-functions/https';
import { defineInt, defineString } from 'firebase-functions/params';
import { LINK_REDIRECT } from '../../../contracts/social';
import { identifyByToken } from '../http/identifyByToken';
import { loadOnFirstRequest } from '../http/loadOnFirstRequest';

const url = defineString('SOCIAL_SERVER_URL', {
  default: '',
  description: 'The https address of a Mastodon-compatible server.',
});
const requestsPerMinute = defineInt('SOCIAL_REQUESTS_PER_MINUTE', {
  default: 60,
  description: 'What one account or network address may ask of one instance.',
});
const maxInstances = defineInt('SOCIAL_MAX_INSTANCES', {
  default: 3,
  description: 'Caps the bill, and the load on the social server.',
});

export const social = onRequest(
  { memory: '512MiB', maxInstances },
  loadOnFirstRequest(async () => {
    const { auth, firestore } = await import('../admin');
    const { createSocialApp } = await import('./app');
    return createSocialApp({
      url: url.value(),
      redirectUri: LINK_REDIRECT,
      firestore,
      identify: identifyByToken(auth),
      requestsPerMinute: requestsPerMinute.value(),
    });
  }),
);
