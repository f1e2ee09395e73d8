import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import { useCanFetch, useMapLayers } from '@/hooks/useMapLayers';
import { useLayerStore } from '@/stores/layerStore';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';
import { storedTilesUrl } from './webTileProtocol';

/** From the bottom up, beneath every other layer of the map. */
const SLOTS = ['base', 'overlay'] as const;
type Slot = (typeof SLOTS)[number];

function layerAbove(map: MapLibre, slot: Slot): string | undefined {
  const beneath: readonly string[] = SLOTS.slice(0, SLOTS.indexOf(slot));
  return map.getLayersOrder().find((id) => !beneath.includes(id));
}

/** Layers stay on the map from screen to screen, and their tiles with them. */
const shownLayers: Partial<Record<Slot, MapLayer>> = {};
const couldFetch: Partial<Record<Slot, boolean>> = {};

function useRasterLayer(
  map: MapLibre | null,
  slot: Slot,
  layer: MapLayer | undefined,
  opacity: number,
) {
  const canFetch = useCanFetch(layer);
  const currentOpacity = useEffectEvent(() => opacity);

  useEffect(() => {
    if (!map || layer === shownLayers[slot]) return;
    if (shownLayers[slot]) map.removeLayer(slot).removeSource(slot);
    shownLayers[slot] = layer;
    if (!layer) return;
    map.addSource(slot, {
      type: 'raster',
      tiles: [storedTilesUrl(layer.id)],
      tileSize: TILE_SIZE_PX,
      minzoom: layer.minZoom,
      maxzoom: layer.maxZoom,
    });
    const paint = { 'raster-opacity': currentOpacity(), 'raster-fade-duration': 0 };
    map.addLayer({ id: slot, type: 'raster', source: slot, paint }, layerAbove(map, slot));
  }, [map, slot, layer]);

  useEffect(() => {
    if (map?.getLayer(slot)) map.setPaintProperty(slot, 'raster-opacity', opacity);
  }, [map, slot, opacity]);

  useEffect(() => {
    if (!map) return;
    if (canFetch && !couldFetch[slot] && map.getSource(slot)) map.refreshTiles(slot);
    couldFetch[slot] = canFetch;
  }, [map, slot, canFetch]);
}

/** The base layer and the overlay, both read through the tile store. */
export function useWebTileLayers(map: MapLibre | null, viewport: MapViewport): void {
  const { base, overlay } = useMapLayers(viewport);
  const overlayOpacity = useLayerStore((state) => state.overlayOpacity);
  useRasterLayer(map, 'base', base, 1);
  useRasterLayer(map, 'overlay', overlay, overlayOpacity);
}
