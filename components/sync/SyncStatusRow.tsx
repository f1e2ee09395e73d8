import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncStatus, type SyncPhase } from '@/hooks/useSyncStatus';
import { openScreen } from '@/services/navigation';
import { showRefusals, showSyncPaywall, syncNow } from '@/services/sync/SyncService';
import { colors, sizes, space, text } from '@/style/theme';

interface Look {
  icon: IconName;
  color: string;
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

const signIn = {
  label: 'Sign in',
  accessibilityLabel: 'Sign in to sync',
  onPress: () => openScreen('SignIn'),
};

const LOOKS: Record<SyncPhase, Look> = {
  guest: { icon: 'cloud-off', color: colors.textMuted, action: signIn },
  signIn: { icon: 'sync-problem', color: colors.orangeInk, action: signIn },
  paywall: {
    icon: 'lock-outline',
    color: colors.orangeInk,
    action: { label: 'Plans', accessibilityLabel: 'Plans with sync', onPress: showSyncPaywall },
  },
  offline: { icon: 'cloud-off', color: colors.textMuted },
  retrying: {
    icon: 'sync-problem',
    color: colors.orangeInk,
    action: { label: 'Retry', accessibilityLabel: 'Retry sync now', onPress: syncNow },
  },
  syncing: { icon: 'sync', color: colors.blueInk },
  refused: {
    icon: 'error-outline',
    color: colors.redInk,
    action: {
      label: 'Details',
      accessibilityLabel: 'Details of the sync problem',
      onPress: showRefusals,
    },
  },
  synced: { icon: 'cloud-done', color: colors.greenInk },
};

/** What is waiting, when the device last synced, and the one thing to do if sync is stuck. */
export function SyncStatusRow() {
  const { phase, title, detail } = useSyncStatus();
  const { icon, color, action } = LOOKS[phase];
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        <Text style={styles.title}>{title}</Text>
        <Text style={text.caption}>{detail}</Text>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  title: { ...text.note, fontWeight: '600', color: colors.text },
});
