import { changeAccount, fetchAccount, fetchServerFacts } from '@/services/account/ProfileService';
import { useServerStore } from '@/stores/serverStore';
import type { ProductId, Receipt } from '@/types/account';
import type { Billing, Product } from '@/types/billing';
import { localBilling } from './localBilling';

export interface Shop {
  products: Product[];
  terms: string;
}

/** An app store's adapter is chosen here. */
function chooseBilling(): Billing | null {
  return useServerStore.getState().localBilling ? localBilling : null;
}

/** Null where this server accepts no store's receipts. */
export async function openShop(): Promise<Shop | null> {
  await fetchServerFacts();
  const billing = chooseBilling();
  return billing && { products: await billing.getProducts(), terms: billing.terms };
}

const verify = (receipt: Receipt) => changeAccount('POST', '/subscriptions/verify', receipt);

/** Resolves to false when the buyer cancels in the store. */
export async function buy(productId: ProductId): Promise<boolean> {
  const billing = chooseBilling();
  if (!billing) throw new Error('Purchases are unavailable on this server.');
  const receipt = await billing.purchase(productId);
  if (receipt) await verify(receipt);
  return receipt !== null;
}

export async function restorePurchases(): Promise<void> {
  for (const receipt of (await chooseBilling()?.restore()) ?? []) await verify(receipt);
  await fetchAccount();
}
