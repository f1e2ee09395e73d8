import { create } from 'zustand';
import { bundledLayers } from '@/core/tiles/layerChoice';
import type { Catalogue } from '@/types/layers';
import { createPersistedStore } from './persisted';

/** The server's last catalogue, or the bundled one until it has answered once. */
export const useCatalogueStore = createPersistedStore<Catalogue & { wasAsked: boolean }>(
  'catalogue',
  { layers: bundledLayers(), frenchAddon: 'licensed', wasAsked: false },
);

interface LayerChoice {
  /** Null until the user chooses; the map then follows `defaultBaseLayer`. */
  baseId: string | null;
  overlayId: string | null;
  overlayOpacity: number;
}

export const useLayerStore = createPersistedStore<LayerChoice>('layers', {
  baseId: null,
  overlayId: null,
  overlayOpacity: 0.6,
});

/** The base layer that the region editor shows for as long as it is open. */
export const useLayerPreviewStore = create<{ baseId: string | null }>(() => ({ baseId: null }));
