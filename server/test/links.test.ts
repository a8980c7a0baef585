import type { LinkKind } from '@meters/core';
import { describe, expect, it } from 'vitest';
import { Client, login, newEmail, note, PASSWORD, register } from './client';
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
    expect((await stranger.post('/auth/verify', { token: confirmation, password: PASSWORD })).status).toBe(204);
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

  it('shuts out a stranger who registered the address, once its owner confirms it', async () => {
    const theirs = await register(server);
    const { email } = theirs.user;
    expect((await stranger.post('/auth/verify', (await newestLinks(email))[0])).status).toBe(204);
    const mine = new Client(server);
    mine.signIn = (await spend(await askFor('sign-in', email))).json;
    await mine.push(note());

    expect(mine.signIn).toMatchObject({ passwordDropped: true });
    expect((await theirs.get('/sync/pull')).code).toBe('unauthorized');
    expect((await theirs.post('/auth/refresh', theirs.signIn)).code).toBe('unauthorized');
    await expect(login(server, email)).rejects.toThrow('wrong-credentials');
  });

  it('leaves no sign-in whose password was being checked while the address was confirmed', async () => {
    const { email } = (await register(server)).user;
    const [confirmation] = await newestLinks(email);
    const logins = Array.from({ length: 6 }, () => stranger.post('/auth/login', { email, password: PASSWORD }));
    await Promise.race(logins);
    await stranger.post('/auth/verify', confirmation);
    for (const { code, json } of await Promise.all(logins)) {
      expect(['wrong-credentials', 'unauthorized']).toContain(
        code ?? (await stranger.post('/auth/refresh', json)).code,
      );
    }
  });

  it("takes the account's own sign-in as proof, but not a wrong password or another account's sign-in", async () => {
    const [phone, other] = [await register(server), await register(server)];
    const [{ token }] = await newestLinks(phone.user.email);
    expect((await stranger.post('/auth/verify', { token, password: 'a slip' })).code).toBe('wrong-credentials');
    expect((await phone.post('/auth/verify', { token })).status).toBe(204);
    expect((await stranger.post('/auth/verify', { token })).status).toBe(204);
    expect((await login(server, phone.user.email)).user).toEqual(phone.user);

    expect((await phone.post('/auth/verify', (await newestLinks(other.user.email))[0])).status).toBe(204);
    expect((await other.get('/sync/pull')).code).toBe('unauthorized');
  });

  it('says whose a link is, and changes nothing by that', async () => {
    const phone = await register(server);
    const { user } = phone;
    const links = [(await newestLinks(user.email))[0], { kind: 'sign-in', token: await askFor('sign-in', user.email) }];
    const owners = () => Promise.all(links.map(async (link) => (await stranger.post('/auth/link-owner', link)).json));
    expect(await owners()).toEqual(Array(2).fill({ user, confirmed: false }));
    expect(await owners()).toEqual(Array(2).fill({ user, confirmed: false }));
    expect((await phone.get('/sync/pull')).status).toBe(200);
    expect((await login(server, user.email)).user).toEqual(user);
    passTime(73 * 60 * MINUTE);
    expect(await owners()).toMatchObject(Array(2).fill({ code: 'bad-link' }));
  });

  it('ends the other sign-in links when one is used, and leaves a reset link', async () => {
    const { email } = (await register(server)).user;
    const [older, resetLink] = [await askFor('sign-in', email), await askFor('reset', email)];
    expect((await spend(await askFor('sign-in', email))).status).toBe(200);
    expect([(await spend(older)).code, (await reset(resetLink)).status]).toEqual(['bad-link', 204]);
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
