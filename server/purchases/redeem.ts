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
  const replay = { credited: 0, balance: account.balance };
  const { rowCount } = await account.tx
    .insert(redeemedTransactions)
    .values({ transactionHash: keys.hashTransaction(purchase.storeTransactionId) })
    .onConflictDoNothing();
  if (!rowCount) return replay;

  const credits = packCredits[purchase.productId];
  // After a change of APP_SECRET the hash is new, and only the purchase's own row tells.
  const [stored] = await account.tx
    .insert(purchases)
    .values({ ...purchase, credits, accountId: account.id })
    .onConflictDoNothing()
    .returning({ id: purchases.id });
  if (!stored) return replay;

  await creditPurchase(account, stored.id, credits);
  return { credited: credits, balance: account.balance };
}
