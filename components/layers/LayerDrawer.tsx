import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { OUTDOOR_LAYER_ID } from '@/config/layers';
import { groupByRegion, isInRegions, reaches } from '@/core/tiles/layerChoice';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsLocked, useMapLayers } from '@/hooks/useMapLayers';
import { openPaidScreen } from '@/services/account/GateService';
import { openScreen } from '@/services/navigation';
import { chooseLayer } from '@/services/tiles/LayerService';
import { useConnectionStore } from '@/stores/connectionStore';
import { useCatalogueStore, useLayerStore } from '@/stores/layerStore';
import { useRegionStore } from '@/stores/regionStore';
import { space, text } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import type { Catalogue, MapLayer } from '@/types/layers';
import { LayerRow } from './LayerRow';
import { OutdoorLegend } from './OutdoorLegend';
import { SteppedSlider } from './SteppedSlider';

const TABS = [
  { value: 'base', label: 'Base map' },
  { value: 'overlay', label: 'Overlay' },
] as const;

const ADDON_NOTES: Record<Catalogue['frenchAddon'], string> = {
  licensed: 'Add-on',
  samples: 'Add-on, sample tiles only',
  unavailable: 'Not offered by this server',
};

interface LayerDrawerProps {
  viewport: MapViewport;
  onClose: () => void;
}

export function LayerDrawer({ viewport, onClose }: LayerDrawerProps) {
  const { layers, frenchAddon } = useCatalogueStore();
  const { base, overlay } = useMapLayers(viewport);
  const opacityPercent = useLayerStore((state) => Math.round(state.overlayOpacity * 100));
  const regions = useRegionStore((state) => state.regions);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isLocked = useIsLocked();
  const isShort = useIsShort();
  const [tab, setTab] = useState<'base' | 'overlay'>('base');
  const [showsLegend, setShowsLegend] = useState(false);
  // Fixed at opening, so that rows do not jump while the map is moved behind the drawer.
  const [firstBounds] = useState(viewport.bounds);
  const listed = layers.filter((layer) => layer.isOverlay === (tab === 'overlay'));

  const noteOf = (layer: MapLayer) =>
    [
      isInRegions(layer, regions ?? []) && 'Downloaded',
      layer.requires === 'frenchAddon' && ADDON_NOTES[frenchAddon],
      layer.coverageNote,
    ]
      .filter(Boolean)
      .join(' · ');

  function openRegions() {
    onClose();
    openScreen('OfflineRegions');
  }

  function downloadView() {
    openPaidScreen('offline', () => {
      onClose();
      openScreen('RegionEditor', viewport.bounds);
    });
  }

  return (
    <Drawer
      title="Map layers"
      startsExpanded={isShort}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Offline regions" variant="secondary" style={grow} onPress={openRegions} />
          <Button label="Download area" style={grow} onPress={downloadView} />
        </ButtonRow>
      }
    >
      <Segments label="Kind of layer" options={TABS} value={tab} onChange={setTab} />
      {!isOnline && (
        <Strip
          tone="info"
          icon="cloud-off"
          message="You are offline. Only what you have downloaded or viewed will show."
        />
      )}
      {groupByRegion(listed, firstBounds).map(([region, members]) => (
        <View key={region} role={tab === 'base' ? 'radiogroup' : 'group'} aria-label={region}>
          <Text style={styles.region}>{region}</Text>
          {members.map((layer) => (
            <Fragment key={layer.id}>
              <LayerRow
                layer={layer}
                note={noteOf(layer)}
                isChosen={layer === base || layer === overlay}
                isLocked={isLocked(layer)}
                isHere={layer.coverage !== null && reaches(layer, viewport.bounds)}
                onPress={() =>
                  layer === overlay
                    ? useLayerStore.setState({ overlayId: null })
                    : chooseLayer(layer)
                }
              />
              {layer === overlay && (
                <View style={styles.detail}>
                  <SteppedSlider
                    label="Opacity"
                    valueText={`${opacityPercent}%`}
                    value={opacityPercent}
                    min={10}
                    max={100}
                    step={10}
                    onChange={(percent) =>
                      useLayerStore.setState({ overlayOpacity: percent / 100 })
                    }
                  />
                </View>
              )}
              {layer === base && layer.id === OUTDOOR_LAYER_ID && (
                <View style={styles.detail}>
                  <Button
                    label={showsLegend ? 'Hide legend' : 'Show legend'}
                    variant="plain"
                    onPress={() => setShowsLegend(!showsLegend)}
                  />
                  {showsLegend && <OutdoorLegend />}
                </View>
              )}
            </Fragment>
          ))}
        </View>
      ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  region: { ...text.note, fontWeight: '700', paddingHorizontal: space.s, paddingBottom: space.xs },
  detail: { paddingHorizontal: space.s, paddingTop: space.xs },
});
