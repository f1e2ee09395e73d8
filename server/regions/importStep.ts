import type { Bounds } from '@/types/geo';
import type { OsmFeature } from './osm/features';
import type { Terrain } from './terrain/Terrain';

export type Report = (message: string) => void;

export interface ImportedGround {
  bounds: Bounds;
  terrain: Terrain;
  report: Report;
}

/** One consumer of an import. The extract is read once, and every step is shown every feature. */
export interface ImportStep {
  add(feature: OsmFeature): void | Promise<void>;
  finish(ground: ImportedGround): Promise<void>;
  /** Releases what the step holds when the import fails. Its folder is removed afterwards. */
  abort?(): void | Promise<void>;
}
