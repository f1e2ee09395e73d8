import { lineOf } from '@/core/geo/line';
import type { Line, MapViewport } from '@/types/geo';
import type { Outline } from '@/types/library';
import { listOutlines, loadRecord } from './LibraryService';

/** From here an outline would be seen to cut the bends of the trail, so the real line is drawn. */
const EXACT_FROM_ZOOM = 12;
const MAX_EXACT_LINES = 12;

export interface SavedShape extends Outline {
  isExact: boolean;
}

const versionOf = ({ kind, id, updatedAt }: Outline) => `${kind} ${id} ${updatedAt}`;

async function exactLine({ kind, id, line }: Outline): Promise<Line> {
  const record = kind === 'polygon' ? null : await loadRecord(kind, id);
  return record ? lineOf(record) : line;
}

/** Keeps the shapes of the last view, so that a pan loads only those that are new. */
export class SavedShapeCache {
  private shapes: SavedShape[] = [];
  private lastLookup: Promise<unknown> = Promise.resolve();

  /** Gives the same array, and the same shapes in it, for as long as nothing has changed. */
  shapesIn(viewport: MapViewport, isWanted: () => boolean): Promise<SavedShape[]> {
    const lookup = this.lastLookup.then(() => (isWanted() ? this.refresh(viewport) : this.shapes));
    this.lastLookup = lookup.catch(() => undefined);
    return lookup;
  }

  private async refresh({ bounds, zoom }: MapViewport): Promise<SavedShape[]> {
    const known = new Map(this.shapes.map((shape) => [versionOf(shape), shape]));
    const outlines = await listOutlines(bounds);
    const exact = new Set(
      outlines
        .filter(({ kind }) => kind !== 'polygon' && zoom >= EXACT_FROM_ZOOM)
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
        .slice(0, MAX_EXACT_LINES),
    );
    const shapes: SavedShape[] = [];
    for (const outline of outlines) {
      const isExact = exact.has(outline);
      const shape = known.get(versionOf(outline));
      if (shape?.isExact === isExact) shapes.push(shape);
      else
        shapes.push({
          ...outline,
          isExact,
          line: isExact ? await exactLine(outline) : outline.line,
        });
    }
    const isSame =
      shapes.length === this.shapes.length &&
      shapes.every((shape, index) => shape === this.shapes[index]);
    if (!isSame) this.shapes = shapes;
    return this.shapes;
  }
}
