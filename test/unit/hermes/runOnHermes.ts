import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform}-${process.arch}`];

// This VM is older than the one in React Native, which has Array's `at`.
const ARRAY_AT = `Object.defineProperty(Array.prototype, 'at', {
  value(index) { return this[index < 0 ? index + this.length : index]; },
});`;

export const hasHermes = binary !== undefined;

/** Bundles an entry, transforms it as the app's code is, and gives what it prints. */
export function runOnHermes(entry, resolveDir) {
  const { outputFiles } = buildSync({
    stdin: { contents: entry, resolveDir, loader: 'ts' },
    banner: { js: ARRAY_AT },
    bundle: true,
    write: false,
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });
  const { code } = transformSync(outputFiles[0].text, {
    filename: 'domain.js',
    configFile: false,
    compact: true,
    presets: [
      ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
    ],
  });
  const folder = mkdtempSync(path.join(tmpdir(), 'goldrung-hermes-'));
  try {
    const script = path.join(folder, 'domain.js');
    writeFileSync(script, code);
    return execFileSync(
      require.resolve(`hermes-engine-cli/${binary}`),
      ['-O', '-w', script],
      {
        encoding: 'utf8',
        maxBuffer: 64 * 1024 * 1024,
      },
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
