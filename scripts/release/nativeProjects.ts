import { execFileSync } from 'node:child_process';

function reactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });
}

/** The steps of a native build that need no SDK. Returns the libraries that are linked. */
export function checkNativeProjects(): string[] {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  if (!project.android || !project.ios) {
    throw new Error(
      '`react-native config` does not find both native projects.',
    );
  }
  reactNative('codegen', '--platform=all', '--outputPath=build/codegen');
  return Object.keys(dependencies);
}
