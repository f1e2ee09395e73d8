import type { ProductId, User } from '@/types/account';
import { hasActiveAddon, hasActivePlan } from './access';

export const PRODUCT_TITLES: Record<ProductId, string> = {
  premium: 'Premium',
  duo: 'Duo',
  frenchAddon: 'French maps add-on',
};

/** Whether the user has paid for this and it still runs. An inherited plan is not their own. */
export function ownsProduct(user: User | null, product: ProductId, nowMs: number): boolean {
  if (product === 'frenchAddon') return hasActiveAddon(user, nowMs);
  return user?.plan === product && user.duoOwnerId === null && hasActivePlan(user, nowMs);
}
