import type { PurchaseClaim } from '@shared/contracts/credits';
import type { ProductId } from '@shared/enums';

export interface Product {
  productId: ProductId;
  /** As the app store formats it, with its currency. */
  price: string;
}

/** The app store's side of a purchase. The server, never this, decides what is credited. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the parent cancels, and rejects when the payment fails. */
  purchase(productId: ProductId): Promise<PurchaseClaim | null>;
  /** Paid transactions that may not have been credited. It runs at launch, so it must show nothing. */
  restore(): Promise<PurchaseClaim[]>;
  /** Called once the server has recorded a transaction, for stores that want it consumed. */
  finish?(transaction: PurchaseClaim): Promise<void>;
}
