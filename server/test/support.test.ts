import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Client, formOf, picture, register } from './client';
import { MINUTE, passTime } from './clock';
import { DATABASES } from './databases';
import { useSmtp } from './smtp';
import { useServer } from './use-server';

const SUPPORT_EMAIL = 'help@example.com';
const message = (text: string) => ({ id: randomUUID(), text, appVersion: '1.0.0' });

describe.each(DATABASES)('support on %s', (kind) => {
  const smtp = useSmtp();
  const server = useServer(kind, () => ({ SMTP_URL: smtp.url, SUPPORT_EMAIL }));
  const unconfigured = useServer(kind);

  async function mailFrom({ user }: Client) {
    await server.services.background.finish();
    return smtp.mailTo(SUPPORT_EMAIL).filter(({ replyTo }) => replyTo!.text === user.email);
  }

  it('reports its address to anyone', async () => {
    expect((await new Client(server).get('/health')).json).toMatchObject({ status: 'ok', supportEmail: SUPPORT_EMAIL });
    expect((await new Client(unconfigured).get('/health')).json.supportEmail).toBeNull();
  });

  it('mails a message once, as plain text, with its screenshot', async () => {
    const phone = await register(server);
    const screenshot = await picture().jpeg().toBuffer();
    const form = formOf({ ...message('Gas in м³ is <b>wrong</b> \0\nBcc: other@example.com'), screenshot });
    expect([(await phone.post('/support', form)).status, (await phone.post('/support', form)).status]).toEqual([
      204, 204,
    ]);
    await server.services.background.finish();
    passTime(60 * MINUTE);
    await server.restart();

    const [mail, ...more] = await mailFrom(phone);
    expect(mail.text).toContain('App version: 1.0.0\n\nGas in м³ is <b>wrong</b> \0\nBcc: other@example.com');
    expect([mail.html, mail.attachments[0].content, more]).toEqual([false, screenshot, []]);
    expect(smtp.mailTo('other@example.com')).toEqual([]);
  });

  it('keeps a message that the mail server refuses, and sends it later', async () => {
    const phone = await register(server);
    smtp.refusing = true;
    expect((await phone.post('/support', formOf(message('Hello')))).status).toBe(204);
    expect(await mailFrom(phone)).toEqual([]);

    smtp.refusing = false;
    passTime(10 * MINUTE);
    await server.restart();
    expect(await mailFrom(phone)).toHaveLength(1);
  });

  it('writes a message to the mail folder when it has no address', async () => {
    await (await register(unconfigured)).post('/support', formOf(message('Is anyone there?')));
    await unconfigured.services.background.finish();
    expect((await unconfigured.readMail()).join()).toContain('Is anyone there?');
  });

  it('counts a line break as one character of the 5,000', async () => {
    const phone = await register(server);
    const send = async (text: string) => (await phone.post('/support', formOf(message(text)))).status;
    const longest = `${'a\n'.repeat(2499)}bc`;
    expect([await send(longest), await send(`${longest}d`), await send(' ')]).toEqual([204, 400, 400]);
  });
});
