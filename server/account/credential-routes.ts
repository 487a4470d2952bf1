import {
  accountSchema,
  emailChangeSchema,
  emailCodeSchema,
  passwordChangeSchema,
} from '@shared/contracts/account';
import { tokensSchema } from '@shared/contracts/auth';

import type { Auth } from '../auth/auth';
import {
  checkOwnPassword,
  lockIfPasswordUnchanged,
  storePassword,
  wrongPasswordError,
} from '../auth/credentials';
import { route } from '../http/route';
import { mailboxOf } from '../mail/mailbox';
import { changeEmail, emailTakenError, findAccountByEmail, toAccount } from './accounts';

export function credentialRoutes(auth: Auth) {
  const { db, keys, codes, limiter, passwords, sessions } = auth;
  return [
    route({
      method: 'post',
      path: '/account/password',
      summary: 'Change the password, and end every other sign-in',
      body: passwordChangeSchema,
      returns: tokensSchema,
      errors: ['wrong_password', 'rate_limited'],
      async handle({ accountId, sessionId, body }) {
        const account = await checkOwnPassword(auth, accountId, body.currentPassword);
        const passwordHash = await passwords.hash(body.password);
        return db.transaction(async (tx) => {
          if (!(await lockIfPasswordUnchanged(tx, account))) throw wrongPasswordError();
          await storePassword(tx, accountId, passwordHash);
          return sessions.endOthers(tx, { accountId, sessionId });
        });
      },
    }),

    route({
      method: 'post',
      path: '/account/email-code',
      summary: 'Mail a code to a new address',
      body: emailCodeSchema,
      errors: ['wrong_password', 'email_taken'],
      rateLimit: 'codeRequest',
      async handle({ accountId, body: { email, currentPassword } }) {
        const account = await checkOwnPassword(auth, accountId, currentPassword);
        if (await findAccountByEmail(db, email)) throw emailTakenError();
        await limiter.count('codeToMailbox', mailboxOf(email));
        await codes.send({ accountId, purpose: 'change_email', email }, account.uiLanguage);
      },
    }),

    route({
      method: 'post',
      path: '/account/email',
      summary: 'Change the address, with the code that was mailed to it',
      body: emailChangeSchema,
      returns: accountSchema,
      errors: ['invalid_code', 'email_taken'],
      rateLimit: 'codeTry',
      handle: ({ accountId, body: { email, code } }) =>
        codes.redeem({ accountId, purpose: 'change_email', email }, code, async (account) =>
          toAccount(await changeEmail(account, keys, email)),
        ),
    }),
  ];
}
