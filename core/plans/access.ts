import type { User } from '@/types/account';

export const FEATURE_TITLES = {
  record: 'Track recording',
  follow: 'Follow mode',
  export: 'GPX export',
  share: 'Sharing',
  offline: 'Offline maps',
} as const;
export type Feature = keyof typeof FEATURE_TITLES;

export type Requirement = 'none' | 'paid' | 'frenchAddon';

/** A guest is null. */
type Holder = Pick<User, 'plan' | 'planExpiresAt' | 'frenchAddon' | 'frenchAddonExpiresAt'> | null;

const isAhead = (time: string | null, nowMs: number) => time !== null && Date.parse(time) > nowMs;

export function hasActivePlan(user: Holder, nowMs: number): boolean {
  return user !== null && user.plan !== 'free' && isAhead(user.planExpiresAt, nowMs);
}

/** Longer than most tours. */
const ENDING_NOTICE_MS = 14 * 24 * 3600_000;

export function isPlanEnding(user: Holder, nowMs: number): boolean {
  return hasActivePlan(user, nowMs) && !hasActivePlan(user, nowMs + ENDING_NOTICE_MS);
}

export function hasActiveAddon(user: Holder, nowMs: number): boolean {
  return user !== null && user.frenchAddon && isAhead(user.frenchAddonExpiresAt, nowMs);
}

const FEATURE_REQUIREMENTS: Record<Feature, Requirement> = {
  record: 'paid',
  follow: 'paid',
  export: 'paid',
  share: 'paid',
  offline: 'paid',
};

/** Asked when an action starts, so that a recording under way outlives the plan. */
export function canUse(user: Holder, feature: Feature, nowMs: number): boolean {
  return canViewLayer(user, FEATURE_REQUIREMENTS[feature], nowMs);
}

export function canViewLayer(user: Holder, requires: Requirement, nowMs: number): boolean {
  if (requires === 'none') return true;
  return hasActivePlan(user, nowMs) && (requires === 'paid' || hasActiveAddon(user, nowMs));
}
