declare const process: { env: Record<string, string | undefined> };

/** Babel writes these values in when it bundles, so each must be named in full. */
export const environment = {
  FUNCTIONS_URL: process.env.FUNCTIONS_URL,
  FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
  FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
  GOOGLE_WEB_CLIENT_ID: process.env.GOOGLE_WEB_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID: process.env.GOOGLE_IOS_CLIENT_ID,
  PRIVACY_POLICY_URL: process.env.PRIVACY_POLICY_URL,
  SENTRY_DSN: process.env.SENTRY_DSN,
};
