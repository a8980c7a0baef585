import * as images from '../app/test/images';
import { readLink, readMail } from '../server/test/mail';
import { register, signIn, submitSignIn, syncNow, test } from './support/accounts';
import { checkLook, expect, fill, home, see, shown, startApp, tap } from './support/app';
import { serveApp } from './support/browser';
import { addPhotos, file, photosDone } from './support/photos';

test('acceptance 1: a new account starts empty', async ({ page, other, email }) => {
  await startApp(page);
  await tap(page, 'Sign in to sync');
  await checkLook(page, 'sign-in');
  await tap(page, 'Continue without an account');
  await tap(page, 'Sign in to sync');
  await submitSignIn(page, email);
  await see(page, 'The e-mail address or the password is wrong.');
  await tap(page, 'Create an account');
  await tap(page, /^Server: /);
  await submitSignIn(page, 'ann', 'Create account', 'short');
  await see(page, 'Enter a full e-mail address.');
  await checkLook(page, 'register');
  await submitSignIn(page, ` ${email.toUpperCase()} `, 'Create account');
  await see(page, `Signed in as ${email}`);
  await see(page, 'Create your first household');
  await expect(page.getByRole('button', { name: 'Add reading' })).toHaveCount(0);
  await signIn(other, email);
  await see(other, 'Create your first household');
});

test('links sign in and set a password, and only at the press of a button', async ({ page, other, email, server }) => {
  await register(page, email, home([{}]));
  await syncNow(page);
  await startApp(other, [], { path: '/sign-in' });
  await tap(other, 'E-mail me a one-time link');
  await fill(other, 'E-mail', email);
  await tap(other, 'Send the link');
  await see(other, 'This server sends no mail');
  await checkLook(other, 'no-mail');

  const { url } = await readLink(server.dataDir, email, 'sign-in');
  await other.goto(url);
  await see(other, `This link is for the server ${server.url}.`);
  await checkLook(other, 'link');
  await other.goto('/');
  await other.goto(url);
  await tap(other, 'Sign in');
  await see(other, `Sign in as ${email}?`);
  await checkLook(other, 'link-whose');
  await tap(other, 'Sign in');
  await see(other, /ask the person who runs it for a link/);
  await tap(other, 'OK');
  await other.request.post('/auth/reset', { data: { email } });
  await see(other, 'Electricity');
  expect(other.url()).not.toContain('token');

  await other.goto((await readLink(server.dataDir, email, 'reset')).url);
  await fill(other, 'New password', 'another horse');
  await tap(other, 'Set password');
  await see(other, 'Your sign-in has ended');

  await page.reload();
  await see(page, 'Your sign-in has ended');
  await submitSignIn(page, email, 'Sign in', 'another horse');
  await see(page, 'Electricity');
});

test('local data joins an account in use only when asked, and goes with no other', async ({ page, other, email }) => {
  await register(page, email, home([{}], { currency: 'EUR' }));
  await syncNow(page);
  await startApp(other, home([], { name: 'Cottage' }), { path: '/sign-in' });
  await submitSignIn(other, email);
  await see(other, /^Add it/);
  await checkLook(other, 'join');
  await tap(other, /^Add it/);
  await see(other, `Signed in as ${email}`);
  await syncNow(other);
  await syncNow(page);
  await tap(page, /switch household/);
  await see(page, 'Cottage');

  await tap(other, 'Settings');
  await see(other, 'EUR');
  await tap(other, 'Sign out');
  await checkLook(other, 'sign-out');
  await tap(other, 'Sign out');
  await see(other, 'You are signed out');
  await checkLook(other, 'signed-out');
  await register(other, `second-${email}`);
  await see(other, 'Create your first household');
  await expect(shown(other, 'You are signed out')).toHaveCount(0);
});

test('a support message waits offline, and a deleted account leaves the other device its data', async ({
  page,
  other,
  email,
  server,
}) => {
  await register(page, email, home([{}]));
  await syncNow(page);
  await signIn(other, email);
  await tap(page, 'Settings');
  await tap(page, 'Contact support');
  await page.context().setOffline(true);
  await fill(page, 'Message', 'My gas meter runs backwards');
  await addPhotos(page, 'Gallery', await file('screen.jpg', images.jpeg(390, 844)));
  await photosDone(page);
  await tap(page, 'Send message');
  await see(page, 'Waiting to be sent');
  await checkLook(page, 'support');
  await page.context().setOffline(false);
  await see(page, 'Saved on the server');
  await see(page, /does not mail support messages/);
  await expect.poll(async () => (await readMail(server.dataDir)).join()).toContain('My gas meter runs backwards');

  await tap(page, 'Back');
  await tap(page, 'Delete account');
  await see(page, `Delete ${email}?`);
  await tap(page, 'Delete account');
  await see(page, 'Create your first household');

  await other.reload();
  await see(other, 'Electricity');
  await tap(other, 'Settings');
  await tap(other, 'Erase from this device');
  await see(other, 'Erase this account’s data?');
  await tap(other, 'Erase from this device');
  await see(other, 'Create your first household');
  await expect(shown(other, 'Electricity')).toHaveCount(0);
});

test('Undo does not outlive its account, and signing in again brings the data back', async ({ page, email }) => {
  await register(page, email, [...home([{}]), ...home([], { name: 'Cottage' })]);
  await tap(page, /switch household/);
  await tap(page, 'Cottage', 'radio');
  await tap(page, 'Cottage, switch household');
  await tap(page, /Edit household/);
  await tap(page, 'Delete household');
  await tap(page, 'Delete');
  await see(page, 'Undo');
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await see(page, 'You are signed out');
  expect(await shown(page, 'Undo').count()).toBe(0);

  await tap(page, 'Sign in again');
  await submitSignIn(page, ` ${email.toUpperCase()} `);
  await see(page, 'Electricity');
});

test('confirming an address takes the password, unless the device is signed in', async ({
  page,
  other,
  email,
  server,
}) => {
  await register(page, email);
  const { url } = await readLink(server.dataDir, email, 'verify');
  await other.goto(url);
  await tap(other, 'Confirm');
  await fill(other, 'Password', 'a slip');
  await tap(other, 'Confirm');
  await see(other, 'The e-mail address or the password is wrong.');
  await checkLook(other, 'link-confirm');
  await tap(other, 'I don’t have the password');
  await see(other, /Someone else may have registered your address/);
  await tap(other, 'Cancel');

  await other.request.post('/auth/magic-link', { data: { email } });
  await other.goto((await readLink(server.dataDir, email, 'sign-in')).url);
  await tap(other, 'Sign in');
  await see(other, /removes its password and signs out its other devices/);
  await tap(other, 'Cancel');

  await page.goto(url);
  await tap(page, 'Confirm');
  await see(page, 'Address confirmed');
  await syncNow(page);
  await signIn(other, email);
});

test('Sign-in says what to do when the server takes no new account', async ({ page, email }) => {
  const closed = await serveApp({ REGISTRATION: 'owner@example.com' });
  try {
    await page.goto(`${closed.url}/sign-in`);
    await tap(page, 'Create an account');
    await submitSignIn(page, email, 'Create account');
    await see(page, /ask the person who runs the server to add your address/);
    await checkLook(page, 'registration-closed');
  } finally {
    await closed.stop();
  }
});
