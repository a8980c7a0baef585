const { cpSync, existsSync, rmSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');
const { version } = require('pdfjs-dist/package.json');

// The legacy build also runs in browsers that are a few years old. The licence comes last and marks a whole copy.
const PARTS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
  'LICENSE',
];

/** Puts pdf.js among the web app's public files, from where it is loaded for the first PDF. */
exports.copyPdfReader = () => {
  const from = dirname(require.resolve('pdfjs-dist/package.json'));
  const to = join(__dirname, 'public', 'pdfjs', version);
  if (existsSync(join(to, 'LICENSE'))) return;
  rmSync(dirname(to), { recursive: true, force: true });
  for (const part of PARTS) cpSync(join(from, part), join(to, basename(part)), { recursive: true });
};
