import { describe, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../src/config/settings';
import { startServer } from '../src/server';
import { Client, login, newEmail, PASSWORD, register } from './client';
import { DATABASES } from './databases';
import { useServer } from './use-server';

describe('the REGISTRATION setting', () => {
  it.each([
    [{}, 'open'],
    [{ HOST: 'localhost' }, 'open'],
    [{ HOST: '::1' }, 'open'],
    [{ HOST: '0.0.0.0' }, 'first'],
    [{ HOST: '192.168.1.20' }, 'first'],
    [{ PUBLIC_URL: 'https://meters.example.com' }, 'first'],
    [{ TRUSTED_PROXIES: '1' }, 'first'],
    [{ HOST: '::', REGISTRATION: ' Open ' }, 'open'],
    [{ REGISTRATION: 'Ann@example.com; bob@example.com,' }, ['ann@example.com', 'bob@example.com']],
  ])('with %o is %o', (env, expected) => expect(readSettings(env).REGISTRATION).toEqual(expected));

  it.each(['closed', 'ann@example.com, bob'])('refuses %s', (REGISTRATION) => {
    expect(() => readSettings({ REGISTRATION })).toThrow('Wrong setting REGISTRATION: expected open, first');
  });
});

describe.each(DATABASES)('registering on %s', (kind) => {
  const forOne = useServer(kind, { REGISTRATION: 'first' });
  const forTwo = useServer(kind, { REGISTRATION: 'ann@example.com, bob@example.com' });
  const attempt = (server: { url: string }) =>
    new Client(server).post('/auth/register', { email: newEmail(), password: PASSWORD });

  it('takes one of many first registrations at once, and another only when that account is gone', async () => {
    const second = kind === 'PostgreSQL' ? await startServer(forOne.services.settings) : undefined;
    onTestFinished(() => second?.close());
    const servers = [forOne, second ?? forOne];
    const replies = await Promise.all([...servers, ...servers, ...servers].map(attempt));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403, 403, 403]);
    expect((await attempt(forOne)).code).toBe('registration-closed');
    expect(await forOne.readMail()).toHaveLength(1);

    const owner = await login(forOne, replies.find(({ code }) => !code)!.json.user.email);
    await owner.call('DELETE', '/account');
    expect((await attempt(forOne)).status).toBe(200);
  });

  it('takes only listed addresses, and keeps their accounts when the setting changes', async () => {
    await register(forTwo, 'Ann@example.com');
    await register(forTwo, 'bob@example.com');
    expect((await attempt(forTwo)).code).toBe('registration-closed');

    await forTwo.restart(async () => {
      const closed = await startServer({ ...forTwo.services.settings, REGISTRATION: 'first' });
      const [refused, bob] = [await attempt(closed), await login(closed, 'bob@example.com').finally(closed.close)];
      expect([refused.code, bob.user.email]).toEqual(['registration-closed', 'bob@example.com']);
    });
  });
});
