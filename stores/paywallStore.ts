import { create } from 'zustand';
import type { Requirement } from '@/core/plans/access';

export interface Lock {
  /** The feature or layer that was tapped. */
  title: string;
  requires: Exclude<Requirement, 'none'>;
  /** Opens the screen that the user was stopped on the way to. */
  proceed?: () => void;
}

interface PaywallState {
  lock: Lock | null;
  /** The lock that led to the Upgrade screen, while that is open. */
  upgradingFor: Lock | null;
}

export const usePaywallStore = create<PaywallState>(() => ({ lock: null, upgradingFor: null }));

export function showPaywall(lock: Lock): void {
  usePaywallStore.setState({ lock });
}

export function hidePaywall(): void {
  usePaywallStore.setState({ lock: null });
}
