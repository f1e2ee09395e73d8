import { useEffect, useState } from 'react';
import { openShop, type Shop } from '@/services/billing/BillingService';
import { useConnectionStore } from '@/stores/connectionStore';
import { messageOf } from '@/utils/errors';

export type ShopState =
  | { status: 'loading' | 'unavailable' }
  | { status: 'failed'; message: string }
  | ({ status: 'open' } & Shop);

/** What is on sale. It is asked again when the connection changes. */
export function useShop(): { shop: ShopState; reload: () => void } {
  const [shop, setShop] = useState<ShopState>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const isOnline = useConnectionStore((connection) => connection.isOnline);

  useEffect(() => {
    let isCurrent = true;
    void openShop()
      .then<ShopState, ShopState>(
        (opened) => (opened ? { status: 'open', ...opened } : { status: 'unavailable' }),
        (error) => ({ status: 'failed', message: messageOf(error) }),
      )
      .then((state) => isCurrent && setShop(state));
    return () => {
      isCurrent = false;
    };
  }, [attempt, isOnline]);

  function reload() {
    setShop({ status: 'loading' });
    setAttempt(attempt + 1);
  }
  return { shop, reload };
}
