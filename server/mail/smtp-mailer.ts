import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const TIMEOUT_MS = 10_000;

/** Connects for each mail, so a mail server that is away stops nothing else. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
