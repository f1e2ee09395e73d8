import { create } from 'zustand';
import type { Requirement } from '@/core/plans/access';

export interface Lock {
  /** The feature or layer that was tapped. */
  title: string;
  requires: Exclude<Requirement, 'none'>;
}

export const usePaywallStore = create<{ lock: Lock | null }>(() => ({ lock: null }));

export function showPaywall(lock: Lock): void {
  usePaywallStore.setState({ lock });
}

export function hidePaywall(): void {
  usePaywallStore.setState({ lock: null });
}
