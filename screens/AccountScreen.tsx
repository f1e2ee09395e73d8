import { useFocusEffect } from '@react-navigation/native';
import { AccessSection } from '@/components/account/AccessSection';
import { DuoSection } from '@/components/account/DuoSection';
import { GuestSection, IdentitySection } from '@/components/account/IdentitySection';
import { PlanSection } from '@/components/account/PlanSection';
import { PreferencesSection } from '@/components/account/PreferencesSection';
import { Page } from '@/components/ui/Page';
import { ownsProduct } from '@/core/plans/products';
import { useAccount } from '@/hooks/useAccount';
import { refreshAccount } from '@/services/account/ProfileService';

const refresh = () => void refreshAccount();

export function AccountScreen() {
  const { user, nowMs } = useAccount();
  useFocusEffect(refresh);
  return (
    <Page title="Account">
      {user ? <IdentitySection user={user} /> : <GuestSection />}
      <PlanSection user={user} nowMs={nowMs} />
      {user && ownsProduct(user, 'duo', nowMs) && <DuoSection partner={user.duoPartner} />}
      <PreferencesSection />
      {user && <AccessSection user={user} />}
    </Page>
  );
}
