import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback, which wants a password. */
export async function startSmtpServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, _session, done) {
      inbox.push(await simpleParser(stream));
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://layluna:p%40ss%20word@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
