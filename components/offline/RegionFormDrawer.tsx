import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { SteppedSlider } from '@/components/layers/SteppedSlider';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Skeleton } from '@/components/ui/StateView';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { REGION_NAME_MAX_CHARS } from '@/config/tiles';
import { type RegionArea, zoomLimitsOf } from '@/core/tiles/regionPlan';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { RegionForm } from '@/hooks/useRegionForm';
import { TOO_MANY_TILES } from '@/services/regions/RegionQueue';
import { useConnectionStore } from '@/stores/connectionStore';
import { text } from '@/style/theme';
import type { StackParams } from '@/types/navigation';
import { bytesText, countText } from '@/utils/display';
import { RegionLayerChoice } from './RegionLayerChoice';

/** What each level shows, from the first zoom at which it does. */
const DETAILS = [
  [16, 'every detail'],
  [14, 'paths'],
  [12, 'valleys'],
  [8, 'mountain ranges'],
  [0, 'countries'],
] as const;

const zoomText = (zoom: number) => `${zoom}, ${DETAILS.find(([from]) => zoom >= from)![1]}`;

interface RegionFormDrawerProps {
  title: string;
  subtitle: string;
  /** Used unless another name is typed. */
  suggestedName: string;
  form: RegionForm;
  area: RegionArea;
}

export function RegionFormDrawer(props: RegionFormDrawerProps) {
  const { title, subtitle, suggestedName, form, area } = props;
  const { base, zooms, setZooms, estimate, isTooLarge } = form;
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [name, setName] = useState('');
  const leave = useLeaveGuard(name.trim() !== '');
  const limits = base && zoomLimitsOf(base);

  async function download() {
    if (await form.download(name.trim() || suggestedName)) {
      leave(() => navigation.popTo('OfflineRegions'));
    }
  }

  const remedy = area.steps
    ? 'Lower the closest zoom.'
    : 'Make it smaller, or lower the closest zoom.';
  const footer = (
    <>
      {form.error && <Strip tone="danger" message={form.error} />}
      {isTooLarge && <Strip tone="danger" message={`${TOO_MANY_TILES} ${remedy}`} />}
      {estimate && (
        <Text style={styles.estimate}>
          {`${countText(estimate.tileCount, 'tile')}, about ${bytesText(estimate.bytes)}`}
        </Text>
      )}
      <Button
        label="Download"
        icon="download"
        isDisabled={!estimate || isTooLarge}
        isBusy={form.isSaving}
        onPress={download}
      />
    </>
  );

  return (
    <Drawer title={title} subtitle={subtitle} footer={footer}>
      {!isOnline && (
        <Strip
          tone="info"
          icon="cloud-off"
          message="You are offline. The download starts once you are connected."
        />
      )}
      {form.isReady ? <RegionLayerChoice form={form} area={area} /> : <Skeleton rows={2} />}
      {limits && (
        <>
          <SteppedSlider
            label="Closest zoom"
            valueText={zoomText(zooms.maxZoom)}
            value={zooms.maxZoom}
            min={limits.minZoom}
            max={limits.maxZoom}
            step={1}
            onChange={(maxZoom) => setZooms({ minZoom: Math.min(zooms.minZoom, maxZoom), maxZoom })}
          />
          <SteppedSlider
            label="Widest zoom"
            valueText={zoomText(zooms.minZoom)}
            value={zooms.minZoom}
            min={limits.minZoom}
            max={limits.maxZoom}
            step={1}
            onChange={(minZoom) => setZooms({ minZoom, maxZoom: Math.max(zooms.maxZoom, minZoom) })}
          />
          <Field
            label="Name"
            placeholder={suggestedName}
            value={name}
            maxLength={REGION_NAME_MAX_CHARS}
            onChangeText={setName}
          />
        </>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  estimate: { ...text.label, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
