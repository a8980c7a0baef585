import { expect, it } from 'vitest';
import { Client, newEmail } from './client';
import { DATABASES } from './databases';
import { linksIn } from './mail';
import { useSmtp } from './smtp';
import { useServer } from './use-server';

const smtp = useSmtp();
const server = useServer(DATABASES[0], () => ({ SMTP_URL: smtp.url }));

async function newestMail(email) {
  await server.services.background.finish();
  return smtp.mailTo(email).at(-1);
}

it('writes each mail in the language of the call that asked for it', async () => {
  const client = new Client(server, { 'Accept-Language': 'uk' });
  const [email, otherEmail] = [newEmail(), newEmail()];
  await Promise.all([client.enter('/auth/register', email), new Client(server).enter('/auth/register', otherEmail)]);
  expect((await newestMail(otherEmail)).subject).toBe('Confirm your e-mail address');
  const { subject, text } = await newestMail(email);
  expect(subject).toBe('Підтвердьте свою електронну адресу');
  expect(text).toMatch(/«Домашні лічильники».*діє 72 години/s);
  expect(linksIn(text).map(({ url }) => url.includes('?lang=uk#'))).toEqual([true, false]);

  await client.post('/auth/magic-link', { email });
  expect((await newestMail(email)).text).toMatch(/щоб увійти.*діє 1 годину/s);
  await client.post('/auth/reset', { email });
  expect((await newestMail(email)).subject).toBe('Установіть новий пароль');
});

it.each([
  ['cs, uk-UA;q=0.8', 'Підтвердьте свою електронну адресу'],
  ['cs', 'Confirm your e-mail address'],
  ['', 'Confirm your e-mail address'],
])('takes the first language that it has of "%s", or English', async (languages, subject) => {
  const { user } = await new Client(server, { 'Accept-Language': languages }).enter('/auth/register', newEmail());
  expect((await newestMail(user.email)).subject).toBe(subject);
});
