import { sign } from 'hono/jwt';
import { describe, expect, it } from 'vitest';
import { Client, login, newEmail, PASSWORD, register } from './client';
import { DAY, MINUTE, passTime } from './clock';
import { DATABASES } from './databases';
import { useServer } from './use-server';

describe.each(DATABASES)('signing in on %s', (kind) => {
  const server = useServer(kind);
  const stranger = new Client(server);
  const refresh = ({ signIn }: Client) => stranger.post('/auth/refresh', { refreshToken: signIn!.refreshToken });

  it('takes an address with capitals and spaces as the same account', async () => {
    const { user } = await register(server, 'Home@Example.com ');
    expect(user.email).toBe('home@example.com');
    expect((await login(server, ' HOME@example.com')).user).toEqual(user);
  });

  it('gives one answer for a wrong password and an unknown address', async () => {
    const { user } = await register(server);
    const wrong = await stranger.post('/auth/login', { email: user.email, password: 'not the password' });
    const unknown = await stranger.post('/auth/login', { email: newEmail(), password: PASSWORD });
    expect([wrong.status, wrong.code]).toEqual([401, 'wrong-credentials']);
    expect(unknown.json).toEqual(wrong.json);
  });

  it('makes one account when an address registers twice at once', async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const replies = await Promise.all([1, 2].map(() => stranger.post('/auth/register', credentials)));
    expect(replies.map(({ code }) => code).sort()).toEqual(['email-taken', undefined]);
  });

  it.each([
    ['email', { email: 'home', password: PASSWORD }],
    ['email', { email: 'a@example.com\r\nBcc: b@example.com', password: PASSWORD }],
    ['password', { email: newEmail(), password: 'short' }],
  ])('names a wrong %s', async (field, body) => {
    const { status, json } = await stranger.post('/auth/register', body);
    expect([status, json]).toEqual([400, { code: 'invalid-request', message: expect.stringMatching(`^${field}: `) }]);
  });

  it('ends an access token after 15 minutes, and refreshes it any number of times', async () => {
    const phone = await register(server);
    passTime(14 * MINUTE);
    expect((await phone.get('/sync/pull')).status).toBe(200);
    passTime(2 * MINUTE);
    expect((await phone.get('/sync/pull')).code).toBe('unauthorized');

    await refresh(phone);
    phone.signIn = (await refresh(phone)).json;
    expect((await phone.get('/sync/pull')).status).toBe(200);
  });

  it('keeps a sign-in for a year after its last use', async () => {
    const phone = await register(server);
    for (const [days, code] of [[300], [300], [366, 'unauthorized']] as const) {
      passTime(days * DAY);
      expect((await refresh(phone)).code).toBe(code);
    }
  });

  it('ends one sign-in at once on logout, and leaves the others', async () => {
    const phone = await register(server);
    const tablet = await login(server, phone.user.email);
    const logout = () => stranger.post('/auth/logout', { refreshToken: phone.signIn!.refreshToken });
    expect([(await logout()).status, (await logout()).status]).toEqual([204, 204]);
    expect([(await phone.get('/sync/pull')).code, (await refresh(phone)).code]).toEqual([
      'unauthorized',
      'unauthorized',
    ]);
    expect((await tablet.get('/sync/pull')).status).toBe(200);
  });

  it('keeps sign-ins over a restart', async () => {
    const phone = await register(server);
    await server.restart();
    expect((await phone.get('/sync/pull')).status).toBe(200);
  });

  it('takes no other token for an access token', async () => {
    const { signIn, user } = await register(server);
    const [header, claims] = signIn!.accessToken.split('.');
    const tokens = [
      `${header}.${claims}.`,
      await sign(JSON.parse(Buffer.from(claims, 'base64url').toString()), 'another secret'),
      signIn!.refreshToken,
      (await server.readLink(user.email, 'verify')).token,
    ];
    for (const token of tokens) {
      expect((await new Client(server, { Authorization: `Bearer ${token}` }).get('/sync/pull')).code).toBe(
        'unauthorized',
      );
    }
  });

  it.each(['nonsense', '.'])('does not call an account gone for the refresh token %s', async (refreshToken) => {
    expect((await stranger.post('/auth/refresh', { refreshToken })).code).toBe('unauthorized');
  });

  it('asks for a token on every route that the API description marks', async () => {
    const { paths } = (await stranger.get('/openapi.json')).json;
    const guarded = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods!).flatMap(([method, { security }]) => (security ? [[method.toUpperCase(), path]] : [])),
    );
    expect(guarded).toHaveLength(7);
    for (const [method, path] of guarded) expect((await stranger.call(method, path)).code).toBe('unauthorized');
  });
});
