export type Tags = Record<string, string>;
export type Position = [lon: number, lat: number];
/** The outer ring, then its holes. Every ring ends where it starts. */
export type PolygonRings = Position[][];

export interface OsmNode {
  type: 'node';
  id: number;
  tags: Tags;
  position: Position;
}

/** A way that leaves the extract and comes back arrives in pieces that share its id. */
export interface OsmWay {
  type: 'way';
  id: number;
  tags: Tags;
  positions: Position[];
  isClosed: boolean;
}

/** A multipolygon relation. An area drawn as one closed way arrives as a way. */
export interface OsmArea {
  type: 'area';
  id: number;
  tags: Tags;
  polygons: PolygonRings[];
}

export type OsmFeature = OsmNode | OsmWay | OsmArea;

export const isSamePosition = (a: Position, b: Position) => a[0] === b[0] && a[1] === b[1];
