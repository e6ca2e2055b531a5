import { spawnSync } from 'node:child_process';
import { PORTS } from '../addresses';
import { listen } from '../listen';

const PREREQUISITES = [
  {
    command: 'java',
    advice: 'Java 17 or later, which the Firestore emulator runs on',
  },
  {
    command: 'firebase',
    advice: 'the Firebase CLI (npm package firebase-tools)',
  },
];

/** Throws one clear line for a missing program or a busy port. */
export async function preflight(): Promise<void> {
  for (const { command, advice } of PREREQUISITES) {
    if (spawnSync(`command -v ${command}`, { shell: true }).status !== 0) {
      throw new Error(`"${command}" is not on PATH. Goldrung needs ${advice}.`);
    }
  }
  for (const [name, port] of Object.entries(PORTS)) {
    const probe = await listen(() => {}, port).catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use. Free it, or set DEV_PORT_OFFSET=10 to move all ports.`,
      );
    });
    await probe.close();
  }
}
