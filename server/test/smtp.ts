import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';

/** A real SMTP server on a free loopback port, for the tests of the enclosing `describe`. */
export function useSmtp(options: SMTPServerOptions = {}) {
  const received: { to: string; mail: ParsedMail }[] = [];
  const smtp = {
    url: '',
    refusing: false,
    mailTo: (address: string) => received.filter(({ to }) => to === address).map(({ mail }) => mail),
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(smtp.refusing ? new Error(`No mail for ${address}`) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, mail })));
        done();
      }, done);
    },
    ...options,
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    smtp.url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  });
  afterAll(() => new Promise<void>((closed) => server.close(closed)));
  return smtp;
}
