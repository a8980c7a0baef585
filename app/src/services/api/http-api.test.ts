import { once } from 'node:events';
import { createServer } from 'node:http';
import { FORMAT } from '@meters/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { httpApi } from './http-api';

const TOKENS = { accessToken: 'old', refreshToken: 'refresh' };
const PAGE = {
  rows: [],
  lastSyncAt: '2025-01-01T00:00:00.000Z',
  more: false,
  epoch: 'a',
  mark: '0',
  serverTime: '2025-01-01T00:00:00.000Z',
  unreadCount: 0,
};

async function serve(handler, timeoutMs?) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return httpApi(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

const answer = (response, status, body, headers = {}) =>
  response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));

const withHealth =
  (handler, format = FORMAT) =>
  (request, response) =>
    request.url.startsWith('/health')
      ? answer(response, 200, { status: 'ok', format, supportEmail: null })
      : handler(request, response);

test('calls that are refused together share one refresh', async () => {
  let refreshes = 0;
  const api = await serve(
    withHealth(({ url, headers }, response) => {
      if (url === '/auth/refresh') {
        refreshes++;
        return answer(response, 200, { ...TOKENS, accessToken: 'new', user: { id: 'a', email: 'a@example.com' } });
      }
      if (headers.authorization === 'Bearer new') return answer(response, 200, PAGE);
      answer(response, 401, { code: 'unauthorized', message: 'Expired' });
    }),
  );
  const onRefresh = vi.fn();
  const account = api.account(TOKENS, onRefresh);
  expect(await Promise.all([account.pull(), account.pull(), account.pull()])).toEqual([PAGE, PAGE, PAGE]);
  expect(refreshes).toBe(1);
  expect(onRefresh.mock.calls).toMatchObject([[{ accessToken: 'new' }]]);
});

test.each([
  [200, 'bad-reply'],
  [401, 'bad-reply'],
  [413, 'too-large'],
  [502, 'server-error'],
])("a stranger's page with status %i is never taken for the server's answer", async (status, code) => {
  const account = (await serve((_, response) => answer(response, status, '<html>Welcome</html>'))).account(TOKENS);
  const message = { id: 'a', text: 'Hello', appVersion: '1' };
  for (const call of [
    () => account.push([]),
    () => account.pull(),
    () => account.downloadPhoto('a', 'full'),
    () => account.sendSupportMessage(message, null),
    () => account.deleteAccount(),
  ]) {
    await expect(call()).rejects.toMatchObject({ code });
  }
});

test('rows that the store could not read back are counted, and the others are kept', async () => {
  const id = '00000000-0000-0000-0000-000000000001';
  const row = { table: 'note', id, fields: { title: 'Good' }, updatedAt: PAGE.lastSyncAt, deletedAt: null, stamps: {} };
  const rows = [{ ...row, fields: { title: 7 } }, row, { ...row, table: 'garden' }];
  const api = await serve(withHealth((_, response) => answer(response, 200, { ...PAGE, rows })));
  expect(await api.account(TOKENS).pull()).toMatchObject({ rows: [row], unreadCount: 2 });
});

test('a refusal with an unknown code stays a refusal of that one item', async () => {
  const refusal = { code: 'new-reason', message: 'Not this one' };
  const api = await serve(
    withHealth(({ url }, response) =>
      url === '/sync/push'
        ? answer(response, 200, { refused: [{ index: 0, ...refusal }], mark: '0' })
        : answer(response, 415, refusal),
    ),
  );
  expect((await api.account(TOKENS).push([])).refused).toEqual([{ index: 0, ...refusal }]);
  await expect(api.account(TOKENS).uploadPhoto({}, null)).rejects.toMatchObject({ code: 'invalid-request' });
});

test.each([
  [FORMAT - 1, 'server-outdated'],
  [FORMAT + 1, 'app-outdated'],
])('sends nothing to a server of format %i', async (format, code) => {
  const handler = vi.fn();
  const account = (await serve(withHealth(handler, format))).account(TOKENS);
  await expect(account.push([])).rejects.toMatchObject({ code });
  await expect(account.pull()).rejects.toMatchObject({ code });
  expect(handler).not.toHaveBeenCalled();
});

test('passes on how long to wait', async () => {
  const limited = { code: 'rate-limited', message: 'Wait' };
  const api = await serve((_, response) => answer(response, 429, limited, { 'Retry-After': '40' }));
  await expect(api.health()).rejects.toMatchObject({ code: 'rate-limited', retryAfterMs: 40_000 });
});

test('gives up on a silent server, and on one that stops half-way', async () => {
  const silent = await serve(() => undefined, 50);
  await expect(silent.health()).rejects.toMatchObject({ code: 'unreachable' });
  const stalling = await serve((_, response) => response.writeHead(200).write('{'), 200);
  await expect(stalling.health()).rejects.toMatchObject({ code: 'unreachable' });
});

test('waits past the time limit while bytes keep coming', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { setTimeout: pause } = await import('node:timers/promises');
  const api = await serve(async (_, response) => {
    response.writeHead(200);
    for (let part = 0; part < 3; part++) {
      response.write(' ');
      await pause(500);
      vi.advanceTimersByTime(7_000);
    }
    response.end(JSON.stringify({ status: 'ok', supportEmail: null }));
  });
  expect((await api.health()).status).toBe('ok');
});
