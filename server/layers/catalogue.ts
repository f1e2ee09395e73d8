import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { BUNDLED_LAYERS, OUTDOOR_LAYER, OUTDOOR_LAYER_ID } from '@/config/layers';
import { providerOrigin } from '@/core/tiles/layerChoice';
import type { Settings } from '@/server/settings';
import type { Bounds } from '@/types/geo';
import { type Catalogue, type MapLayer, mapLayerSchema } from '@/types/layers';

/** With no key, the add-on is sold only where nobody pays for it. */
export function frenchAddonStatus(settings: Settings): Catalogue['frenchAddon'] {
  return settings.ignApiKey ? 'licensed' : settings.localBilling ? 'samples' : 'unavailable';
}

const entriesSchema = z.array(z.looseObject({ id: z.string() }));

// Strict, so that a misspelt `offlineAllowed` stops the server and does not pass unnoticed.
const configuredLayerSchema = z
  .strictObject(mapLayerSchema.shape)
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'minZoom is above maxZoom');

function parseLayer(fields: { id: string }): MapLayer {
  const parsed = configuredLayerSchema.safeParse(fields);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) =>
    `${path.join('.')} ${message}`.trim(),
  );
  throw new Error(`layer "${fields.id}": ${faults.join('; ')}`);
}

/** The bundled layers, with LAYERS_FILE laid over them. Throws if that file is not valid. */
export function configuredLayers({ layersFile }: Settings): MapLayer[] {
  const layers = new Map<string, { id: string }>(
    [OUTDOOR_LAYER, ...BUNDLED_LAYERS].map((layer) => [layer.id, layer]),
  );
  try {
    const entries = entriesSchema.safeParse(
      layersFile ? JSON.parse(readFileSync(layersFile, 'utf8')) : [],
    );
    if (!entries.success) throw new Error('it must be a list of objects, each with an "id"');
    for (const entry of entries.data) layers.set(entry.id, { ...layers.get(entry.id), ...entry });
    return [...layers.values()].map(parseLayer);
  } catch (error) {
    throw new Error(`Invalid LAYERS_FILE (${layersFile}): ${(error as Error).message}`);
  }
}

/** Our own layer covers the imported regions, and is left out while there are none. */
export function withOutdoorCoverage(layers: MapLayer[], coverage: Bounds[]): MapLayer[] {
  return layers.flatMap((layer) => {
    if (layer.id !== OUTDOOR_LAYER_ID || providerOrigin(layer)) return layer;
    return coverage.length > 0 ? { ...layer, coverage } : [];
  });
}

/** The origins that the web app's security headers must let it fetch tiles from. */
export function tileHosts(settings: Settings): string[] {
  return [...new Set(configuredLayers(settings).flatMap((layer) => providerOrigin(layer) ?? []))];
}
