import { productIds, type ProductId } from '@shared/enums';

const DEV_TRANSACTION = /^dev\.(\w+)\.[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function devTransactionId(productId: ProductId, uuid: string): string {
  return `dev.${productId}.${uuid}`;
}

/** The pack that a dev transaction bought, or nothing for any other id. */
export function productOfDevTransaction(storeTransactionId: string): ProductId | undefined {
  const named = DEV_TRANSACTION.exec(storeTransactionId)?.[1];
  return productIds.find((productId) => productId === named);
}
