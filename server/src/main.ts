#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };
import { backup, beginEpoch, restore, timeInName } from './backup';
import { isNewDataFolder } from './config/data-folder';
import { OperatorError } from './config/operator-error';
import { readSettings, SETTINGS_HELP, type Settings } from './config/settings';
import { openStorage } from './storage';

const HELP = `Usage: household-meter-reading [command]

Commands:
  serve               Serve the app and its API (the default)
  backup [folder]     Copy the database and photos to a new folder (backups/<time>), also while serving
  restore <folder>    Replace the data with a backup; stop the server first
  new-epoch           After restoring PostgreSQL: have devices send what the backup lacks
  reset-link <e-mail> Print a link that sets a new password for an account, also while serving
  --help, --version

Settings, as environment variables:
${SETTINGS_HELP}`;

/** The same from `src/main.ts` and from its bundle, `dist/main.js`. */
const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

async function serve(settings: Settings): Promise<void> {
  const { startServer } = await import('./server');
  const webDir = settings.WEB_DIR ?? BUILT_WEB_APP;
  const WEB_DIR = existsSync(webDir) ? webDir : undefined;
  const isNew = isNewDataFolder(settings);
  const { url, services, close } = await startServer({ ...settings, WEB_DIR });
  if (!WEB_DIR) services.log.warn({ folder: webDir }, 'There is no web app in this folder, so only the API is served');

  // npm passes on a Ctrl+C that the terminal has sent here too, so signals come in pairs.
  const stopAsked = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  console.log(`Data folder: ${settings.DATA_DIR}`);
  if (isNew) console.log('This data folder is new. If you had one before, stop the server and set DATA_DIR to it.');
  console.log(`Household Meter Reading is running at ${url}`);
  await stopAsked;
  await close();
}

async function run(args: string[]): Promise<void> {
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (args.includes('--version')) return console.log(manifest.version);
  const [command = 'serve', argument, ...extra] = args;
  const usage = new OperatorError(`Can't run "${args.join(' ')}".\n\n${HELP}`);
  if (extra.length > 0 || argument?.startsWith('-')) throw usage;
  const settings = readSettings(process.env);

  if (command === 'serve' && !argument) {
    await serve(settings);
  } else if (command === 'backup') {
    const target = resolve(argument ?? `backups/${timeInName()}`);
    await backup(settings, target);
    console.log(`Backed up to ${target}`);
  } else if (command === 'restore' && argument) {
    const replaced = await restore(settings, resolve(argument));
    console.log(`Restored ${argument}. Devices will send what it lacks when they next sync.`);
    if (replaced) console.log(`The data that it replaced is in ${replaced}. Delete that once all is well.`);
  } else if (command === 'new-epoch' && !argument) {
    if (!settings.DATABASE_URL) throw new OperatorError('Set DATABASE_URL. With SQLite, "restore" does this itself.');
    const { db, close } = await openStorage(settings);
    await beginEpoch(db).finally(close);
    console.log('Devices will send what the database lacks when they next sync.');
  } else if (command === 'reset-link' && argument) {
    const { writeResetMail } = await import('./reset-link');
    console.log(await writeResetMail(settings, argument));
  } else {
    throw usage;
  }
}

await run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
