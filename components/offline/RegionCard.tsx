import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import {
  pauseRegion,
  removeRegion,
  repairRegion,
  requireDownload,
  resumeRegion,
} from '@/services/regions/RegionService';
import { layerOf } from '@/services/tiles/CatalogueService';
import { confirm, notify, notifyFailure } from '@/stores/feedbackStore';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import type { OfflineRegion } from '@/types/offline';
import { countText } from '@/utils/display';
import { sizeText, statusText } from './regionStatus';

interface RegionCardProps {
  region: OfflineRegion;
  onShow: () => void;
}

export function RegionCard({ region, onShow }: RegionCardProps) {
  const { id, name, state, hold, failure, minZoom, maxZoom } = region;
  const [checkedFraction, setCheckedFraction] = useState<number | null>(null);
  const isChecking = checkedFraction !== null;
  const isDone = state === 'done';
  const isStopped = state === 'failed' || (state === 'paused' && !hold);
  const percent = Math.floor((checkedFraction ?? region.progress) * 100);
  const titles = [region.layerId, region.overlayId].flatMap(
    (layerId) => layerOf(layerId)?.title ?? [],
  );

  const attempt = (whatFailed: string, work: Promise<unknown>) =>
    work.catch((error) => notifyFailure(whatFailed, error));
  const pause = () => attempt('The download could not be paused.', pauseRegion(id));
  const resume = () =>
    requireDownload(region) && attempt('The download could not be resumed.', resumeRegion(id));

  async function repair() {
    if (!requireDownload(region)) return;
    setCheckedFraction(0);
    const report = (damaged: number) =>
      notify(
        damaged === 0
          ? `“${name}” is complete.`
          : `Found ${countText(damaged, 'damaged tile')} in “${name}” to download again.`,
      );
    await attempt(
      'The region could not be checked.',
      repairRegion(id, setCheckedFraction).then(report),
    );
    setCheckedFraction(null);
  }

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this region?',
      message: `The map of “${name}” will no longer be available offline. Other regions keep all of theirs.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isSure) await attempt('The region could not be deleted.', removeRegion(id));
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Show ${name} on the map`}
          onPress={() => onShow()}
          style={(press) => [styles.words, press.pressed && pressed]}
        >
          <Text style={text.label}>{name}</Text>
        </Pressable>
        {isDone ? (
          <IconButton
            icon="refresh"
            label={`Check and repair ${name}`}
            color={colors.blueInk}
            isDisabled={isChecking}
            onPress={repair}
          />
        ) : (
          <IconButton
            icon={isStopped ? 'play-arrow' : 'pause'}
            label={`${isStopped ? 'Resume' : 'Pause'} ${name}`}
            color={colors.blueInk}
            onPress={isStopped ? resume : pause}
          />
        )}
        <IconButton
          icon="delete-outline"
          label={`Delete ${name}`}
          color={colors.redInk}
          onPress={remove}
        />
      </View>
      <View style={styles.body}>
        <Text style={text.note}>{`${titles.join(' + ')} · zoom ${minZoom}–${maxZoom}`}</Text>
        {(!isDone || isChecking) && (
          <View
            accessible
            role="progressbar"
            aria-label={`Progress of ${name}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View
              style={[styles.bar, { width: `${percent}%` }, state === 'paused' && styles.idle]}
            />
          </View>
        )}
        <View style={styles.facts}>
          <View style={styles.status}>
            {isDone && <Icon name="offline-pin" size={16} color={colors.greenInk} />}
            <Text style={[styles.statusText, isDone && styles.ready]} aria-live="polite">
              {isChecking ? 'Checking' : statusText(region)}
            </Text>
          </View>
          <Text style={styles.size}>{sizeText(region)}</Text>
        </View>
        {failure && (
          <Strip tone="danger" message={failure} action={{ label: 'Try again', onPress: resume }} />
        )}
        {hold === 'plan' && (
          <Button label="See plans" variant="secondary" onPress={() => requireDownload(region)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.fill,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    paddingLeft: space.m,
    paddingBottom: space.m,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', paddingVertical: space.s },
  body: { paddingRight: space.m, gap: space.xs },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colors.blue },
  idle: { backgroundColor: colors.grey },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  statusText: { ...text.note, color: colors.text, fontWeight: '600', flexShrink: 1 },
  ready: { color: colors.greenInk },
  size: { ...text.note, fontVariant: ['tabular-nums'] },
});
