import { requireSettings } from './release/settings';

// Gradle and Xcode run this before they build.
try {
  const { GOOGLE_IOS_CLIENT_ID } = requireSettings(process.env);
  if (process.argv.includes('--print-google-scheme')) {
    console.log(GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.'));
  }
} catch (error) {
  // Xcode shows the lines that start this way.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
