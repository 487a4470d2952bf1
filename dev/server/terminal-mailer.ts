import type { Mailer } from '@/server/mail/mailer';

export const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
  },
};
