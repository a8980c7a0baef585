import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readSettings } from '../src/config/settings';
import { startServer } from '../src/server';
import { Client, formOf, note, PASSWORD, picture, register } from './client';
import { DATABASES } from './databases';
import { readLink } from './mail';
import { useSmtp } from './smtp';
import { SOURCE, spawnCommand, spawnServer } from './spawn-server';
import { makeTempFolder, type Env } from './environment';
import { useServer } from './use-server';

async function spawnInNewFolder(env: Env = {}, entry?: string[]) {
  const folder = await makeTempFolder();
  const dataDir = join(folder, 'data');
  const server = await spawnServer({ DATA_DIR: dataDir, ...env }, entry);
  onTestFinished(() => server.stop('SIGKILL').then(() => rm(folder, { recursive: true })));
  return { ...server, dataDir };
}

describe('settings', () => {
  it('needs none, and counts an empty one as unset', () => {
    expect(readSettings({ PORT: '', SMTP_URL: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUSTED_PROXIES: 0,
      RATE_LIMITS: true,
    });
  });

  it('takes a public address with a final slash', () => {
    expect(readSettings({ PUBLIC_URL: 'https://Meters.example.com/' }).PUBLIC_URL).toBe('https://meters.example.com');
  });

  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'meters.example.com'],
    ['PUBLIC_URL', 'https://example.com/meters'],
    ['DATABASE_URL', 'mysql://meters:hunter2@db/meters'],
    ['SMTP_URL', 'meters:hunter2@mail.example.com'],
  ])('names a wrong %s without quoting it', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^Wrong setting ${name}: (?!.*hunter2)`));
  });
});

describe('the command', () => {
  const smtp = useSmtp();

  it('fails with the usage on a command that it lacks', async () => {
    expect(await spawnCommand(['restore'], {}).ended).toEqual({ code: 1, output: expect.stringContaining('Usage:') });
  });

  it('serves from its source too, as `npm start` has it', async () => {
    const { url } = await spawnInNewFolder({}, SOURCE);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  it('says when its port is taken', async () => {
    const { url, dataDir } = await spawnInNewFolder();
    const settings = readSettings({ PORT: new URL(url).port, DATA_DIR: `${dataDir}-2`, LOG_LEVEL: 'silent' });
    await expect(startServer(settings)).rejects.toThrow('Set another PORT');
  });

  it('keeps its folder private, and logs JSON that points to mail but holds no token or content', async () => {
    const server = await spawnInNewFolder({ LOG_LEVEL: 'debug' });
    const phone = await register(server);
    const { token } = await readLink(server.dataDir, phone.user.email, 'verify');
    await phone.addPhoto(await picture().jpeg().toBuffer(), note('A private title'));
    await phone.get(`/link/verify/${token}?token=${token}`);
    await phone.post('/sync/push', 'A private title');

    for (const name of ['.', ...(await readdir(server.dataDir, { recursive: true }))]) {
      expect([name, (await stat(join(server.dataDir, name))).mode & 0o077]).toEqual([name, 0]);
    }
    const { output } = await server.stop();
    const entries = output.split('\n').flatMap((line) => (line.startsWith('{') ? JSON.parse(line) : []));
    expect(entries).toContainEqual(expect.objectContaining({ route: '/sync/push', status: 200 }));
    expect(entries).toContainEqual(
      expect.objectContaining({ file: expect.stringContaining(join(server.dataDir, 'mail')) }),
    );
    const { accessToken, refreshToken, user } = phone.signIn!;
    for (const secret of [token, accessToken, refreshToken.split('.')[1], user.email, PASSWORD, 'A private']) {
      expect(output).not.toContain(secret);
    }
  });

  it("logs a mail server's refusal without the address that it quotes", async () => {
    smtp.refusing = true;
    const server = await spawnInNewFolder({ LOG_LEVEL: 'info', SMTP_URL: smtp.url });
    const phone = await register(server);
    await phone.post('/support', formOf({ id: randomUUID(), text: 'A private question', appVersion: '1' }));
    const { output } = await server.stop();
    expect(output).toMatch(/EENVELOPE.*Sending a link failed/);
    expect(output).not.toMatch(/@example\.com|A private/);
  });

  it('answers a request in progress before it stops', async () => {
    const server = await spawnInNewFolder();
    const { signIn } = await register(server);
    const headers = {
      Authorization: `Bearer ${signIn!.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
    await once(push, 'continue');
    const stopped = server.stop();
    await vi.waitFor(() => expect(new Client(server).get('/health')).rejects.toThrow(), 5000);

    const [response] = await once(push.end(JSON.stringify({ changes: [note()] })), 'response');
    expect([response.statusCode, (await stopped).code]).toEqual([200, 0]);
  });
});

describe.runIf(DATABASES.includes('PostgreSQL'))('PostgreSQL', () => {
  const server = useServer('PostgreSQL');

  it('gets a new epoch from new-epoch, and keeps its rows', async () => {
    const phone = await register(server);
    await phone.push(note());
    const before = await phone.pull();
    const { DATABASE_URL, DATA_DIR } = server.services.settings;
    expect((await spawnCommand(['new-epoch'], { DATABASE_URL, DATA_DIR }).ended).code).toBe(0);
    expect(await phone.pull()).toEqual({ ...before, epoch: expect.not.stringContaining(before.epoch) });
  });

  it('names a database that it cannot open', async () => {
    const { settings } = server.services;
    const missing = startServer({ ...settings, DATABASE_URL: `${settings.DATABASE_URL}_missing` });
    await expect(missing).rejects.toThrow(/^Can't open the database in DATABASE_URL: .* does not exist/);
  });

  it('may drop every connection without ending the server or a sign-in', async () => {
    const phone = await register(server);
    await Promise.all([1, 2, 3].map(() => phone.push(note())));
    const dropAll = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()`;
    await expect(dropAll.execute(server.services.db)).rejects.toThrow();
    expect([undefined, 'server-error']).toContain((await phone.post('/auth/refresh', phone.signIn)).code);
    await vi.waitFor(async () => expect(await phone.pullAll()).toHaveLength(3), 5000);
  });
});
