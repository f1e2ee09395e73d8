import { useAccountStore } from '@/stores/accountStore';
import { useNow } from './useNow';

/** The user, with a time that moves on so that an open screen notices an expiry. */
export function useAccount() {
  const user = useAccountStore((account) => account.user);
  return { user, nowMs: useNow(30_000) };
}
