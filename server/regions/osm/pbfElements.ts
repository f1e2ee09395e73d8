import { PbfReader } from 'pbf';
import type { Bounds } from '@/types/geo';
import type { Tags } from './features';

// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

/** Coordinates are kept as OpenStreetMap stores them, in whole ten-millionths of a degree. */
export const UNITS_PER_DEGREE = 1e7;
const NANODEGREES_PER_UNIT = 100;
const READABLE_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const WAY_MEMBER = 1;

export interface ElementVisitor {
  node(id: number, lonUnits: number, latUnits: number, tags: Tags | null): void;
  way(id: number, nodeIds: number[], tags: Tags | null): void;
  relation(id: number, wayIds: number[], tags: Tags | null): void;
}

interface Block {
  strings: string[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** Returns the box that the extract was cut to, if it names one. */
export function readHeaderBlock(content: Uint8Array): Bounds | null {
  const pbf = new PbfReader(content);
  let bounds = null;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) {
      const box = new PbfReader(pbf.readBytes());
      const sides = [];
      for (let side; (side = box.nextField());) sides[side] = box.readSVarint() / 1e9;
      const [, w = 0, e = 0, n = 0, s = 0] = sides;
      bounds = { s, w, n, e };
    } else if (field === 4) {
      const feature = pbf.readString();
      if (!READABLE_FEATURES.includes(feature)) {
        throw new Error(`The extract needs "${feature}". Use a plain extract of current data.`);
      }
    }
  }
  return bounds;
}

export function readDataBlock(content: Uint8Array, visitor: ElementVisitor): void {
  const pbf = new PbfReader(content);
  const block: Block = { strings: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const groups = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) {
      const table = new PbfReader(pbf.readBytes());
      while (table.nextField()) block.strings.push(table.readString());
    } else if (field === 2) groups.push(new PbfReader(pbf.readBytes()));
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lonOffset = pbf.readVarint(true);
  }
  for (const group of groups) {
    for (let field; (field = group.nextField());) {
      ELEMENT_READERS[field]?.(new PbfReader(group.readBytes()), block, visitor);
    }
  }
}

function unitsOf(value: number, offset: number, { granularity }: Block): number {
  return Math.round((offset + value * granularity) / NANODEGREES_PER_UNIT);
}

function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index]! += values[index - 1]!;
  return values;
}

function tagsOf(keys: number[], values: number[], { strings }: Block): Tags | null {
  if (keys.length === 0) return null;
  const tags: Tags = {};
  keys.forEach((key, index) => (tags[strings[key]!] = strings[values[index]!]!));
  return tags;
}

type ElementReader = (pbf: PbfReader, block: Block, visitor: ElementVisitor) => void;

const readNode: ElementReader = (pbf, block, visitor) => {
  const keys: number[] = [];
  const values: number[] = [];
  let id = 0;
  let lat = 0;
  let lon = 0;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) lat = unitsOf(pbf.readSVarint(), block.latOffset, block);
    else if (field === 9) lon = unitsOf(pbf.readSVarint(), block.lonOffset, block);
  }
  visitor.node(id, lon, lat, tagsOf(keys, values, block));
};

const readDenseNodes: ElementReader = (pbf, block, visitor) => {
  let ids: number[] = [];
  let lats: number[] = [];
  let lons: number[] = [];
  const pairs: number[] = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) ids = readDeltas(pbf);
    else if (field === 8) lats = readDeltas(pbf);
    else if (field === 9) lons = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(pairs);
  }
  let cursor = 0;
  ids.forEach((id, index) => {
    let tags: Tags | null = null;
    // Each node's keys and values end with a 0.
    for (let key; (key = pairs[cursor++]);) {
      (tags ??= {})[block.strings[key]!] = block.strings[pairs[cursor++]!]!;
    }
    const lon = unitsOf(lons[index]!, block.lonOffset, block);
    visitor.node(id, lon, unitsOf(lats[index]!, block.latOffset, block), tags);
  });
};

const readWay: ElementReader = (pbf, block, visitor) => {
  const keys: number[] = [];
  const values: number[] = [];
  let id = 0;
  let nodeIds: number[] = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) nodeIds = readDeltas(pbf);
  }
  visitor.way(id, nodeIds, tagsOf(keys, values, block));
};

const readRelation: ElementReader = (pbf, block, visitor) => {
  const keys: number[] = [];
  const values: number[] = [];
  const memberTypes: number[] = [];
  let id = 0;
  let memberIds: number[] = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 9) memberIds = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(memberTypes);
  }
  const wayIds = memberIds.filter((_, index) => memberTypes[index] === WAY_MEMBER);
  visitor.relation(id, wayIds, tagsOf(keys, values, block));
};

const ELEMENT_READERS: Record<number, ElementReader> = {
  1: readNode,
  2: readDenseNodes,
  3: readWay,
  4: readRelation,
};
