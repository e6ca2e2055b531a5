import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import {
  readConfiguration,
  type Configuration,
} from '../../src/config/configuration';

const EXAMPLE_FILE = path.resolve('.env.example');

function readEnvFile(file: string): NodeJS.Dict<string> {
  return existsSync(file) ? { ...parseEnv(readFileSync(file, 'utf8')) } : {};
}

/** The settings that Metro will build in. Throws if any is wrong. */
export function requireSettings(
  environment: NodeJS.Dict<string>,
): Configuration {
  const file = path.resolve(environment.ENV_FILE ?? '.env');
  // A value left as it was copied from the example is not set.
  const placeholders = file === EXAMPLE_FILE ? {} : readEnvFile(EXAMPLE_FILE);
  const filledIn = Object.entries({
    ...readEnvFile(file),
    ...environment,
  }).filter(([name, value]) => value !== placeholders[name]);
  const settings = readConfiguration(Object.fromEntries(filledIn));
  if (settings instanceof Error) {
    throw settings;
  }
  return settings;
}
