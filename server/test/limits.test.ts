import { randomBytes, randomUUID } from 'node:crypto';
import { WIRE_LIMITS } from '@meters/core';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { RATE_LIMITS, SPARE_PASSWORD_TRIES } from '../src/middleware/rate-limit';
import { at, change, Client, formOf, newEmail, note, register } from './client';
import { MINUTE, passTime } from './clock';
import { DATABASES } from './databases';
import { useServer } from './use-server';

const longNotes = (count: number) => Array.from({ length: count }, () => change('note', { body: 'x'.repeat(10_000) }));

describe.each(DATABASES)('size limits on %s', (kind) => {
  const server = useServer(kind, { ACCOUNT_STORAGE_MB: '1' });

  it('takes 1,000 changes, and stores nothing of 1,001', async () => {
    const phone = await register(server);
    const changes = Array.from({ length: 1001 }, () => note());
    expect((await phone.post('/sync/push', { changes })).code).toBe('invalid-request');
    expect(await phone.pullAll()).toEqual([]);
    expect(await phone.push(...changes.slice(1))).toEqual([]);
  });

  it('refuses bodies that are too large or are not what they claim', async () => {
    const phone = await register(server);
    const row = await phone.addPhotoRow();
    const brokenForm = new Client(server, { 'Content-Type': 'multipart/form-data; boundary=x' });
    brokenForm.signIn = phone.signIn;
    const replies = [
      await phone.post('/sync/push', { changes: longNotes(900) }),
      await phone.post('/auth/login', { email: 'x'.repeat(100_000) }),
      await phone.upload(row, Buffer.alloc(WIRE_LIMITS.imageBytes + 1)),
      await phone.upload(row, Buffer.alloc(WIRE_LIMITS.imageBytes * 2)),
      await phone.post('/sync/push', '{"changes": ['),
      await phone.post('/sync/push', formOf({ changes: '[]' })),
      await phone.post('/attachments', row),
      await brokenForm.post('/attachments', '--x\r\nnonsense'),
      await phone.get('/sync/pull?since=yesterday'),
    ];
    expect(replies.map(({ code }) => code)).toEqual([
      ...Array(4).fill('too-large'),
      ...Array(5).fill('invalid-request'),
    ]);
  });

  it('refuses only what does not fit in a full account, and still lets it delete and shrink', async () => {
    const phone = await register(server);
    const changes = longNotes(120);
    const refused = await phone.push(...changes);
    expect(new Set(refused.map(({ code }) => code))).toEqual(new Set(['storage-full']));
    expect([refused[0].index, (await phone.pullAll()).length]).toEqual([103, 103]);

    await phone.push(...Array.from({ length: 100 }, () => note()));
    expect(
      await phone.push(
        ...changes.slice(0, 103).map((row) => ({ ...row, fields: {}, updatedAt: at(1), deletedAt: at(1) })),
      ),
    ).toEqual([]);
    expect(
      await phone.push(
        ...changes.slice(0, 3).map((row) => ({ ...row, fields: { body: '' }, updatedAt: at(2) })),
        changes[119],
      ),
    ).toEqual([]);
  });

  it('keeps room for readings when photos have filled an account', async () => {
    const phone = await register(server);
    const noise = await sharp(randomBytes(3 * 200 * 200), { raw: { width: 200, height: 200, channels: 3 } })
      .jpeg()
      .toBuffer();
    const codes = [];
    for (let count = 0; count < 30; count++) codes.push((await phone.upload(await phone.addPhotoRow(), noise)).code);
    expect(new Set(codes)).toEqual(new Set([undefined, 'storage-full']));
    expect(await phone.push(...longNotes(4))).toEqual([]);

    const message = { id: randomUUID(), text: 'My account is full', appVersion: '1' };
    expect((await phone.post('/support', formOf({ ...message, screenshot: noise }))).code).toBe('storage-full');
    expect((await phone.post('/support', formOf(message))).status).toBe(204);
  });
});

