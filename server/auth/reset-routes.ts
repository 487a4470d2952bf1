import { setTimeout as delay } from 'node:timers/promises';

import { resetCodeSchema, resetPasswordSchema, tokensSchema } from '@shared/contracts/auth';

import { findAccountByEmail } from '../account/accounts';
import type { Background } from '../background';
import { publicRoute } from '../http/route';
import { mailboxOf } from '../mail/mailbox';
import type { Auth } from './auth';
import { storePassword } from './credentials';
import { invalidCodeError } from './mailed-codes';

/** Every refusal takes this long, which hides the few queries that only a known address needs. */
const REFUSAL_MS = 250;

const purpose = 'reset_password';

export const resetRoutes = ({ db, codes, limiter, passwords, sessions }: Auth, background: Background) => [
  publicRoute({
    method: 'post',
    path: '/auth/reset-code',
    summary: 'Mail a code for a new password, if the address has an account',
    body: resetCodeSchema,
    rateLimit: 'codeRequest',
    async handle({ body: { email } }) {
      await limiter.count('codeToMailbox', mailboxOf(email));
      // The answer does not wait, so its time cannot tell whether the address is known.
      background.run('mailing a reset code', async () => {
        const account = await findAccountByEmail(db, email);
        if (account) await codes.send({ accountId: account.id, purpose, email }, account.uiLanguage);
      });
    },
  }),

  publicRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with a mailed code, and end every other sign-in',
    body: resetPasswordSchema,
    returns: tokensSchema,
    errors: ['invalid_code'],
    rateLimit: 'codeTry',
    async handle({ body: { email, code, password } }) {
      await limiter.count('codeTryOnAddress', email);
      const passwordHash = await passwords.hash(password);
      const refusalTime = delay(REFUSAL_MS);
      try {
        const account = await findAccountByEmail(db, email);
        if (!account) throw invalidCodeError();
        return await codes.redeem({ accountId: account.id, purpose, email }, code, async ({ tx, id }) => {
          await storePassword(tx, id, passwordHash);
          await sessions.endAll(tx, id);
          return sessions.open(tx, id);
        });
      } catch (error) {
        await refusalTime;
        throw error;
      }
    },
  }),
];
