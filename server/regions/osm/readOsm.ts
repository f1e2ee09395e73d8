import { join } from 'node:path';
import type { Bounds } from '@/types/geo';
import { CoordinateFile } from './CoordinateFile';
import { isSamePosition, type OsmFeature, type Position } from './features';
import { assemblePolygons } from './multipolygon';
import { readBlobs } from './pbfBlobs';
import {
  readDataBlock,
  readHeaderBlock,
  UNITS_PER_DEGREE,
  type ElementVisitor,
} from './pbfElements';

export interface OsmListeners {
  onBounds?: (bounds: Bounds) => void;
  onProgress?: (fractionRead: number) => void;
}

function positionsOf(units: ArrayLike<number>): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < units.length; index += 2) {
    positions.push([units[index]! / UNITS_PER_DEGREE, units[index + 1]! / UNITS_PER_DEGREE]);
  }
  return positions;
}

/** Look-ups rely on the usual order: nodes, then ways, then relations, each by rising id. */
function createOrderCheck() {
  let lastRank = -1;
  let lastId = 0;
  return (rank: number, id: number) => {
    if (rank < lastRank || (rank === lastRank && id <= lastId)) {
      throw new Error('The extract is not sorted by type and id. Sort it with `osmium sort`.');
    }
    lastRank = rank;
    lastId = id;
  };
}

/** The stretches of a way whose nodes are in the extract. */
function knownRuns(nodeIds: number[], nodes: CoordinateFile): number[][] {
  const runs: number[][] = [[]];
  for (const nodeId of nodeIds) {
    const units = nodes.get(nodeId);
    if (units) runs.at(-1)!.push(units[0]!, units[1]!);
    else runs.push([]);
  }
  return runs.filter((run) => run.length >= 4);
}

/**
 * Streams the tagged nodes, ways and multipolygons of an `.osm.pbf` file. Coordinates wait in
 * files in `scratchFolder`, so that memory does not follow the size of the extract.
 */
export async function* readOsm(
  path: string,
  scratchFolder: string,
  { onBounds, onProgress }: OsmListeners = {},
): AsyncGenerator<OsmFeature> {
  const nodes = new CoordinateFile(join(scratchFolder, 'nodes.scratch'));
  const ways = new CoordinateFile(join(scratchFolder, 'ways.scratch'));
  const checkOrder = createOrderCheck();
  // A block can name thousands of long ways or large areas, so each is built only when taken.
  const waiting: (() => OsmFeature[])[] = [];
  const visitor: ElementVisitor = {
    node(id, lonUnits, latUnits, tags) {
      checkOrder(0, id);
      const units = [lonUnits, latUnits];
      nodes.add(id, units);
      if (tags) waiting.push(() => [{ type: 'node', id, tags, position: positionsOf(units)[0]! }]);
    },
    way(id, nodeIds, tags) {
      checkOrder(1, id);
      waiting.push(() => {
        const runs = knownRuns(nodeIds, nodes);
        if (runs[0]?.length === nodeIds.length * 2) ways.add(id, runs[0]);
        if (!tags) return [];
        return runs.map(positionsOf).map((positions) => {
          const isClosed = positions.length > 3 && isSamePosition(positions[0]!, positions.at(-1)!);
          return { type: 'way', id, tags, positions, isClosed };
        });
      });
    },
    relation(id, wayIds, tags) {
      checkOrder(2, id);
      if (tags?.type !== 'multipolygon') return;
      waiting.push(() => {
        const members = [...new Set(wayIds)].map((wayId) => ways.get(wayId));
        const polygons = assemblePolygons(members.filter((units) => !!units).map(positionsOf));
        return polygons.length > 0 ? [{ type: 'area', id, tags, polygons }] : [];
      });
    },
  };
  try {
    for await (const { type, content, fractionRead } of readBlobs(path)) {
      if (type === 'OSMHeader') {
        const bounds = readHeaderBlock(content);
        if (bounds) onBounds?.(bounds);
      } else if (type === 'OSMData') {
        readDataBlock(content, visitor);
        for (const build of waiting.splice(0)) for (const feature of build()) yield feature;
      }
      onProgress?.(fractionRead);
    }
  } finally {
    nodes.discard();
    ways.discard();
  }
}
