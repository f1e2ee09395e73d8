import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ENLARGE_MAX_LEVELS } from '@/config/tiles';
import { tileAt, tileKey } from '@/core/tiles/grid';
import { visibleTiles } from '@/core/tiles/view';
import { deepestStoredZoom, storeTile, watchTileArrivals } from '@/services/tiles/TileViewService';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';
import { useCanFetch } from './useMapLayers';

const RETRY_MS = 15_000;
const FIRST_REDRAW_MS = 250;
const REDRAW_MS = 1000;

/**
 * Brings the tiles in view into the store, for a map that reads the files itself. `revision`
 * rises when the map should read them again, and `nativeZoom` is the deepest level it should read.
 */
export function useStoredTiles(layer: MapLayer, viewport: MapViewport) {
  const canFetch = useCanFetch(layer);
  const [revision, setRevision] = useState(0);
  const [retries, setRetries] = useState(0);
  const [nativeZoom, setNativeZoom] = useState(layer.maxZoom);
  const tiles = useMemo(
    () =>
      new Map(
        visibleTiles(viewport, layer).map((tile) => [
          tileKey({ ...tile, layerId: layer.id }),
          tile,
        ]),
      ),
    [viewport, layer],
  );
  const inView = useRef(tiles);
  /** In view and dealt with, so that a map that follows a walker does not look them up each second. */
  const seen = useRef(new Set<string>());
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => seen.current.clear(), [layer, canFetch]);
  useEffect(() => {
    inView.current = tiles;
    for (const key of seen.current) if (!tiles.has(key)) seen.current.delete(key);
    for (const [key, tile] of tiles) {
      if (seen.current.has(key)) continue;
      seen.current.add(key);
      void storeTile(layer, tile, () => inView.current.has(key))
        .catch(() => false)
        .then((isStored) => {
          if (isStored || !inView.current.has(key)) return;
          retryTimer.current ??= setTimeout(() => {
            retryTimer.current = undefined;
            seen.current.clear();
            setRetries((count) => count + 1);
          }, RETRY_MS);
        });
    }
  }, [tiles, layer, canFetch, retries]);

  useEffect(() => {
    let redrawnAtMs = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = watchTileArrivals((tile) => {
      if (!inView.current.has(tileKey(tile))) return;
      const waitMs = Math.max(FIRST_REDRAW_MS, redrawnAtMs + REDRAW_MS - Date.now());
      timer ??= setTimeout(() => {
        timer = undefined;
        redrawnAtMs = Date.now();
        setRevision((count) => count + 1);
      }, waitMs);
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
      clearTimeout(retryTimer.current);
      inView.current = new Map();
    };
  }, []);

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
