import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Returns the values of `dev.env`, overridden by the shell's. */
export function loadDevEnvironment(): Record<string, string> {
  const fileValues = parseEnv(fs.readFileSync(path.join(__dirname, '../dev.env'), 'utf8'));
  return { ...fileValues, ...process.env } as Record<string, string>;
}
