import type { ProductId, Receipt } from './account';

export interface Product {
  id: ProductId;
  /** For one year, worded by the store in the buyer's currency. */
  priceText: string;
}

/** A store. Its receipts grant nothing until the server has verified them. */
export interface Billing {
  /** Shown beside the prices: how payment and renewal work in this store. */
  terms: string;
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the buyer cancels, and rejects when the store refuses. */
  purchase(productId: ProductId): Promise<Receipt | null>;
  restore(): Promise<Receipt[]>;
}
