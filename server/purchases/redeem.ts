import { randomUUID } from 'node:crypto';

import { purchases, redeemedTransactions } from '@/drizzle/schema/credits';
import type { PurchaseClaim, PurchaseResult } from '@shared/contracts/credits';
import { packCredits } from '@shared/enums';

import { creditPurchase, type LockedAccount } from '../credits/ledger';
import type { Keys } from '../keys';

/** Credits a verified purchase, unless any account, even a deleted one, has had its transaction. */
export async function redeemPurchase(
  account: LockedAccount,
  keys: Keys,
  purchase: PurchaseClaim,
): Promise<PurchaseResult> {
  const { rowCount } = await account.tx
    .insert(redeemedTransactions)
    .values({ transactionHash: keys.hashTransaction(purchase.storeTransactionId) })
    .onConflictDoNothing();
  if (!rowCount) return { credited: 0, balance: account.balance };

  const id = randomUUID();
  const credits = packCredits[purchase.productId];
  await account.tx.insert(purchases).values({ ...purchase, id, credits, accountId: account.id });
  await creditPurchase(account, id, credits);
  return { credited: credits, balance: account.balance };
}
