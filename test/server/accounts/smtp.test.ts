import { beforeAll, expect, it } from 'vitest';

import { createSmtpMailer } from '@/server/mail/smtp-mailer';
import { texts } from '@/server/texts';
import { startTestServer, type TestServer } from '@/test/support/server';
import { startSmtpServer } from '@/test/support/smtp';
import { languages } from '@shared/enums';

import { eventually } from './support';

let smtp;
let server: TestServer;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mailer: createSmtpMailer(smtp.url, 'Layluna <hello@example.com>') });
  return () => server.stop().then(smtp.stop);
});

it.each(languages)('delivers a working reset code in %s', async (uiLanguage) => {
  const { email } = await server.signUp({ uiLanguage });
  await server.api.post('/auth/reset-code', { email });
  await eventually(() => expect(smtp.inbox.at(-1)?.to.text).toBe(email));

  const mail = smtp.inbox.at(-1);
  const [code] = mail.text.match(/^\d{6}$/m);
  expect(mail.from.value).toEqual([{ name: 'Layluna', address: 'hello@example.com' }]);
  expect(mail.subject).toBe(texts[uiLanguage].mail.resetPassword.subject);
  expect(mail.text).toContain(texts[uiLanguage].mail.expiry.replace('{{minutes}}', '10'));
  expect(mail.html).toContain(code);
  expect(mail.html).toContain(uiLanguage === 'ar' ? 'dir="rtl"' : 'dir="ltr"');
  const reset = await server.api.post('/auth/reset-password', { email, code, password: 'a new lantern' });
  expect(reset.status).toBe(200);
});

it('tells a parent when the code for a new address cannot be mailed, and logs no address', async () => {
  const parent = await server.signUp();
  const email = 'bounce@example.com';
  const { status } = await parent.post('/account/email-code', { email, currentPassword: parent.password });
  expect(status).toBe(503);
  expect(server.logs.join()).toContain('EENVELOPE');
  expect(server.logs.join()).not.toContain(email);
});
