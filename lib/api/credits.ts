import { creditsSchema, type PurchaseClaim, purchaseResultSchema } from '@shared/contracts/credits';

import { sendAuthorised } from './authorised';

export const getCredits = (cursor?: string, signal?: AbortSignal) =>
  sendAuthorised({ url: '/credits', params: { cursor }, signal }).then(creditsSchema.parse);

export const claimPurchase = (data: PurchaseClaim) =>
  sendAuthorised({ method: 'POST', url: '/purchases', data }).then(purchaseResultSchema.parse);
