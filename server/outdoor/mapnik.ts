import { createRequire } from 'node:module';
import { join } from 'node:path';

// Mapnik ships no types. This is the part of its API that we use.
export interface MapnikImage {
  /** The image's own RGBA memory, not a copy. */
  buffer(): Buffer;
  encodeSync(format: string): Buffer;
}

type Extent = [west: number, south: number, east: number, north: number];

interface MapnikDatasource {
  featureset(query: {
    extent: Extent;
  }): { next(): { geometry(): { toJSON(): string } } | null } | null;
}

interface MapnikLayer {
  datasource: MapnikDatasource;
  styles: string[];
}

export interface MapnikMap {
  extent: Extent;
  fromStringSync(xml: string, options: { strict: boolean }): void;
  layers(): MapnikLayer[];
  add_layer(layer: MapnikLayer): void;
  remove_layer(index: number): void;
  render(image: MapnikImage, options: { scale: number }, done: (error: Error | null) => void): void;
}

export interface Mapnik {
  Map: new (width: number, height: number) => MapnikMap;
  Layer: new (name: string, projection: string) => MapnikLayer;
  Datasource: new (parameters: Record<string, string>) => MapnikDatasource;
  Image: new (width: number, height: number) => MapnikImage;
  settings: { paths: { mapnik_index: string; input_plugins: string } };
  register_datasource(file: string): void;
  register_default_fonts(): void;
}

let loaded: Mapnik | undefined;

export function loadMapnik(): Mapnik {
  if (!loaded) {
    loaded = createRequire(__filename)('@mapnik/mapnik') as Mapnik;
    loaded.register_datasource(join(loaded.settings.paths.input_plugins, 'geojson.input'));
  }
  return loaded;
}

/** Mapnik is an optional dependency, with no build for some machines. */
export function hasMapnik(): boolean {
  try {
    return Boolean(loadMapnik());
  } catch {
    return false;
  }
}
