import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts are plain JavaScript because they run before anything is installed.
export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the project, and exits if it fails. */
export function run(command, { cwd = '.', env = {} } = {}) {
  const { status } = spawnSync(command, {
    cwd: join(ROOT, cwd),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs `make` unless the stamp shows that it already ran on these same inputs. */
export function whenStale(stampFile, inputs, make) {
  const stamp = join(ROOT, stampFile);
  const digest = inputs.reduce((hash, input) => hash.update(input), createHash('sha256')).digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  make();
  writeFileSync(stamp, digest);
}
