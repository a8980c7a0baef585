import { mkdir, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { WRITE_CHECK_MS } from '../src/services/write-check';
import { Client, login, note, register } from './client';
import { passTime } from './clock';
import { DATABASES } from './databases';
import { linksIn } from './mail';
import { spawnCommand } from './spawn-server';
import { useServer } from './use-server';

describe.each(DATABASES)('a server with no mail, on %s', (kind) => {
  const server = useServer(kind);
  function resetLink(email: string) {
    const { DATA_DIR, DATABASE_URL } = server.services.settings;
    return spawnCommand(['reset-link', email], { DATA_DIR, DATABASE_URL, PORT: new URL(server.url).port }).ended;
  }

  it('says that it sends none', async () => {
    expect((await new Client(server).get('/health')).json.mails).toEqual({ links: false, support: false });
  });

  it('lets its operator print a reset link while it runs', async () => {
    const { user } = await register(server);
    const [link] = linksIn((await resetLink(user.email.toUpperCase())).output);
    expect(link).toMatchObject({ kind: 'reset', server: server.url });
    await new Client(server).post('/auth/reset/confirm', { ...link, password: 'a new password' });
    expect((await login(server, user.email, 'a new password')).user).toEqual(user);
    expect(await resetLink('nobody@example.com')).toEqual({
      code: 1,
      output: expect.stringContaining('has no account'),
    });
  });
});

describe.each(DATABASES)('the health check on %s', (kind) => {
  const server = useServer(kind);
  async function health(query = '') {
    passTime(WRITE_CHECK_MS);
    return (await new Client(server).get(`/health${query}`)).status;
  }

  it('fails while a file cannot be written', async () => {
    const inTheWay = join(server.dataDir, 'write-check');
    await mkdir(inTheWay);
    expect(await health()).toBe(500);
    await rmdir(inTheWay);
    expect(await health()).toBe(200);
  });

  it('fails while the database can only be read, and still lets the app in to pull', async () => {
    const phone = await register(server);
    expect(await health()).toBe(200);
    const { db, settings } = server.services;
    if (settings.DATABASE_URL) {
      const name = sql.id(new URL(settings.DATABASE_URL).pathname.slice(1));
      await sql`alter database ${name} set default_transaction_read_only = on`.execute(db);
      await server.restart();
    } else await sql`pragma query_only = on`.execute(db);

    expect((await phone.post('/sync/push', { changes: [note()] })).code).toBe('server-error');
    expect([await health(), await health('?check=reads'), (await phone.get('/sync/pull')).status]).toEqual([
      500, 200, 200,
    ]);
    if (!settings.DATABASE_URL) await sql`pragma query_only = off`.execute(db);
  });
});
