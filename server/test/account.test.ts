import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { AccountFiles } from '../src/services/account-files';
import { Client, formOf, login, note, picture, register } from './client';
import { DATABASES } from './databases';
import { readFolder } from './disk';
import { useServer } from './use-server';

const receipt = await picture().jpeg().toBuffer();

describe.each(DATABASES)('deleting an account on %s', (kind) => {
  const server = useServer(kind);

  /** The tables and files that hold any of these words, in their names or their bytes. */
  async function tracesOf(...words: string[]) {
    const { db } = server.services;
    const places: [string, string][] = [];
    for (const { name } of await db.introspection.getTables()) {
      places.push([name, JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows)]);
    }
    for (const [path, bytes] of Object.entries(readFolder(server.dataDir))) places.push([path, path + bytes]);
    return places.filter(([, text]) => words.some((word) => text.includes(word))).map(([name]) => name);
  }

  it('leaves no row, file, mail or working token, and touches no other account', async () => {
    const [phone, neighbour] = [await register(server), await register(server)];
    const { id, email } = phone.user;
    const tablet = await login(server, email);
    const kept = await neighbour.addPhoto(receipt);
    await phone.addPhoto(receipt, note('A private title'));
    await phone.post(
      '/support',
      formOf({ id: randomUUID(), text: 'A private question', appVersion: '1', screenshot: receipt }),
    );
    await phone.post('/auth/magic-link', { email });
    await phone.post('/auth/reset', { email });
    await server.services.background.finish();
    const [signIn, reset, verify] = await Promise.all(
      (['sign-in', 'reset', 'verify'] as const).map((link) => server.readLink(email, link)),
    );
    expect(await tracesOf(id, email)).toEqual(
      expect.arrayContaining(['synced_row', 'support_message', 'verification']),
    );

    expect((await phone.call('DELETE', '/account')).status).toBe(204);
    expect(await tracesOf(id, email, 'A private')).toEqual([]);
    expect((await tablet.get('/sync/pull')).code).toBe('account-gone');
    expect((await tablet.post('/auth/refresh', tablet.signIn)).code).toBe('account-gone');
    expect((await neighbour.get(`/attachments/${kept.id}`)).bytes).toEqual(receipt);

    const again = await register(server, email);
    const stranger = new Client(server);
    expect(await again.pullAll()).toEqual([]);
    expect((await stranger.post('/auth/magic-link/verify', signIn)).code).toBe('bad-link');
    expect((await stranger.post('/auth/reset/confirm', { ...reset, password: 'a new password' })).code).toBe(
      'bad-link',
    );
    expect((await stranger.post('/auth/verify', verify)).code).toBe('bad-link');
  });

  it('leaves nothing of pushes and uploads that race with it', async () => {
    const phone = await register(server);
    const rows = await Promise.all(Array.from({ length: 12 }, () => phone.addPhotoRow()));
    const writes = rows.flatMap((row) => [phone.upload(row, receipt), phone.post('/sync/push', { changes: [note()] })]);
    await writes[0];
    await phone.call('DELETE', '/account');
    for (const { code } of await Promise.all(writes)) expect([undefined, 'account-gone']).toContain(code);
    expect(await tracesOf(phone.user.id)).toEqual([]);
  });

  it('finishes at the next start if erasing the files was cut short', async () => {
    const phone = await register(server);
    await phone.addPhoto(receipt);
    vi.spyOn(AccountFiles.prototype, 'removeAll').mockRejectedValueOnce(new Error('The disk is away'));
    await phone.call('DELETE', '/account');
    expect(await tracesOf(phone.user.id)).toContain('pending_erasure');

    await server.restart();
    await server.services.background.finish();
    expect(await tracesOf(phone.user.id)).toEqual([]);
  });
});
