import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { hasActivePlan } from '@/core/plans/access';
import { ownsProduct, PRODUCT_TITLES } from '@/core/plans/products';
import { useAccount } from '@/hooks/useAccount';
import type { Shop } from '@/services/billing/BillingService';
import { closeScreen, openScreen } from '@/services/navigation';
import { useSessionStore } from '@/stores/accountStore';
import { notify } from '@/stores/feedbackStore';
import { useCatalogueStore } from '@/stores/layerStore';
import { usePaywallStore } from '@/stores/paywallStore';
import { space, text } from '@/style/theme';
import type { ProductId } from '@/types/account';
import { CheckoutDialog } from './CheckoutDialog';
import { FRENCH_MAPS } from './planText';
import { ProductOption } from './ProductOption';

const PLAN_DETAILS = {
  premium: 'Record, follow, share and go offline',
  duo: 'Premium for you and one partner',
};
const ADDON_DETAILS = {
  licensed: FRENCH_MAPS,
  samples: 'This server has no licence, so it shows sample tiles in place of the IGN maps',
  unavailable: 'This server has no licence for the French agency maps',
};

interface ProductPickerProps {
  shop: Shop;
  /** The user came for a French agency layer, which may take a plan and then the add-on. */
  wantsAddon: boolean;
}

export function ProductPicker({ shop: { products, terms }, wantsAddon }: ProductPickerProps) {
  const { user, nowMs } = useAccount();
  const hasSession = useSessionStore(({ session }) => session !== null);
  const addonStatus = useCatalogueStore((catalogue) => catalogue.frenchAddon);
  const isFocused = useIsFocused();
  const [tappedId, setTappedId] = useState<ProductId | null>(null);
  const [order, setOrder] = useState<{ id: ProductId; hadPlan: boolean } | null>(null);

  const hasPlan = hasActivePlan(user, nowMs);
  const isOwned = (id: ProductId) => ownsProduct(user, id, nowMs);
  const isOnSale = (id: ProductId) =>
    !isOwned(id) && (id !== 'frenchAddon' || (hasPlan && addonStatus !== 'unavailable'));
  const suggestions: (ProductId | null)[] = [
    tappedId,
    wantsAddon ? 'frenchAddon' : null,
    hasPlan ? null : user?.plan === 'duo' ? 'duo' : 'premium',
  ];
  const chosenId = suggestions.find((id) => id && isOnSale(id));

  // A guest who signs in may turn out to have a plan already.
  const isSettled = order !== null && (isOwned(order.id) || (hasPlan && !order.hadPlan));
  const carryOn = useEffectEvent(() => {
    notify(
      order && isOwned(order.id)
        ? `${PRODUCT_TITLES[order.id]} is active.`
        : 'You already have a plan.',
    );
    setOrder(null);
    setTappedId(null);
    if (wantsAddon && isOnSale('frenchAddon')) return;
    const { upgradingFor } = usePaywallStore.getState();
    closeScreen();
    upgradingFor?.proceed?.();
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect
    if (isSettled && isFocused) carryOn();
  }, [isSettled, isFocused]);

  function checkOut() {
    if (chosenId) setOrder({ id: chosenId, hadPlan: hasPlan });
    if (!hasSession) openScreen('SignIn');
  }

  const ordered = products.find(({ id }) => id === order?.id);
  return (
    <>
      {wantsAddon && !hasPlan && addonStatus !== 'unavailable' && (
        <Strip tone="info" message="The French maps need a plan first, then the add-on." />
      )}
      <View role="radiogroup" aria-label="Plans and add-on" style={styles.options}>
        {products.map(({ id, priceText }) => (
          <ProductOption
            key={id}
            title={PRODUCT_TITLES[id]}
            detail={
              id === 'frenchAddon'
                ? `${ADDON_DETAILS[addonStatus]}${hasPlan ? '' : '. Needs Premium or Duo'}`
                : PLAN_DETAILS[id]
            }
            priceText={priceText}
            isChosen={id === chosenId}
            isOwned={isOwned(id)}
            isDisabled={!isOnSale(id)}
            onChoose={() => {
              setTappedId(id);
              setOrder(null);
            }}
          />
        ))}
      </View>
      <Button label="Continue" isDisabled={!chosenId} onPress={checkOut} />
      <Text style={styles.terms}>
        {hasSession ? '' : 'You sign in next, so that the plan works on all your devices. '}
        {terms}
      </Text>
      {ordered && hasSession && isFocused && !isSettled && (
        <CheckoutDialog product={ordered} terms={terms} onCancel={() => setOrder(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.s },
  terms: { ...text.caption, textAlign: 'center' },
});
