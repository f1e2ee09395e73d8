import { useRef } from 'react';
import { PlanEndingStrip } from '@/components/account/PlanEndingStrip';
import { Drawer } from '@/components/drawers/Drawer';
import { MapStage } from '@/components/map/MapStage';
import { RegionCard } from '@/components/offline/RegionCard';
import { StorageSection } from '@/components/offline/StorageSection';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/StateView';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useRegionOutlines } from '@/hooks/useRegionOutlines';
import { openPaidScreen } from '@/services/account/GateService';
import { closeScreen, openScreen } from '@/services/navigation';
import { loadRegions } from '@/services/regions/RegionService';
import { layerOf } from '@/services/tiles/CatalogueService';
import { showLayer } from '@/services/tiles/LayerService';
import { useRegionStore } from '@/stores/regionStore';
import { text } from '@/style/theme';
import type { MapHandle } from '@/types/map';
import type { OfflineRegion } from '@/types/offline';

export function OfflineRegionsScreen() {
  const map = useRef<MapHandle>(null);
  const { regions, error } = useRegionStore();
  const newest = regions?.[0];
  const isDownloading = regions?.some(({ state }) => state === 'downloading');

  function show({ bbox, layerId }: OfflineRegion) {
    const layer = layerOf(layerId);
    if (layer) showLayer(layer);
    map.current?.show({ bounds: bbox });
  }

  return (
    <MapStage
      ref={map}
      initialTarget={newest && { bounds: newest.bbox }}
      lines={useRegionOutlines()}
      onBack={closeScreen}
    >
      <Drawer
        title="Offline regions"
        subtitle={isDownloading ? 'Keep the app open while it downloads.' : undefined}
        footer={
          <Button
            label="New region"
            icon="add"
            onPress={() => openPaidScreen('offline', () => openScreen('RegionEditor'))}
          />
        }
      >
        {error && (
          <Strip
            tone="danger"
            message={`Your regions could not be read. ${error}`}
            action={{ label: 'Try again', onPress: loadRegions }}
          />
        )}
        <PlanEndingStrip />
        {!regions && !error && <Skeleton rows={2} />}
        {regions?.length === 0 && (
          <Text style={text.body}>
            No regions yet. Download one before you leave, and its map works with no signal.
          </Text>
        )}
        {regions?.map((region) => (
          <RegionCard key={region.id} region={region} onShow={() => show(region)} />
        ))}
        <StorageSection />
      </Drawer>
    </MapStage>
  );
}
