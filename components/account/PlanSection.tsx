import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Page';
import { hasActivePlan } from '@/core/plans/access';
import { PRODUCT_TITLES } from '@/core/plans/products';
import { openScreen } from '@/services/navigation';
import type { User } from '@/types/account';
import { addonText, planText } from './planText';

interface PlanSectionProps {
  user: User | null;
  nowMs: number;
}

export function PlanSection({ user, nowMs }: PlanSectionProps) {
  const { title, detail } = planText(user, nowMs);
  const hasPlan = hasActivePlan(user, nowMs);
  return (
    <Section>
      <ListRow icon={hasPlan ? 'verified' : 'hiking'} title={title} subtitle={detail} />
      <ListRow icon="map" title={PRODUCT_TITLES.frenchAddon} subtitle={addonText(user, nowMs)} />
      <Button
        label={hasPlan ? 'Plans and add-on' : 'Upgrade'}
        variant={user && !hasPlan ? 'primary' : 'secondary'}
        onPress={() => openScreen('Upgrade')}
      />
    </Section>
  );
}
