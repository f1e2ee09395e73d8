import { z } from 'zod';
import { boundsSchema } from './geo';

const zoomSchema = z.int().min(0).max(22);

/** A path is served by our own server, and only such a layer is sent the session token. */
const urlTemplateSchema = z
  .string()
  .regex(
    /^(https?:\/\/[\w.:[\]-]+)?\/[^/\s]\S*$/,
    'must be an http(s) URL or a path on this server',
  )
  .refine((url) => ['{z}', '{x}', '{y}'].every((slot) => url.includes(slot)), {
    error: 'must contain {z}, {x} and {y}',
  });

export const mapLayerSchema = z.object({
  /** Also the name of the layer's folder on a phone. */
  id: z.string().regex(/^[a-z0-9][\w-]{0,39}$/i, 'must be 1 to 40 letters, digits, _ or -'),
  title: z.string().min(1).max(80),
  /** The heading that the picker lists it under. */
  region: z.string().min(1).max(80),
  urlTemplate: urlTemplateSchema,
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  attribution: z.string().min(1).max(300),
  requires: z.enum(['none', 'paid', 'frenchAddon']).default('none'),
  isOverlay: z.boolean().default(false),
  /** Null means worldwide. */
  coverage: z.array(boundsSchema).nullable().default(null),
  coverageNote: z.string().max(200).default(''),
  offlineAllowed: z.boolean().default(false),
  /** Why it cannot be downloaded, shown while `offlineAllowed` is false. */
  offlineNote: z.string().max(300).default('Its provider does not allow downloads.'),
  /** The side of the images. Android needs it to enlarge them. */
  tileSizePx: z.literal([256, 512]).default(256),
  /** The statuses by which the provider says "no tile here". */
  noTileStatuses: z.array(z.int()).default([204, 404]),
});
export type MapLayer = z.infer<typeof mapLayerSchema>;

export const catalogueSchema = z.object({
  layers: z.array(mapLayerSchema).min(1),
  /** `samples` is sold like `licensed`, but its tiles are marked stand-ins. */
  frenchAddon: z.enum(['licensed', 'samples', 'unavailable']),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface LayerTile extends TileAddress {
  layerId: string;
}

/** The tiles of one `x` from row `top` to row `bottom`, both included. */
export interface TileColumn {
  z: number;
  x: number;
  top: number;
  bottom: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export interface TileValidators {
  etag: string | null;
  lastModified: string | null;
}

/** Where tile images live: files on a phone, IndexedDB in a browser. */
export interface TileFiles {
  /** Each image appears whole or not at all. */
  write(images: { tile: LayerTile; image: Uint8Array }[]): Promise<void>;
  read(tile: LayerTile): Promise<Uint8Array | null>;
  /** 0 where there is none. */
  sizeOf(tile: LayerTile): Promise<number>;
  remove(tiles: LayerTile[]): Promise<void>;
  freeBytes(): Promise<number>;
  /** Takes up this much space with a file that holds nothing, unless it is there already. */
  keepBallast(bytes: number): Promise<void>;
  dropBallast(): Promise<void>;
}
