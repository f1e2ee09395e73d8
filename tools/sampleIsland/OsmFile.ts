import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Tags } from '@/server/regions/osm/features';
import { UNITS_PER_DEGREE } from '@/server/regions/osm/pbfElements';
import type { Bounds, LatLon } from '@/types/geo';

const NANO = 1e9;
const WAY_MEMBER = 1;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

function blob(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const body = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, body]);
}

/** Collects a small map and encodes it as `.osm.pbf`. Lines that share a position are joined there. */
export class OsmFile {
  private readonly nodes = new Map<string, { id: number; lat: number; lon: number; tags: Tags }>();
  private readonly ways: { refs: number[]; tags: Tags }[] = [];
  private readonly relations: { wayIds: number[]; tags: Tags }[] = [];
  private readonly strings = new Map([['', 0]]);

  addNode(position: LatLon, tags: Tags = {}): number {
    const lat = Math.round(position.lat * UNITS_PER_DEGREE);
    const lon = Math.round(position.lon * UNITS_PER_DEGREE);
    const node = this.nodes.get(`${lat},${lon}`) ?? { id: this.nodes.size + 1, lat, lon, tags: {} };
    this.nodes.set(`${lat},${lon}`, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  addWay(positions: LatLon[], tags: Tags = {}): number {
    return this.ways.push({ refs: positions.map((position) => this.addNode(position)), tags });
  }

  /** The first ring is the outer one. */
  addMultipolygon(rings: LatLon[][], tags: Tags) {
    const wayIds = rings.map((ring) => this.addWay(ring));
    this.relations.push({ wayIds, tags: { type: 'multipolygon', ...tags } });
  }

  encode({ w, e, n, s }: Bounds): Buffer {
    const header = message((pbf) => {
      const box = message((inner) =>
        [w, e, n, s].forEach((edge, index) =>
          inner.writeSVarintField(index + 1, Math.round(edge * NANO)),
        ),
      );
      pbf.writeBytesField(1, box);
      pbf.writeStringField(4, 'OsmSchema-V0.6');
      pbf.writeStringField(4, 'DenseNodes');
    });
    const groups = [this.nodeGroup(), this.wayGroup(), this.relationGroup()];
    const stringTable = message((pbf) => {
      for (const text of this.strings.keys()) pbf.writeStringField(1, text);
    });
    const blocks = groups.map((group) =>
      message((pbf) => {
        pbf.writeBytesField(1, stringTable);
        pbf.writeBytesField(2, group);
      }),
    );
    return Buffer.concat([
      blob('OSMHeader', header),
      ...blocks.map((block) => blob('OSMData', block)),
    ]);
  }

  private stringIds(texts: string[]): number[] {
    return texts.map((text) => {
      if (!this.strings.has(text)) this.strings.set(text, this.strings.size);
      return this.strings.get(text)!;
    });
  }

  private element(id: number, tags: Tags, writeRest: (pbf: PbfWriter) => void): Uint8Array {
    return message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, this.stringIds(Object.keys(tags)));
      pbf.writePackedVarint(3, this.stringIds(Object.values(tags)));
      writeRest(pbf);
    });
  }

  private nodeGroup(): Uint8Array {
    const nodes = [...this.nodes.values()];
    const dense = message((pbf) => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => lat)));
      pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => lon)));
      pbf.writePackedVarint(
        10,
        nodes.flatMap(({ tags }) => [...this.stringIds(Object.entries(tags).flat()), 0]),
      );
    });
    return message((pbf) => pbf.writeBytesField(2, dense));
  }

  private wayGroup(): Uint8Array {
    return message((group) =>
      this.ways.forEach(({ refs, tags }, index) => {
        const way = this.element(index + 1, tags, (pbf) => pbf.writePackedSVarint(8, deltas(refs)));
        group.writeBytesField(3, way);
      }),
    );
  }

  private relationGroup(): Uint8Array {
    return message((group) =>
      this.relations.forEach(({ wayIds, tags }, index) => {
        const relation = this.element(index + 1, tags, (pbf) => {
          pbf.writePackedVarint(
            8,
            this.stringIds(wayIds.map((_, ring) => (ring ? 'inner' : 'outer'))),
          );
          pbf.writePackedSVarint(9, deltas(wayIds));
          pbf.writePackedVarint(
            10,
            wayIds.map(() => WAY_MEMBER),
          );
        });
        group.writeBytesField(4, relation);
      }),
    );
  }
}
