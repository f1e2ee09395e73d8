import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { canViewLayer, hasActiveAddon, hasActivePlan } from '@/core/plans/access';
import { useAccount } from '@/hooks/useAccount';
import { refreshAccount } from '@/services/account/ProfileService';
import { openScreen } from '@/services/navigation';
import { notify } from '@/stores/feedbackStore';
import { hidePaywall, usePaywallStore, type Lock } from '@/stores/paywallStore';
import { colors, space, text } from '@/style/theme';
import { FRENCH_MAPS, planText } from './planText';

type Benefit = { icon: IconName; benefit: string };

const PLAN_BENEFITS: Benefit[] = [
  { icon: 'timeline', benefit: 'Record tracks with the screen locked' },
  { icon: 'navigation', benefit: 'Follow a route, with an alert if you stray' },
  { icon: 'download', benefit: 'Download maps for where there is no signal' },
  { icon: 'description', benefit: 'Export routes and tracks as GPX files' },
  { icon: 'share', benefit: 'Send markers and tracks to others' },
];

const ADDON_BENEFITS: Benefit[] = [
  { icon: 'map', benefit: FRENCH_MAPS },
  { icon: 'add-circle-outline', benefit: 'A yearly subscription on top of Premium or Duo' },
];

interface PaywallDrawerProps {
  lock: Lock;
}

/** The paywall, and the add-on prompt for a layer that needs more than a plan. */
export function PaywallDrawer({ lock }: PaywallDrawerProps) {
  const { title, requires, proceed } = lock;
  const { user, nowMs } = useAccount();
  const wantsAddon = requires === 'frenchAddon' && !hasActiveAddon(user, nowMs);
  const hasLapsed = user !== null && user.plan !== 'free' && !hasActivePlan(user, nowMs);

  // The plan may have been bought on another device since this one last asked.
  const isAllowed = canViewLayer(user, requires, nowMs);
  const [wasAllowed] = useState(isAllowed);
  useEffect(() => void refreshAccount(), []);
  useEffect(() => {
    if (!isAllowed || wasAllowed) return;
    hidePaywall();
    notify(`${title} is now unlocked.`);
    proceed?.();
  }, [isAllowed, wasAllowed, title, proceed]);

  function upgrade() {
    usePaywallStore.setState({ lock: null, upgradingFor: lock });
    openScreen('Upgrade', requires === 'frenchAddon' ? { product: 'frenchAddon' } : undefined);
  }

  return (
    <Drawer
      isModal
      title={title}
      subtitle={wantsAddon ? 'Needs the French maps add-on' : 'Needs Premium or Duo'}
      onClose={hidePaywall}
      footer={
        <>
          <Button label={wantsAddon ? 'Get the add-on' : 'Upgrade'} onPress={upgrade} />
          <Button label="Not now" variant="plain" onPress={hidePaywall} />
        </>
      }
    >
      {hasLapsed && <Strip tone="warning" message={planText(user, nowMs).detail} />}
      {(wantsAddon ? ADDON_BENEFITS : PLAN_BENEFITS).map(({ icon, benefit }) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name={icon} color={colors.blue} />
          <Text style={styles.words}>{benefit}</Text>
        </View>
      ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { ...text.body, flex: 1 },
});
