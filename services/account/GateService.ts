import { canUse, canViewLayer, FEATURE_TITLES } from '@/core/plans/access';
import type { Feature, Requirement } from '@/core/plans/access';
import { useAccountStore } from '@/stores/accountStore';
import { showPaywall } from '@/stores/paywallStore';

/** True if the user may go ahead. If not, the paywall opens and names the feature. */
export function requireFeature(feature: Feature, proceed?: () => void): boolean {
  if (canUse(useAccountStore.getState().user, feature, Date.now())) return true;
  showPaywall({ title: FEATURE_TITLES[feature], requires: 'paid', proceed });
  return false;
}

/** Opens a paid feature's screen: at once, or when the user has upgraded from the paywall. */
export function openPaidScreen(feature: Feature, open: () => void): void {
  if (requireFeature(feature, open)) open();
}

/** True if the user may see the layer. If not, the paywall or the add-on prompt opens. */
export function requireLayer({
  title,
  requires,
}: {
  title: string;
  requires: Requirement;
}): boolean {
  if (requires === 'none' || canViewLayer(useAccountStore.getState().user, requires, Date.now())) {
    return true;
  }
  showPaywall({ title, requires });
  return false;
}
