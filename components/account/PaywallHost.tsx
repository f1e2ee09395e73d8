import { usePaywallStore } from '@/stores/paywallStore';
import { PaywallDrawer } from './PaywallDrawer';

export function PaywallHost() {
  const lock = usePaywallStore((paywall) => paywall.lock);
  return lock && <PaywallDrawer lock={lock} />;
}
