import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, whenStale } from './run.js';

const STAMP = 'node_modules/.installed';
const isClean = process.argv.includes('--clean');

if (isClean) rmSync(join(ROOT, STAMP), { force: true });
whenStale(STAMP, [readFileSync(join(ROOT, 'package-lock.json'))], () =>
  run(`npm ${isClean ? 'ci' : 'install --no-save'} --include=dev --prefer-offline`),
);
