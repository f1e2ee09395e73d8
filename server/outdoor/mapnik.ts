import { createRequire } from 'node:module';

// Mapnik ships no types. This is the part of its API that we use.
export interface MapnikImage {
  /** The image's own RGBA memory, not a copy. */
  buffer(): Buffer;
  encodeSync(format: string): Buffer;
}

interface MapnikLayer {
  datasource: unknown;
  styles: string[];
}

export interface MapnikMap {
  extent: [west: number, south: number, east: number, north: number];
  fromStringSync(xml: string, options: { strict: boolean }): void;
  layers(): MapnikLayer[];
  add_layer(layer: MapnikLayer): void;
  remove_layer(index: number): void;
  render(image: MapnikImage, options: { scale: number }, done: (error: Error | null) => void): void;
}

export interface Mapnik {
  Map: new (width: number, height: number) => MapnikMap;
  Layer: new (name: string, projection: string) => MapnikLayer;
  Datasource: new (parameters: Record<string, string>) => unknown;
  Image: new (width: number, height: number) => MapnikImage;
  settings: { paths: { mapnik_index: string; input_plugins: string } };
  register_datasource(file: string): void;
  register_default_fonts(): void;
}

export const loadMapnik = (): Mapnik => createRequire(__filename)('@mapnik/mapnik');

let isInstalled: boolean | undefined;

/** Mapnik is an optional dependency, with no build for some machines. */
export function hasMapnik(): boolean {
  try {
    isInstalled ??= Boolean(loadMapnik());
  } catch {
    isInstalled = false;
  }
  return isInstalled;
}
