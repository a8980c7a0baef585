import { randomUUID } from 'node:crypto';
import { FORMAT } from '@meters/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { picture } from '../../server/test/client';
import { startTestServer } from '../../server/test/start-server';
import { httpApi } from '../src/services/api/http-api';
import { createFakeServer } from './fake-server';

const SERVERS = {
  'the fake': async () => createFakeServer(),
  'the real server': async () => {
    const server = await startTestServer({ SUPPORT_EMAIL: 'support@example.com' });
    return { ...server, api: httpApi(server.url) };
  },
};

const at = (second) => new Date(Date.UTC(2025, 0, 1, 0, 0, second)).toISOString();
const note = (id, fields, second, rest = {}) => ({ table: 'note', id, fields, updatedAt: at(second), ...rest });
const failure = (call) =>
  call.then(
    () => 'no failure',
    ({ code }) => code,
  );

describe.each(Object.keys(SERVERS))('%s', (name) => {
  let server;
  let jpeg;
  beforeAll(async () => {
    server = await SERVERS[name]();
    jpeg = new File([await picture().jpeg().toBuffer()], 'photo.jpg', { type: 'image/jpeg' });
  });
  afterAll(() => server.stop?.());

  async function register() {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
    const signIn = await server.api.register(credentials);
    return { ...credentials, signIn, account: server.api.account(signIn) };
  }

  async function photoRow(account, ownerId) {
    const id = randomUUID();
    const fields = { ownerType: 'note', ownerId, width: 4, height: 3 };
    await account.push([{ table: 'attachment', id, fields, updatedAt: at(1) }]);
    return { id, ownerType: 'note', ownerId };
  }

  test('reports its format and support address', async () => {
    expect(await server.api.health()).toMatchObject({
      status: 'ok',
      format: FORMAT,
      supportEmail: 'support@example.com',
    });
  });

  test('signs in by password, and out again', async () => {
    const { email, password, signIn, account } = await register();
    expect(await failure(server.api.register({ email, password }))).toBe('email-taken');
    expect(await failure(server.api.login({ email, password: 'wrong horse' }))).toBe('wrong-credentials');
    const second = await server.api.login({ email, password });
    expect(second.user).toEqual(signIn.user);
    await server.api.logout(signIn.refreshToken);
    expect(await failure(account.pull())).toBe('unauthorized');
    expect((await server.api.account(second).pull()).rows).toEqual([]);
  });

  test('renews an access token that no longer works', async () => {
    const { signIn } = await register();
    expect((await server.api.account({ ...signIn, accessToken: 'expired' }).pull()).more).toBe(false);
  });

  test.each([true, false])('a sign-in link works once (address confirmed: %s)', async (confirmed) => {
    const { email, password, signIn } = await register();
    if (confirmed) await server.api.confirmAddress((await server.readLink(email, 'verify')).token, password);
    await server.api.mailSignInLink(email);
    await server.api.mailSignInLink('nobody@example.com');
    const { token } = await server.readLink(email, 'sign-in');
    expect(await server.api.linkOwner({ kind: 'sign-in', token })).toEqual({ user: signIn.user, confirmed });
    expect(await server.api.loginByLink(token)).toMatchObject({ user: signIn.user, passwordDropped: !confirmed });
    expect(await failure(server.api.loginByLink(token))).toBe('bad-link');
    expect(await failure(server.api.login({ email, password }))).toBe(confirmed ? 'no failure' : 'wrong-credentials');
  });

  test.each([true, false])('confirming an address keeps its sign-ins only if it comes from one (%s)', async (isOwn) => {
    const { email, account } = await register();
    const { token } = await server.readLink(email, 'verify');
    await (isOwn ? account.confirmOwnAddress(token) : server.api.confirmAddress(token));
    expect(await failure(account.pull())).toBe(isOwn ? 'no failure' : 'unauthorized');
  });

  test('a reset sets the password and ends every sign-in', async () => {
    const { email, account } = await register();
    await server.api.mailResetLink(email);
    const { token } = await server.readLink(email, 'reset');
    await server.api.resetPassword(token, 'another horse');
    expect(await failure(account.pull())).toBe('unauthorized');
    expect(await failure(server.api.resetPassword(token, 'a third horse'))).toBe('bad-link');
    expect((await server.api.login({ email, password: 'another horse' })).user.email).toBe(email);
  });

  test('merges by field, refuses only the bad change, and pulls what is new', async () => {
    const { account } = await register();
    const id = randomUUID();
    const changes = [
      note(id, { title: 'New' }, 3),
      note(id, { title: 7 }, 4),
      note(id, { title: 'Old', done: true }, 1),
    ];
    expect((await account.push(changes)).refused).toMatchObject([{ index: 1, code: 'invalid-change' }]);
    const first = await account.pull();
    expect(first.rows).toEqual([
      note(id, { title: 'New', done: true }, 3, { deletedAt: null, stamps: { done: at(1) } }),
    ]);

    await account.push(changes);
    expect((await account.pull(first.lastSyncAt)).rows).toEqual([]);
    await account.push([note(id, {}, 2, { deletedAt: at(2) })]);
    expect((await account.pull(first.lastSyncAt)).rows).toMatchObject([{ deletedAt: at(2) }]);
    expect(await failure(account.push(Array(1001).fill(changes[0])))).toBe('invalid-request');
  });

  test('stores a photo after its rows, for its own account only, ten to an owner', async () => {
    const { account } = await register();
    const photo = await photoRow(account, randomUUID());
    expect(await failure(account.uploadPhoto(photo, jpeg))).toBe('not-found');
    await account.push([note(photo.ownerId, { title: 'Bill' }, 1)]);
    expect(await failure(account.downloadPhoto(photo.id, 'full'))).toBe('not-found');
    expect(await failure(account.uploadPhoto(photo, new File(['text'], 'photo.jpg')))).toBe('bad-image');
    await account.uploadPhoto(photo, jpeg);
    await account.uploadPhoto(photo, jpeg);

    for (const size of ['full', 'thumb'])
      expect([...(await account.downloadPhoto(photo.id, size)).slice(0, 2)]).toEqual([0xff, 0xd8]);
    expect((await account.pull()).rows.find(({ id }) => id === photo.id).fields.storagePath).toBe(
      `attachments/${photo.id}`,
    );
    expect(await failure((await register()).account.downloadPhoto(photo.id, 'full'))).toBe('not-found');

    for (let count = 1; count < 10; count++) await account.uploadPhoto(await photoRow(account, photo.ownerId), jpeg);
    expect(await failure(account.uploadPhoto(await photoRow(account, photo.ownerId), jpeg))).toBe('too-many-photos');
  });

  test('takes a support message twice', async () => {
    const { account } = await register();
    const message = { id: randomUUID(), text: 'Hello', appVersion: '1.0.0' };
    expect(await failure(account.sendSupportMessage(message, jpeg))).toBe('no failure');
    expect(await failure(account.sendSupportMessage(message, null))).toBe('no failure');
  });

  test('tells other devices that the account is gone', async () => {
    const { email, password, account } = await register();
    const other = server.api.account(await server.api.login({ email, password }));
    await account.deleteAccount();
    expect(await failure(other.pull())).toBe('account-gone');
  });

  test('a pull waits for the next change, and a mark that was never given is refused', async () => {
    const { account } = await register();
    const { lastSyncAt, mark } = await account.pull();
    const waiting = account.pull(lastSyncAt, mark, new AbortController().signal);
    const pushed = await account.push([note(randomUUID(), { title: 'New' }, 1)], mark);
    expect(await waiting).toMatchObject({ rows: [{ fields: { title: 'New' } }], mark: pushed.mark });
    expect(await failure(account.pull(lastSyncAt, '1.other'))).toBe('rolled-back');
    expect(await failure(account.push([], '2.other'))).toBe('rolled-back');
  });

  test('a restore brings a new epoch and the old rows', async () => {
    const { account } = await register();
    await account.push([note(randomUUID(), { title: 'Kept' }, 1)]);
    const before = await account.pull();
    const backup = await server.backup();
    await account.push([note(randomUUID(), { title: 'Lost' }, 2)]);
    await server.restore(backup);
    const after = await account.pull();
    expect(after.rows).toEqual(before.rows);
    expect(after.epoch).not.toBe(before.epoch);
  });
});
