import type { SMTPServerOptions } from 'smtp-server';
import { beforeEach, describe, expect, it } from 'vitest';
import { Client, register } from './client';
import { useSmtp } from './smtp';
import { startTestServer } from './start-server';

describe('a mail server that asks for a password', () => {
  let logins: { password?: string; secure: boolean }[];
  beforeEach(() => void (logins = []));
  const onAuth: SMTPServerOptions['onAuth'] = ({ username, password }, { secure }, done) => {
    logins.push({ password, secure });
    done(null, { user: username });
  };
  const plain = useSmtp({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth });
  const withTls = useSmtp({ disabledCommands: [], allowInsecureAuth: true, onAuth });

  async function mailsSent(smtp: typeof plain, query = '') {
    const server = await startTestServer({ SMTP_URL: smtp.url.replace('//', '//meters:p%40ss@') + query });
    expect((await new Client(server).get('/health')).json.mails).toEqual({ links: true, support: false });
    const { user } = await register(server).finally(server.stop);
    return smtp.mailTo(user.email).length;
  }

  it('gets neither password nor link if it offers no TLS', async () => {
    expect([await mailsSent(plain), logins]).toEqual([0, []]);
  });

  it('gets both over TLS', async () => {
    // The test server's certificate is self-signed.
    expect(await mailsSent(withTls, '?tls.rejectUnauthorized=false')).toBe(1);
    expect(logins).toEqual([{ password: 'p@ss', secure: true }]);
  });

  it('gets them in the clear where the operator asks for that', async () => {
    expect(await mailsSent(plain, '?requireTLS=false')).toBe(1);
  });
});
