import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Billing } from '@/lib/billing';
import { storedValue } from '@/lib/offline/storage';
import type { PurchaseClaim } from '@shared/contracts/credits';
import { type ProductId, productIds } from '@shared/enums';

import { devTransactionId } from '../dev-transactions';

export const prices: Record<ProductId, string> = {
  pack_1: '$0.99',
  pack_5: '$3.99',
  pack_10: '$6.99',
  pack_20: '$11.99',
};

type Outcome = 'pay' | 'cancel' | 'fail';

/** The purchase that the sandbox sheet is asking about. */
export const useCheckout = create<{ open?: { productId: ProductId; answer(outcome: Outcome): void } }>(
  () => ({}),
);

const unfinished = storedValue<PurchaseClaim[]>('device', 'sandbox-transactions');
const restore = async () => (await unfinished.read()) ?? [];

/** Like an app store, it keeps a paid transaction until the app says that it is finished. */
export const devBilling: Billing = {
  getProducts: async () => productIds.map((productId) => ({ productId, price: prices[productId] })),

  async purchase(productId) {
    const outcome = await new Promise<Outcome>((answer) =>
      useCheckout.setState({ open: { productId, answer } }),
    );
    useCheckout.setState({ open: undefined });
    if (outcome === 'cancel') return null;
    if (outcome === 'fail') throw new Error('The sandbox declined the payment.');
    const paid = { productId, storeTransactionId: devTransactionId(productId, randomUUID()) };
    await unfinished.write([...(await restore()), paid]);
    return paid;
  },

  restore,

  async finish({ storeTransactionId }) {
    await unfinished.write(
      (await restore()).filter((paid) => paid.storeTransactionId !== storeTransactionId),
    );
  },
};
