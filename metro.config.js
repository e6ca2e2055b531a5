const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const envFile = path.resolve(__dirname, process.env.ENV_FILE ?? '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

const builtInSettings = Object.entries(process.env).filter(([name]) =>
  /^(FUNCTIONS_URL|FIREBASE_(API_KEY|\w+_ID)|GOOGLE_\w+_CLIENT_ID|PRIVACY_POLICY_URL|SENTRY_DSN)$/.test(
    name,
  ),
);
const root = __dirname.replace(/\W/g, '\\$&');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so cached output is only good for the same ones.
  cacheVersion: JSON.stringify(builtInSettings.sort()),
  resolver: {
    blockList: [new RegExp(`^${root}.(build|\\.dev)\\b`)],
    // The app imports this and its resolvers require it, which would bundle both of its builds.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === 'react-hook-form'
          ? { ...context, isESMImport: true }
          : context,
        name,
        platform,
      ),
  },
});

module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
