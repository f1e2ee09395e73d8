import { useState } from 'react';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { ownsProduct, PRODUCT_TITLES } from '@/core/plans/products';
import { useAccount } from '@/hooks/useAccount';
import { refreshAccount } from '@/services/account/ProfileService';
import { buy } from '@/services/billing/BillingService';
import { text } from '@/style/theme';
import type { Product } from '@/types/billing';
import { messageOf } from '@/utils/errors';

interface CheckoutDialogProps {
  product: Product;
  terms: string;
  onCancel: () => void;
}

/** Its owner closes it once the account shows the product, however the news arrives. */
export function CheckoutDialog({ product, terms, onCancel }: CheckoutDialogProps) {
  const { user, nowMs } = useAccount();
  const [isBuying, setIsBuying] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const otherPlan = ({ premium: 'duo', duo: 'premium', frenchAddon: null } as const)[product.id];
  const partnerNote = user?.duoPartner ? ` ${user.duoPartner.email} will lose it too.` : '';

  async function pay() {
    setIsBuying(true);
    setFailure(null);
    try {
      if (!(await buy(product.id))) onCancel();
    } catch (error) {
      setFailure(`The purchase was not confirmed. ${messageOf(error)}`);
      // It may be only the reply that was lost.
      void refreshAccount();
    } finally {
      setIsBuying(false);
    }
  }

  return (
    <DialogFrame
      title="Checkout"
      onDismiss={isBuying ? undefined : onCancel}
      buttons={
        <>
          <Button
            label="Cancel"
            variant="secondary"
            style={grow}
            isDisabled={isBuying}
            onPress={onCancel}
          />
          <Button label="Confirm purchase" style={grow} isBusy={isBuying} onPress={pay} />
        </>
      }
    >
      <Text style={text.body}>
        {PRODUCT_TITLES[product.id]} for {user?.email}, at {product.priceText} a year.
      </Text>
      <Text style={text.note}>{terms}</Text>
      {otherPlan && ownsProduct(user, otherPlan, nowMs) && (
        <Strip
          tone="warning"
          message={`This replaces your ${PRODUCT_TITLES[otherPlan]} plan today.${partnerNote}`}
        />
      )}
      {failure && <Strip tone="danger" message={failure} />}
    </DialogFrame>
  );
}
