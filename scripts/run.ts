import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program with its output on ours, and throws if it fails. */
export async function run(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const [code] = await once(
    spawn(command, args, { stdio: 'inherit', ...options }),
    'exit',
  );
  if (code !== 0) {
    throw new Error(`Failed: ${command} ${args.join(' ')}`);
  }
}
