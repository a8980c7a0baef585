import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts are plain JavaScript because they run before anything is installed.
export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Compilers and tests make many short-lived objects. With more room for those, less time goes to collecting them.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const spawnOptions = ({ cwd = '.', env = {} } = {}) => ({
  cwd: join(ROOT, cwd),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, NODE_OPTIONS, ...env },
  shell: true,
  stdio: 'inherit',
});

/** Runs a command line in the project, and exits if it fails. */
export function run(command, options) {
  const { status } = spawnSync(command, spawnOptions(options));
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs a command line in the project without blocking, and tells whether it succeeded. */
export async function succeeds(command) {
  const [status] = await once(spawn(command, spawnOptions()), 'close');
  return status === 0;
}

/** Runs `make` unless the stamp shows that it already ran on these same inputs. */
export function whenStale(stampFile, inputs, make) {
  const stamp = join(ROOT, stampFile);
  const digest = inputs.reduce((hash, input) => hash.update(input), createHash('sha256')).digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  make();
  writeFileSync(stamp, digest);
}
