import { spawn } from 'node:child_process';
import { ROOT, run } from './run.js';

const PORT = process.env.PORT || '3000';

const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', '--import', 'tsx', 'server/src/main.ts'],
  {
    cwd: ROOT,
    // The keyboard belongs to Expo's menu.
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
process.on('exit', () => server.kill());

run(`npx expo start --web --localhost ${process.argv.slice(2).join(' ')}`, {
  cwd: 'app',
  env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}` },
});
