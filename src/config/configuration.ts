import { z } from 'zod';

const required = z.string('is not set').min(1, 'is not set');
const publicHost = /^(?!.*\.(localhost|local)$)([a-z0-9-]+\.)+[a-z]{2,}$/i;
const publicAddress = z.url({
  protocol: /^https$/,
  hostname: publicHost,
  error: 'must be a public https address',
});

const configurationSchema = z.object({
  FUNCTIONS_URL: required
    .pipe(publicAddress)
    .transform(url => url.replace(/\/$/, '')),
  FIREBASE_API_KEY: required,
  FIREBASE_PROJECT_ID: required,
  FIREBASE_APP_ID: required,
  GOOGLE_WEB_CLIENT_ID: required,
  GOOGLE_IOS_CLIENT_ID: required,
  PRIVACY_POLICY_URL: z.preprocess(
    url => url || undefined,
    publicAddress.optional(),
  ),
  SENTRY_DSN: z.string().optional(),
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Gives the settings, or an error that names each one that is wrong. */
export function readConfiguration(
  settings: Record<string, string | undefined>,
): Configuration | Error {
  const result = configurationSchema.safeParse(settings);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} ${message}`,
  );
  return new Error(
    `${faults.join('; ')}. Copy .env.example to .env and fill it in.`,
  );
}
