import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Bundles the server into one file in `server/dist`. Only the package's dependencies, which are native, stay out. */
export async function bundleServer(name) {
  const outfile = fileURLToPath(new URL(`../server/dist/${name}`, import.meta.url));
  await build({
    entryPoints: [fileURLToPath(new URL('../server/src/main.ts', import.meta.url))],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    // The CommonJS packages in the bundle load Node's own modules with `require`.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    logLevel: 'warning',
  });
  return outfile;
}
