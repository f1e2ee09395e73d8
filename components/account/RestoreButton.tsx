import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { hasActiveAddon, hasActivePlan } from '@/core/plans/access';
import { currentSession } from '@/services/api/SessionService';
import { restorePurchases } from '@/services/billing/BillingService';
import { openScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/accountStore';
import { notify, notifyFailure } from '@/stores/feedbackStore';

export function RestoreButton() {
  const [isBusy, setIsBusy] = useState(false);

  async function restore() {
    if (!currentSession()) return openScreen('SignIn');
    setIsBusy(true);
    try {
      await restorePurchases();
      const { user } = useAccountStore.getState();
      const hasAny = hasActivePlan(user, Date.now()) || hasActiveAddon(user, Date.now());
      notify(hasAny ? 'Your purchases are restored.' : 'This account has no active purchase.');
    } catch (error) {
      notifyFailure('Purchases were not restored.', error);
    } finally {
      setIsBusy(false);
    }
  }

  return <Button label="Restore purchases" variant="plain" isBusy={isBusy} onPress={restore} />;
}
