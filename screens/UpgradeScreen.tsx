import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { PlanComparison } from '@/components/account/PlanComparison';
import { ProductPicker } from '@/components/account/ProductPicker';
import { RestoreButton } from '@/components/account/RestoreButton';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/StateView';
import { Strip } from '@/components/ui/Strip';
import { useShop } from '@/hooks/useShop';
import { closeScreen } from '@/services/navigation';
import { usePaywallStore } from '@/stores/paywallStore';
import type { StackParams } from '@/types/navigation';

export function UpgradeScreen() {
  const { params } = useRoute<RouteProp<StackParams, 'Upgrade'>>();
  const { shop, reload } = useShop();
  useEffect(() => () => usePaywallStore.setState({ upgradingFor: null }), []);
  return (
    <Page title="Upgrade" onBack={closeScreen}>
      {shop.status === 'loading' && <Skeleton />}
      {shop.status === 'failed' && (
        <Strip
          tone="warning"
          icon="cloud-off"
          message={`Prices could not be loaded. ${shop.message}`}
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      {shop.status === 'unavailable' && (
        <Strip
          tone="info"
          message="Purchases are unavailable on this server. A plan that you already have still works."
        />
      )}
      {shop.status === 'open' && (
        <ProductPicker shop={shop} wantsAddon={params?.product === 'frenchAddon'} />
      )}
      <PlanComparison />
      <RestoreButton />
    </Page>
  );
}
