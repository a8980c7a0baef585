import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker.js';
import { ROOT, run, whenStale } from './run.js';
import { writeLicences } from './write-licences.js';

const sources = ['app/src', 'app/assets', 'app/public/icons', 'app/service-worker', 'core/src']
  .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true }))
  .filter((entry) => entry.isFile() && !/\.(test\.tsx?|tsbuildinfo)$/.test(entry.name))
  .map((entry) => join(entry.parentPath, entry.name))
  .concat(
    [
      'package-lock.json',
      'app/.env',
      'app/app.json',
      'app/index.ts',
      'app/metro.config.cjs',
      'app/public/index.html',
      'app/public/manifest.json',
      'scripts/build-service-worker.js',
      'scripts/write-licences.js',
    ].map((file) => join(ROOT, file)),
  )
  .filter(existsSync)
  .sort();
const settings = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

/** Otherwise the server would compress megabytes of script again for every device. */
function compressScripts(folder) {
  for (const file of readdirSync(folder)) {
    writeFileSync(join(folder, `${file}.gz`), gzipSync(readFileSync(join(folder, file))));
  }
}

whenStale('app/dist/.built', [settings, ...sources.flatMap((file) => [file, readFileSync(file)])], () => {
  run('npx expo export --platform web', { cwd: 'app' });
  writeLicences(join(ROOT, 'app/dist/licences.txt'));
  buildServiceWorker(join(ROOT, 'app/dist'));
  compressScripts(join(ROOT, 'app/dist/_expo/static/js/web'));
});
