import { relative } from 'node:path';
import { ROOT, run } from './run.js';

// An install from a git URL runs `prepare` and never `prepack`. So does `npm install` in a clone, which needs no
// build. Only in the first is npm working for another project than this one.
const { npm_lifecycle_event: event, npm_config_local_prefix: project = ROOT } = process.env;
const isInstallInClone = event === 'prepare' && relative(project, ROOT) === '';

if (!isInstallInClone) {
  run('node scripts/build-web.js');
  const { bundleServer } = await import('./bundle-server.js');
  await bundleServer('main.js');
}
