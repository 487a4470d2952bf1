import type { PurchaseClaim } from '@shared/contracts/credits';
import { packCredits, type ProductId } from '@shared/enums';

import { hasCode } from './api/api-error';
import { claimPurchase } from './api/credits';
import type { Billing } from './billing';
import { refreshBalance } from './offline/queries';

async function deliver(billing: Billing, paid: PurchaseClaim): Promise<number> {
  const { credited, balance } = await claimPurchase(paid);
  refreshBalance(() => balance);
  // If this fails the store offers the transaction again, and the server ignores the replay.
  await billing.finish?.(paid).catch(() => undefined);
  return credited;
}

type PurchaseOutcome =
  | { kind: 'credited'; credits: number }
  | { kind: 'cancelled' | 'declined' }
  /** Paid, but the server has not recorded it yet. `deliverPaidPurchases` will. */
  | { kind: 'delayed' };

export async function buyPack(billing: Billing, productId: ProductId): Promise<PurchaseOutcome> {
  const paid = await billing.purchase(productId).catch(() => 'declined' as const);
  if (paid === null || paid === 'declined') return { kind: paid ?? 'cancelled' };
  try {
    // A delivery at the same moment may have won, which makes this one a replay.
    return { kind: 'credited', credits: (await deliver(billing, paid)) || packCredits[productId] };
  } catch (error) {
    if (hasCode(error, 'purchase_not_verified')) throw error;
    return { kind: 'delayed' };
  }
}

/** Credits whatever was paid for and never delivered, and gives the number of credits added. */
export async function deliverPaidPurchases(billing: Billing): Promise<number> {
  let credited = 0;
  let refusal: unknown;
  for (const paid of await billing.restore()) {
    try {
      credited += await deliver(billing, paid);
    } catch (error) {
      // One transaction that cannot be verified must not hold up the others.
      if (!hasCode(error, 'purchase_not_verified', 'invalid_request')) throw error;
      refusal = error;
    }
  }
  if (refusal && credited === 0) throw refusal;
  return credited;
}
