import type { LinkKind } from '@meters/core';
import { describe, expect, it } from 'vitest';
import { Client, login, newEmail, note, register } from './client';
import { MINUTE, passTime } from './clock';
import { DATABASES } from './databases';
import { linksIn } from './mail';
import { useSmtp } from './smtp';
import { useServer } from './use-server';

const PUBLIC_URL = 'https://meters.example.com';

describe.each(DATABASES)('mailed links on %s', (kind) => {
  const smtp = useSmtp();
  const server = useServer(kind, () => ({ SMTP_URL: smtp.url, PUBLIC_URL, MAIL_FROM: 'meters@example.com' }));
  const stranger = new Client(server, { 'X-Forwarded-Host': 'elsewhere.example.org' });

  async function newestLinks(email: string) {
    await server.services.background.finish();
    return linksIn(smtp.mailTo(email).at(-1)!.text!);
  }

  async function askFor(link: Exclude<LinkKind, 'verify'>, email: string) {
    await server.services.background.finish();
    await stranger.post(link === 'reset' ? '/auth/reset' : '/auth/magic-link', { email });
    const [{ kind, token }] = await newestLinks(email);
    expect(kind).toBe(link);
    return token;
  }

  const spend = (token: string) => stranger.post('/auth/magic-link/verify', { token });
  const reset = (token: string, password = 'a new password') =>
    stranger.post('/auth/reset/confirm', { token, password });

  it('mails a new account a link for the web and one for the phone, at the public address', async () => {
    const { user } = await register(server);
    const [{ url, token }, phone] = await newestLinks(user.email);
    expect(url).toBe(`${PUBLIC_URL}/link/verify#token=${token}`);
    expect(phone.url).toBe(`householdmeters://link/verify#token=${token}&server=${PUBLIC_URL}`);
    expect(smtp.mailTo(user.email)[0].from!.value[0].address).toBe('meters@example.com');
  });

  it('signs in once with a link, which opening does not spend', async () => {
    const { user } = await register(server);
    const [{ token: confirmation }] = await newestLinks(user.email);
    expect((await stranger.post('/auth/verify', { token: confirmation })).status).toBe(204);
    const token = await askFor('sign-in', user.email);
    await stranger.get(`/auth/magic-link/verify?token=${token}`);

    const replies = await Promise.all([spend(token), spend(token)]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['bad-link', undefined]);
    expect(replies.find(({ code }) => !code)!.json).toMatchObject({ user, passwordDropped: false });
    expect((await login(server, user.email)).user).toEqual(user);
  });

  it("drops an unconfirmed account's password and sign-ins, keeps its rows, and lets it set a new one", async () => {
    const phone = await register(server);
    const { email } = phone.user;
    await phone.push(note());
    expect((await spend(await askFor('sign-in', email))).json.passwordDropped).toBe(true);
    expect((await phone.get('/sync/pull')).code).toBe('unauthorized');
    await expect(login(server, email)).rejects.toThrow('wrong-credentials');

    await reset(await askFor('reset', email));
    expect(await (await login(server, email, 'a new password')).pullAll()).toHaveLength(1);
  });

  it('ends every sign-in and every other link on a reset', async () => {
    const phone = await register(server);
    const { email } = phone.user;
    const [signInLink, olderReset] = [await askFor('sign-in', email), await askFor('reset', email)];
    const token = await askFor('reset', email);
    expect((await reset(token, 'short')).code).toBe('invalid-request');
    expect((await reset(token)).status).toBe(204);

    expect((await phone.get('/sync/pull')).code).toBe('unauthorized');
    for (const reply of [await reset(token), await reset(olderReset), await spend(signInLink)]) {
      expect([reply.status, reply.code]).toEqual([401, 'bad-link']);
    }
    await expect(login(server, email)).rejects.toThrow('wrong-credentials');
  });

  it('counts a reset as proof of the address, so a later link keeps the new password', async () => {
    const { user } = await register(server);
    await reset(await askFor('reset', user.email));
    expect((await spend(await askFor('sign-in', user.email))).json.passwordDropped).toBe(false);
  });

  it('refuses a link of another kind, and one that is an hour old', async () => {
    const { user } = await register(server);
    const [signInLink, resetLink] = [await askFor('sign-in', user.email), await askFor('reset', user.email)];
    const replies = [
      await spend(resetLink),
      await reset(signInLink),
      await stranger.post('/auth/verify', { token: resetLink }),
    ];
    passTime(61 * MINUTE);
    replies.push(await spend(signInLink), await reset(resetLink));
    expect(replies.map(({ code }) => code)).toEqual(Array(5).fill('bad-link'));
  });

  it.each(['/auth/magic-link', '/auth/reset'])(
    'answers %s alike for any address, even when mail fails',
    async (path) => {
      const [{ user }, nobody] = [await register(server), newEmail()];
      expect((await stranger.post(path, { email: nobody })).status).toBe(204);
      await server.services.background.finish();
      expect(smtp.mailTo(nobody)).toEqual([]);

      smtp.refusing = true;
      expect((await stranger.post(path, { email: user.email })).status).toBe(204);
      await server.services.background.finish();
      smtp.refusing = false;
    },
  );
});
