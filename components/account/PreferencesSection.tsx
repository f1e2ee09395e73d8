import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useUnits } from '@/hooks/useUnits';
import { chooseUnits } from '@/services/account/ProfileService';
import { openScreen } from '@/services/navigation';
import { colors } from '@/style/theme';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (km, m)' },
  { value: 'imperial', label: 'Imperial (mi, ft)' },
] as const;

export function PreferencesSection() {
  return (
    <Section title="Units and maps">
      <Segments label="Units" options={UNIT_OPTIONS} value={useUnits()} onChange={chooseUnits} />
      <ListRow
        icon="download"
        title="Offline regions"
        subtitle="Downloaded maps and the cache"
        trailing={<Icon name="chevron-right" color={colors.grey} />}
        onPress={() => openScreen('OfflineRegions')}
      />
    </Section>
  );
}
