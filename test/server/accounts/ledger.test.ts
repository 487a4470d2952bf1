import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { createAccount } from '@/server/account/accounts';
import { creditFreeGrant, lockOwnAccount, refundStory, spendOnStory } from '@/server/credits/ledger';
import { openDatabase } from '@/server/db/database';
import { migrateDatabase } from '@/server/db/migrate';
import { deriveKeys } from '@/server/keys';
import { createLogger } from '@/server/logger';
import { redeemPurchase } from '@/server/purchases/redeem';
import { createTestDatabase } from '@/test/support/database';

const keys = deriveKeys('a secret');
let database, db;
beforeAll(async () => {
  const log = createLogger({ write() {} });
  database = await createTestDatabase();
  await migrateDatabase(database.url, log);
  db = openDatabase({ url: database.url, log, connections: 4, timeoutMs: 60_000 });
  return () => db.$client.end().then(database.drop);
});

const history = fc.array(
  fc.record({
    kind: fc.constantFrom('spend', 'spend', 'spend', 'refund', 'refund', 'buy', 'grant'),
    subject: fc.nat(7),
    rolledBack: fc.nat(5).map((roll) => roll === 0),
  }),
  { minLength: 8, maxLength: 30, size: 'max' },
);

async function newAccount() {
  const subjects = Array.from({ length: 8 }, () => randomUUID());
  const email = `${randomUUID()}@example.com`;
  const id = await db.transaction((tx) => createAccount(tx, keys, { email, passwordHash: '' }));
  const moves = {
    spend: spendOnStory,
    refund: refundStory,
    grant: creditFreeGrant,
    buy: (account, storeTransactionId) =>
      redeemPurchase(account, keys, { productId: 'pack_1', storeTransactionId }),
  };
  return {
    apply: ({ kind, subject, rolledBack }) =>
      db
        .transaction(async (tx) => {
          await moves[kind](await lockOwnAccount(tx, id), subjects[subject]);
          if (rolledBack) tx.rollback();
        })
        .catch((error) => expect(error.code ?? error.message).toMatch(/^(no_credits|Rollback)$/)),
    async read() {
      const [{ credit_balance: balance }] = await database.query('select * from accounts where id = $1', [
        id,
      ]);
      const rows = await database.query('select * from credit_ledger where account_id = $1', [id]);
      const storiesWith = (reason) => rows.filter((row) => row.reason === reason).map((row) => row.story_id);
      const sum = rows.reduce((total, { delta }) => total + delta, 0);
      return { balance, sum, spent: storiesWith('story_spend'), refunded: storiesWith('refund') };
    },
  };
}

it('keeps the balance that the rules give, after any history', () =>
  fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const account = await newAccount();
      const [spent, refunded, bought] = [new Set(), new Set(), new Set()];
      const expected = () => 3 + bought.size - spent.size + refunded.size;
      for (const step of steps) {
        await account.apply(step);
        if (step.rolledBack) continue;
        if (step.kind === 'spend' && expected() > 0) spent.add(step.subject);
        if (step.kind === 'refund' && spent.has(step.subject)) refunded.add(step.subject);
        if (step.kind === 'buy') bought.add(step.subject);
      }
      expect(await account.read()).toMatchObject({ balance: expected(), sum: expected() });
    }),
    { seed: 4, numRuns: 25 },
  ));

it('keeps the balance equal to the ledger’s sum when a whole history happens at once', () =>
  fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const account = await newAccount();
      await Promise.all(steps.map(account.apply));
      const { balance, sum, spent, refunded } = await account.read();
      expect(balance).toBe(sum);
      expect(balance).toBeGreaterThanOrEqual(0);
      expect(new Set(refunded).size).toBe(refunded.length);
      expect(spent).toEqual(expect.arrayContaining(refunded));
    }),
    { seed: 4, numRuns: 25 },
  ));
