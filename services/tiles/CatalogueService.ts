import { isInRegions } from '@/core/tiles/layerChoice';
import { ApiError, request } from '@/services/api/ApiService';
import { useCatalogueStore } from '@/stores/layerStore';
import { useRegionStore } from '@/stores/regionStore';
import { catalogueSchema, type MapLayer } from '@/types/layers';

export function layerOf(id: string | null): MapLayer | undefined {
  return useCatalogueStore.getState().layers.find((layer) => layer.id === id);
}

/** A layer that the server has dropped stays for as long as a region holds its tiles. */
function withDownloadedLayers(layers: MapLayer[]): MapLayer[] {
  const { regions } = useRegionStore.getState();
  const isNeeded = (layer: MapLayer) => !regions || isInRegions(layer, regions);
  const dropped = useCatalogueStore
    .getState()
    .layers.filter((layer) => !layers.some(({ id }) => id === layer.id) && isNeeded(layer));
  const offlineNote = 'This server no longer offers it.';
  return [...layers, ...dropped.map((layer) => ({ ...layer, offlineAllowed: false, offlineNote }))];
}

/** Where the server cannot be asked, the catalogue stays as it is. */
export async function refreshCatalogue(): Promise<void> {
  try {
    const reply = await request('/layers', { reply: catalogueSchema, isAnonymous: true });
    const layers = withDownloadedLayers(reply.layers);
    const known = useCatalogueStore.getState().layers;
    useCatalogueStore.setState({
      // The same objects where nothing changed, so that no map reloads.
      layers: JSON.stringify(layers) === JSON.stringify(known) ? known : layers,
      frenchAddon: reply.frenchAddon,
      wasAsked: true,
    });
  } catch (error) {
    useCatalogueStore.setState({ wasAsked: true });
    if (!(error instanceof ApiError)) throw error;
  }
}
