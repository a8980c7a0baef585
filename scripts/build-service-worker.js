import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './run.js';

// The first group names the part. Metro names a script after the file that `import()` asks for.
const LARGE_PART = /\/(pdfjs(?=\/)|(?:heic-to|read-workbook)(?=-\w+\.js$))/;
const LANGUAGE = /\/(catalogue-[\w-]+)-\w+\.js$/;

const partOf = (path) => (LARGE_PART.exec(path) ?? LANGUAGE.exec(path))?.[1];

/** Writes the service worker for the web build in this folder. */
export function buildServiceWorker(folder) {
  const paths = readdirSync(folder, { recursive: true })
    .filter((file) => statSync(join(folder, file)).isFile())
    .map((file) => `/${file.split(sep).join('/')}`)
    .filter((path) => !/^\/(\.|licences\.txt|metadata\.json|service-worker\.js)|\.gz$/.test(path))
    .sort();
  const digest = (path) =>
    createHash('sha256')
      .update(readFileSync(join(folder, path)))
      .digest('hex');
  const core = paths
    .filter((path) => !partOf(path))
    // With no revision, a file that is named by its content comes from the browser's cache and is not fetched twice.
    .map((url) => ({ url, revision: url.startsWith('/_expo/static/') ? null : digest(url) }));
  const parts = [...new Set(paths.map(partOf).filter(Boolean))].map((name) => {
    const own = paths.filter((path) => partOf(path) === name);
    return { name, paths: own, isForInstalledApp: LARGE_PART.test(own[0]) };
  });
  buildSync({
    entryPoints: [join(ROOT, 'app/service-worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify({ core, parts }), 'process.env.NODE_ENV': '"production"' },
  });
}
