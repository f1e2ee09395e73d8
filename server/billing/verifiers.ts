import { addYears } from 'date-fns/addYears';
import type { AccountTables } from '@/server/accounts/accountTables';
import type { Settings } from '@/server/settings';
import { productIdSchema, type ProductId } from '@/types/account';

/** A subscription as its store describes it. Nothing here may come from the app's word alone. */
export interface Purchase {
  product: ProductId;
  /** The same for every renewal of one subscription. */
  externalId: string;
  status: AccountTables['subscriptions']['status'];
  /** Access lasts until then, whatever the status. */
  periodEnd: Date;
}

/** Resolves to null for a receipt that the store does not know. */
export type Verifier = (receipt: string, buyerId: string, now: Date) => Promise<Purchase | null>;

/** Grants a year of whatever is asked for. */
export const verifyLocalReceipt: Verifier = async (receipt, buyerId, now) => {
  const product = productIdSchema.safeParse(receipt).data;
  if (!product) return null;
  return {
    product,
    externalId: `${buyerId}:${product}`,
    status: 'active',
    periodEnd: addYears(now, 1),
  };
};

/** By provider. A store's verifier is added here. */
export function createVerifiers(settings: Settings): Map<string, Verifier> {
  return new Map(settings.localBilling ? [['local', verifyLocalReceipt]] : []);
}