describe('a full disk', () => {
  const server = useServer('SQLite');

  it('fails a push whole, keeps reads working, and takes the push once there is room', async () => {
    const phone = await register(server);
    await phone.push(note());
    const limitPages = (pages: number) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.services.db);
    const changes = [note(), ...longNotes(5)];

    await limitPages(1);
    expect((await phone.post('/sync/push', { changes })).code).toBe('server-error');
    expect(await phone.pullAll()).toHaveLength(1);
    await limitPages(1e6);
    await phone.push(...changes);
    await server.restart();
    expect(await phone.pullAll()).toHaveLength(7);
  });
});

describe('rate limits', () => {
  const direct = useServer('SQLite', { RATE_LIMITS: undefined });
  const proxied = useServer('SQLite', { RATE_LIMITS: undefined, TRUSTED_PROXIES: '1' });
  const from = (addresses: string, server = proxied) => new Client(server, { 'X-Forwarded-For': addresses });

  async function triesAllowed(attempt: (count: number) => ReturnType<Client['post']>) {
    let count = 0;
    while (count < 200 && (await attempt(count)).code !== 'rate-limited') count++;
    return count;
  }

  it('limits wrong passwords for a while, and lets the owner in meanwhile', async () => {
    const { email } = (await register(proxied)).user;
    const guessFrom = (address: string) => from(address).post('/auth/login', { email, password: 'a guess' });
    expect(await triesAllowed(() => guessFrom('192.0.2.1'))).toBe(RATE_LIMITS.signIn.perAccount);
    expect(await triesAllowed(() => guessFrom('192.0.2.2'))).toBe(SPARE_PASSWORD_TRIES);
    expect(await triesAllowed((count) => guessFrom(`2001:db8::${count}:1`))).toBe(SPARE_PASSWORD_TRIES);
    const { status, headers } = await guessFrom('192.0.2.1');
    expect([status, Math.ceil(Number(headers.get('Retry-After')) / 60)]).toEqual([429, 15]);

    await guessFrom('192.0.2.3');
    for (let device = 0; device < 5; device++) await from('192.0.2.3').enter('/auth/login', email);
    passTime(16 * MINUTE);
    expect((await guessFrom('192.0.2.1')).code).toBe('wrong-credentials');
  });

  it('limits mail to one recipient, whatever kind is asked for', async () => {
    const email = newEmail();
    const ask = (count: number) =>
      from(`198.51.100.${count}`).post(count % 2 ? '/auth/reset' : '/auth/magic-link', { email });
    expect(await triesAllowed(ask)).toBe(RATE_LIMITS.mail.perAccount);
  });

  it('limits support messages', async () => {
    const phone = await register(proxied);
    const send = () => phone.post('/support', formOf({ id: randomUUID(), text: 'Hello', appVersion: '1' }));
    expect(await triesAllowed(send)).toBe(RATE_LIMITS.support.perAccount);
  });

  it('ignores a forwarded address when no proxy is set', async () => {
    const ask = (count: number) => from(`192.0.2.${count}`, direct).post('/auth/reset', { email: newEmail() });
    expect(await triesAllowed(ask)).toBe(RATE_LIMITS.mail.perAddress);
  });

  it('believes only the address that its proxy added', async () => {
    const spend = (count: number) => from(`192.0.2.${count}, 203.0.113.1`).post('/auth/verify', { token: 'x' });
    expect(await triesAllowed(spend)).toBe(RATE_LIMITS.signIn.perAddress);
    expect((await from('203.0.113.1, 203.0.113.2').post('/auth/verify', { token: 'x' })).code).toBe('bad-link');
  });

  it('lets a household behind one address set up and sync freely', async () => {
    const home = from('203.0.113.9');
    const email = newEmail();
    await home.enter('/auth/register', email);
    const replies = [];
    for (let device = 0; device < 5; device++) {
      replies.push(
        await home.post('/auth/login', { email, password: 'a slip' }),
        await home.post('/auth/magic-link', { email }),
      );
      await home.enter('/auth/login', email);
    }
    for (let sync = 0; sync < 130; sync++)
      replies.push(await home.post('/auth/refresh', home.signIn), await home.get('/sync/pull'));
    expect(replies.filter(({ status }) => status === 429)).toEqual([]);
  });
});
