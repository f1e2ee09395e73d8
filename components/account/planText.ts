import { hasActiveAddon, hasActivePlan } from '@/core/plans/access';
import { PRODUCT_TITLES } from '@/core/plans/products';
import type { User } from '@/types/account';
import { dateText } from '@/utils/display';

export const FRENCH_MAPS = 'IGN standard maps, 1:25,000 topographic maps and aeronautical charts';

export function planText(user: User | null, nowMs: number): { title: string; detail: string } {
  if (!user?.planExpiresAt || user.plan === 'free') {
    return { title: 'Free plan', detail: 'Maps, search, routes, markers and polygons' };
  }
  const [title, end] = [PRODUCT_TITLES[user.plan], dateText(user.planExpiresAt)];
  if (!hasActivePlan(user, nowMs)) {
    return { title: 'Free plan', detail: `${title} ended on ${end}. All that you saved is kept.` };
  }
  const sharer = user.duoOwnerEmail ? `, shared by ${user.duoOwnerEmail}` : '';
  return { title: `${title} plan`, detail: `Active until ${end}${sharer}` };
}

export function addonText(user: User | null, nowMs: number): string {
  if (!user?.frenchAddonExpiresAt) return 'Not subscribed';
  const end = dateText(user.frenchAddonExpiresAt);
  if (!hasActiveAddon(user, nowMs)) return `Ended on ${end}`;
  return hasActivePlan(user, nowMs)
    ? `Active until ${end}`
    : `Paid until ${end}, but it needs Premium or Duo`;
}
