import { setTimeout as delay } from 'node:timers/promises';

import { purchaseClaimSchema, purchaseResultSchema } from '@shared/contracts/credits';

import { lockOwnAccount } from '../credits/ledger';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { route } from '../http/route';
import type { Keys } from '../keys';
import { redeemPurchase } from './redeem';
import type { PurchaseVerifier } from './verifier';

const VERIFY_TIMEOUT_MS = 15_000;

const verdictSchema = purchaseClaimSchema.pick({ productId: true }).nullable();

/** An error, silence or nonsense is not a refusal: the app keeps the purchase and tries again. */
async function askVerifier(verifier: PurchaseVerifier, storeTransactionId: string, accountId: string) {
  try {
    const silence = delay(VERIFY_TIMEOUT_MS, undefined, { ref: false });
    return verdictSchema.parse(
      await Promise.race([verifier.verify({ storeTransactionId, accountId }), silence]),
    );
  } catch (cause) {
    throw new ApiError('purchases_unavailable', 'The purchase could not be checked. Try again later.', {
      cause,
    });
  }
}

export const purchaseRoutes = (db: Database, keys: Keys, verifier?: PurchaseVerifier) => [
  route({
    method: 'post',
    path: '/purchases',
    summary: 'Credit a purchase once, by the pack that the verifier names',
    body: purchaseClaimSchema,
    returns: purchaseResultSchema,
    status: 201,
    errors: ['purchase_not_verified', 'purchases_unavailable'],
    rateLimit: 'purchase',
    async handle({ accountId, body: { storeTransactionId } }) {
      if (!verifier) throw new ApiError('purchases_unavailable', 'This server takes no purchases.');
      const verdict = await askVerifier(verifier, storeTransactionId, accountId);
      if (!verdict) throw new ApiError('purchase_not_verified', 'The store does not confirm this purchase.');
      return db.transaction(async (tx) =>
        redeemPurchase(await lockOwnAccount(tx, accountId), keys, { ...verdict, storeTransactionId }),
      );
    },
  }),
];
