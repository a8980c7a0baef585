import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENV, type Env } from './environment';

export const SOURCE = [
  '--import',
  import.meta.resolve('tsx'),
  fileURLToPath(new URL('../src/main.ts', import.meta.url)),
];
const ENTRY = process.env.TEST_SERVER_BUNDLE ? [process.env.TEST_SERVER_BUNDLE] : SOURCE;

/** Runs the server's command as a process of its own. */
export function spawnCommand(args: string[], env: Env, entry = ENTRY) {
  const child = spawn(process.execPath, [...entry, ...args], { env: { ...TEST_ENV, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return { child, ended };
}

export async function spawnServer(env: Env, entry = ENTRY) {
  const { child, ended } = spawnCommand([], env, entry);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes(' is running at ')) resolve(line.split(' ').at(-1)!);
    });
    void ended.then(({ output }) => reject(new Error(`The server did not start: ${output}`)));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, pid: child.pid!, stop };
}
