import { run } from './run.js';

// A release runs bytecode, so the export compiles it too. The compiler has no build for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
if (lacksCompiler) console.warn('The Hermes compiler does not run on this machine, so the bundles stay JavaScript.');

const options = [...(lacksCompiler ? ['--no-bytecode'] : []), ...process.argv.slice(2)].join(' ');
run(`npx expo export --platform ios --platform android --output-dir .expo/phone-bundles ${options}`, { cwd: 'app' });
