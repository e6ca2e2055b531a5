import { readFileSync } from 'node:fs';
import path from 'node:path';

const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench'];
const LOCAL_ADDRESS =
  /\/\/localhost\b|['"`]localhost\b|\b127\.0\.0\.1\b|\b10\.0\.2\.2\b/;

/** Throws if any of our files in a bundle is dev tooling or names a local address. */
export function checkShippedCode(sources: string[], root = '.'): void {
  for (const source of sources) {
    const file = path.relative(root, source);
    const folders = file.split(path.sep);
    // What has no extension is the bundler's own prelude.
    if (folders.includes('node_modules') || !path.extname(file)) {
      continue;
    }
    if (UNSHIPPED_FOLDERS.includes(folders[0])) {
      throw new Error(`${file} must not be in a release.`);
    }
    if (LOCAL_ADDRESS.test(readFileSync(source, 'utf8'))) {
      throw new Error(`${file} names a local address.`);
    }
  }
}
