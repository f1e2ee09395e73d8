import { useEffect, useState } from 'react';
import { UrlTile } from 'react-native-maps';
import { useMapLayers } from '@/hooks/useMapLayers';
import { useStoredTiles } from '@/hooks/useStoredTiles';
import { folderUri, gridFileUri } from '@/platform/tileFiles';
import { useLayerStore } from '@/stores/layerStore';
import { GRID_TILE_BASE64 } from '@/style/gridTile';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';

const Z_INDEX = { grid: -30, base: -20, overlay: -10 };
/** Any value selects Android's own file reader, and this one never enlarges. */
const GRID_NATIVE_ZOOM = 100;
const HANDOVER_MS = 500;

interface NativeTileLayersProps {
  viewport: MapViewport | null;
}

/** The grid, the base layer and the overlay. The native map only ever reads our files. */
export function NativeTileLayers({ viewport }: NativeTileLayersProps) {
  const { base, overlay } = useMapLayers(viewport);
  const overlayOpacity = useLayerStore((state) => state.overlayOpacity);
  const [gridUri] = useState(() => gridFileUri(GRID_TILE_BASE64));
  return (
    <>
      {gridUri && (
        <UrlTile urlTemplate={gridUri} maximumNativeZ={GRID_NATIVE_ZOOM} zIndex={Z_INDEX.grid} />
      )}
      {viewport && base && (
        <StoredLayer key={base.id} layer={base} viewport={viewport} opacity={1} />
      )}
      {viewport && overlay && (
        <StoredLayer
          key={overlay.id}
          layer={overlay}
          viewport={viewport}
          opacity={overlayOpacity}
        />
      )}
    </>
  );
}

interface StoredLayerProps {
  layer: MapLayer;
  viewport: MapViewport;
  opacity: number;
}

/** The native layer has no way to reload, so each revision of the files is a new one. */
function StoredLayer({ layer, viewport, opacity }: StoredLayerProps) {
  const { revision, nativeZoom } = useStoredTiles(layer, viewport);
  const [drawnRevision, setDrawnRevision] = useState(revision);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnRevision(revision), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [revision]);

  // The old base stays a moment to hide the blink. Two overlays at once would darken the map.
  const revisions =
    layer.isOverlay || drawnRevision === revision ? [revision] : [drawnRevision, revision];
  const folder = folderUri(layer.id);
  return revisions.map((key) => (
    <UrlTile
      key={key}
      urlTemplate={`${folder}/{z}/{x}/{y}`}
      tileCachePath={decodeURIComponent(folder.replace('file://', ''))}
      offlineMode
      tileSize={layer.tileSizePx}
      maximumNativeZ={nativeZoom}
      opacity={opacity}
      zIndex={layer.isOverlay ? Z_INDEX.overlay : Z_INDEX.base}
    />
  ));
}
