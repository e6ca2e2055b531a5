import { context } from 'esbuild';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import functionsManifest from '../../functions/package.json';
import { HOST, PORTS } from '../addresses';

async function writeJson(file: string, value: object): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

async function link(target: string, file: string): Promise<void> {
  await rm(file, { force: true });
  await symlink(path.resolve(target), file);
}

/**
 * Lays out a Firebase project in `folder` whose functions are the dev entry's,
 * rebuilt as they change. Returns how to stop watching.
 */
export async function stageEmulatorProject(
  folder: string,
): Promise<() => Promise<void>> {
  const on = (port: number): object => ({ host: HOST, port });
  await writeJson(`${folder}/firebase.json`, {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: on(PORTS.auth),
      firestore: {
        ...on(PORTS.firestore),
        websocketPort: PORTS.firestoreSocket,
      },
      functions: on(PORTS.functions),
      hub: on(PORTS.hub),
      logging: on(PORTS.logging),
      eventarc: on(PORTS.eventarc),
      tasks: on(PORTS.tasks),
      ui: { enabled: false },
      // The rules' tests keep to projects of their own.
      singleProjectMode: false,
    },
  });
  await writeJson(`${folder}/functions/package.json`, functionsManifest);
  // A fresh message of the day keeps the CLI from asking the internet for one.
  await writeJson(`${folder}/configstore/firebase-tools.json`, {
    motd: { fetched: Date.now() },
  });
  await link('firestore.rules', `${folder}/firestore.rules`);
  await link('node_modules', `${folder}/functions/node_modules`);

  const builder = await context({
    entryPoints: ['dev/functions.ts'],
    outfile: `${folder}/functions/index.js`,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await builder.rebuild();
  await builder.watch();
  return builder.dispose;
}
