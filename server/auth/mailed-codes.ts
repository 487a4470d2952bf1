import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { mailedCodes } from '@/drizzle/schema/sign-in';
import type { Language } from '@shared/enums';
import { MAILED_CODE_DIGITS, MAILED_CODE_MINUTES } from '@shared/limits';

import { lockAccount, type LockedAccount } from '../credits/ledger';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Keys } from '../keys';
import { codeMail } from '../mail/code-mail';
import type { Mailer } from '../mail/mailer';

const MAX_TRIES = 5;
const MAIL_KINDS = { reset_password: 'resetPassword', change_email: 'changeEmail' } as const;

/** A code works only for the account, purpose and address that it was sent for. */
interface Errand {
  accountId: string;
  purpose: typeof mailedCodes.$inferSelect.purpose;
  email: string;
}

export function createMailedCodes(db: Database, keys: Keys, mailer: Mailer) {
  const hashOf = ({ accountId, purpose, email }: Errand, code: string) =>
    keys.hashMailedCode([accountId, purpose, email, code].join(' '));

  async function spendTry({ tx }: LockedAccount, errand: Errand, code: string): Promise<boolean> {
    const sent = and(eq(mailedCodes.accountId, errand.accountId), eq(mailedCodes.purpose, errand.purpose));
    const fresh = gt(mailedCodes.createdAt, sql`now() - make_interval(mins => ${MAILED_CODE_MINUTES})`);
    const [live] = await tx
      .update(mailedCodes)
      .set({ tries: sql`${mailedCodes.tries} + 1` })
      .where(and(sent, fresh, lt(mailedCodes.tries, MAX_TRIES)))
      .returning();
    if (live?.codeHash !== hashOf(errand, code)) return false;
    await tx.delete(mailedCodes).where(sent);
    return true;
  }

  return {
    /** The new code replaces any earlier one. */
    async send(errand: Errand, language: Language): Promise<void> {
      const { accountId, purpose, email } = errand;
      const code = String(randomInt(10 ** MAILED_CODE_DIGITS)).padStart(MAILED_CODE_DIGITS, '0');
      const unused = { codeHash: hashOf(errand, code), tries: 0, createdAt: sql`now()` };
      await db
        .insert(mailedCodes)
        .values({ accountId, purpose, ...unused })
        .onConflictDoUpdate({ target: [mailedCodes.accountId, mailedCodes.purpose], set: unused });
      await mailer.send(codeMail(MAIL_KINDS[purpose], email, language, code)).catch((cause: unknown) => {
        throw new ApiError('unavailable', 'The code could not be mailed. Try again later.', { cause });
      });
    },

    /** Uses the code up and does what it allows, in one transaction. */
    async redeem<Result extends object>(
      errand: Errand,
      code: string,
      act: (account: LockedAccount) => Promise<Result>,
    ): Promise<Result> {
      const result = await db.transaction(async (tx) => {
        const account = await lockAccount(tx, errand.accountId);
        return account && (await spendTry(account, errand, code)) && act(account);
      });
      // Thrown after the commit, so that the wrong try stays counted.
      if (!result) throw invalidCodeError();
      return result;
    },
  };
}

export const invalidCodeError = () =>
  new ApiError('invalid_code', 'The code is wrong or no longer valid.', { field: 'code' });
