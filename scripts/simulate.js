import { createRequire } from 'node:module';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './run.js';

// Vitest reaches every import through a getter, which takes most of a run's time. A bundle has none.
const outfile = join(ROOT, 'node_modules/.cache/simulation.cjs');
buildSync({
  entryPoints: [join(ROOT, 'app/test/simulation/simulate.ts')],
  alias: { '@': join(ROOT, 'app/src') },
  bundle: true,
  platform: 'node',
  outfile,
});
console.log(await createRequire(import.meta.url)(outfile).simulateAll());
