import {
  confirmRequestSchema,
  emailRequestSchema,
  linkOwnerRequestSchema,
  linkOwnerSchema,
  linkRequestSchema,
  linkSignInSchema,
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
  signInSchema,
} from '@meters/core';
import { FORM_BYTES, limitBody } from '../middleware/limit-body';
import { createPasswordLimit, createRateLimit } from '../middleware/rate-limit';
import { accessTokenOf } from '../middleware/require-account';
import type { Services } from '../services';
import { DONE, jsonBody, jsonReply, REFUSALS, type App } from './describe';

const SIGNED_IN = { 200: jsonReply(signInSchema, 'Signed in'), ...REFUSALS };

export function addAuthRoutes(app: App, { auth, links, settings }: Services): void {
  const limitSignIns = createRateLimit(settings, 'signIn');
  const limitPasswords = createPasswordLimit(settings);
  // Counted apart, or refused registrations of an address would use up the links that its owner may ask for.
  const limitRegistrations = createRateLimit(settings, 'mail');
  const limitMail = createRateLimit(settings, 'mail');
  const post = { method: 'post' as const, tags: ['Accounts'], middleware: limitBody(FORM_BYTES) };

  app.openapi(
    {
      ...post,
      path: '/auth/register',
      summary: 'Create an account and mail a link that confirms its address',
      request: jsonBody(registerRequestSchema),
      responses: SIGNED_IN,
    },
    async (c) => {
      const credentials = c.req.valid('json');
      await limitRegistrations(c, credentials.email);
      return c.json(await auth.register(credentials), 200);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/login',
      summary: 'Sign in with a password',
      request: jsonBody(loginRequestSchema),
      responses: SIGNED_IN,
    },
    async (c) => {
      const credentials = c.req.valid('json');
      await limitSignIns(c);
      return c.json(await limitPasswords(c, credentials.email, () => auth.login(credentials)), 200);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/refresh',
      summary: 'Get a new access token',
      request: jsonBody(refreshRequestSchema),
      responses: SIGNED_IN,
    },
    async (c) => c.json(await auth.refresh(c.req.valid('json').refreshToken), 200),
  );

  app.openapi(
    {
      ...post,
      path: '/auth/logout',
      summary: 'End one sign-in',
      request: jsonBody(refreshRequestSchema),
      responses: DONE,
    },
    async (c) => {
      await auth.logout(c.req.valid('json').refreshToken);
      return c.body(null, 204);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/magic-link',
      summary: 'Mail a one-time sign-in link, if the account exists',
      request: jsonBody(emailRequestSchema),
      responses: DONE,
    },
    async (c) => {
      const { email } = c.req.valid('json');
      await limitMail(c, email);
      await links.mailSignInLink(email);
      return c.body(null, 204);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/magic-link/verify',
      summary: 'Sign in with a one-time link',
      request: jsonBody(linkRequestSchema),
      responses: { 200: jsonReply(linkSignInSchema, 'Signed in'), ...REFUSALS },
    },
    async (c) => {
      await limitSignIns(c);
      return c.json(await auth.loginByLink(c.req.valid('json').token), 200);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/link-owner',
      summary: 'Say whose a sign-in or confirmation link is, without spending it',
      request: jsonBody(linkOwnerRequestSchema),
      responses: { 200: jsonReply(linkOwnerSchema, 'The account'), ...REFUSALS },
    },
    async (c) => {
      await limitSignIns(c);
      return c.json(await links.ownerOf(c.req.valid('json')), 200);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/verify',
      summary:
        "Confirm an address. Without the account's access token or password, this ends its password and sign-ins",
      request: jsonBody(confirmRequestSchema),
      responses: DONE,
    },
    async (c) => {
      const { token, password } = c.req.valid('json');
      await limitSignIns(c);
      const owner = await links.ownerOf({ kind: 'verify', token });
      const { id, email } = owner.user;
      if (password) await limitPasswords(c, email, () => auth.checkPassword({ email, password }));
      const accessToken = accessTokenOf(c);
      const holdsAccount =
        Boolean(password) || (accessToken !== '' && (await auth.authenticate(accessToken)).sub === id);
      await links.confirmAddress(token, owner, holdsAccount);
      return c.body(null, 204);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/reset',
      summary: 'Mail a link that sets a new password, if the account exists',
      request: jsonBody(emailRequestSchema),
      responses: DONE,
    },
    async (c) => {
      const { email } = c.req.valid('json');
      await limitMail(c, email);
      await links.mailResetLink(email);
      return c.body(null, 204);
    },
  );

  app.openapi(
    {
      ...post,
      path: '/auth/reset/confirm',
      summary: 'Set a new password and end every sign-in',
      request: jsonBody(resetConfirmRequestSchema),
      responses: DONE,
    },
    async (c) => {
      const { token, password } = c.req.valid('json');
      await limitSignIns(c);
      await links.resetPassword(token, password);
      return c.body(null, 204);
    },
  );
}
