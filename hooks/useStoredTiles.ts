import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ENLARGE_MAX_LEVELS } from '@/config/tiles';
import { tileAt } from '@/core/tiles/grid';
import { TilesInView } from '@/services/tiles/TilesInView';
import { deepestStoredZoom, storeTile, watchTileArrivals } from '@/services/tiles/TileViewService';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';
import { useCanFetch } from './useMapLayers';

/**
 * Brings the tiles in view into the store, for a map that reads the files itself. `revision`
 * rises when the map should read them again, and `nativeZoom` is the deepest level it should read.
 */
export function useStoredTiles(layer: MapLayer, viewport: MapViewport) {
  const canFetch = useCanFetch(layer);
  const [revision, setRevision] = useState(0);
  const [nativeZoom, setNativeZoom] = useState(layer.maxZoom);
  const inView = useRef<TilesInView>(null);

  useEffect(() => {
    const tiles = new TilesInView(layer, storeTile, () => setRevision((count) => count + 1));
    const stopWatching = watchTileArrivals((tile) => tiles.arrived(tile));
    inView.current = tiles;
    return () => {
      stopWatching();
      tiles.stop();
    };
  }, [layer]);
  useEffect(() => inView.current?.askAgain(), [canFetch]);
  useEffect(() => inView.current?.show(viewport), [layer, viewport]);

  // Google's map may ask for one level more than the camera's on a dense screen.
  const askedZoom = Math.ceil(viewport.zoom) + 1;
  const { x, y } = tileAt(viewport.center, askedZoom);
  const findZoom = useEffectEvent(() => deepestStoredZoom(layer, viewport.center, askedZoom));
  useEffect(() => {
    let isCurrent = true;
    findZoom()
      .catch(() => undefined)
      .then((storedZoom = Infinity) => {
        const isOutOfReach = askedZoom - storedZoom > ENLARGE_MAX_LEVELS;
        if (isCurrent) setNativeZoom(isOutOfReach ? storedZoom : layer.maxZoom);
      });
    return () => void (isCurrent = false);
  }, [layer, askedZoom, x, y, revision]);

  return { revision, nativeZoom };
}
