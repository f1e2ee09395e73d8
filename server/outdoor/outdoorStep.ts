import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { boundsOf, centerOf, contains, widthDeg } from '@/core/geo/bounds';
import { metresPerPixel } from '@/core/geo/mercator';
import { simplify } from '@/core/geo/simplify';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import type { ImportedGround, ImportStep } from '@/server/regions/importStep';
import type { OsmFeature, PolygonRings, Position, Tags } from '@/server/regions/osm/features';
import { positionInside } from '@/server/search/placeOfFeature';
import type { LatLon } from '@/types/geo';
import {
  DETAIL_ZOOMS,
  labelFile,
  MAX_ZOOM,
  MIN_ZOOM,
  project,
  READY_FILE,
  themeFile,
} from './mapFiles';
import { hasMapnik } from './mapnik';
import { areaDrawings, lineDrawings, type Drawing } from './prepare/classify';
import { FeatureFiles } from './prepare/FeatureFiles';
import { labelOf, nameOf, type Label } from './prepare/labels';
import { placeLabels } from './prepare/placeLabels';
import { Sea } from './prepare/Sea';
import { passageHeadingDeg, wayFinder } from './prepare/surroundings';

const TOLERANCE_PX = 0.3;
const SMALLEST_AREA_PX = 1.5;

const toLatLon = ([lon, lat]: Position): LatLon => ({ lat, lon });

/** The middle of a shape's box, and the side of a square as large as that box. */
function measure(points: LatLon[]) {
  const bounds = boundsOf(points);
  const center = centerOf(bounds);
  const squareDeg =
    widthDeg(bounds) * Math.cos(center.lat * RADIANS_PER_DEGREE) * (bounds.n - bounds.s);
  return { ...center, widthM: Math.sqrt(squareDeg) * METRES_PER_DEGREE };
}

function outline(points: LatLon[], zoom: number) {
  return simplify(points, TOLERANCE_PX * metresPerPixel(points[0]!.lat, zoom)).map(project);
}

/** Sorts a region's features into the indexed files that the renderer draws from. */
class OutdoorStep implements ImportStep {
  private readonly files: FeatureFiles;
  private readonly labels: Label[] = [];
  private readonly sea = new Sea();

  constructor(private readonly folder: string) {
    this.files = new FeatureFiles(folder);
  }

  add(feature: OsmFeature) {
    const { tags } = feature;
    if (feature.type === 'node')
      return this.addLabel(tags, () => ({ ...toLatLon(feature.position), widthM: 0 }));
    if (feature.type === 'area') return this.addArea(tags, feature.polygons);

    const { positions, isClosed } = feature;
    if (isClosed) this.addArea(tags, [[positions]]);
    if (tags.highway) this.sea.addLand(positions[0]!);
    if (tags.natural === 'coastline') {
      this.sea.addCoastline(positions);
      this.addLine({ theme: 'water', kind: 'coast', fromZoom: MIN_ZOOM }, '', positions);
    }
    for (const drawing of lineDrawings(tags)) {
      const isNumbered = tags.ref && drawing.fromZoom < 11;
      this.addLine(drawing, nameOf(isNumbered ? { name: tags.ref! } : tags), positions);
    }
  }

  async finish({ bounds, terrain, report }: ImportedGround) {
    report('Preparing the Outdoor map');
    const labels = this.labels.filter((label) => contains(bounds, label));
    // Terrain sets have no files for the open sea. That tells only where no file for land is missing.
    const hasAllTerrain = labels.every(({ lat, lon }) => terrain.heightAt(lat, lon) !== null);
    const isAtSeaLevel = (lat: number, lon: number) => {
      const heightM = terrain.heightAt(lat, lon);
      return heightM === null ? hasAllTerrain : heightM <= 0;
    };
    for (const rings of this.sea.areas(bounds, isAtSeaLevel)) {
      // Mapnik fills even-odd across the parts of a shape, so islands need not be sorted into holes.
      const parts = rings.map((ring) => [ring]);
      this.addPolygons({ theme: 'sea', kind: 'sea', fromZoom: MIN_ZOOM }, parts);
    }
    await this.files.close();

    const waysFile = join(this.folder, themeFile('ways', MAX_ZOOM));
    const waysAround = existsSync(waysFile) ? wayFinder(waysFile) : () => [];
    for (const { label, zoom, text, offsetPx } of placeLabels(labels, bounds, waysAround)) {
      const [dx, dy] = offsetPx;
      const turn = label.kind === 'pass' ? passageHeadingDeg(terrain, label) : 0;
      const point = { type: 'Point' as const, coordinates: project(label) };
      this.files.add(labelFile(zoom), point, { kind: label.kind, text, dx, dy, turn });
    }
    await this.files.close();
    await writeFile(join(this.folder, READY_FILE), '');
  }

  private addLabel(...source: Parameters<typeof labelOf>) {
    const label = labelOf(...source);
    if (label) this.labels.push(label);
  }

  private addArea(tags: Tags, polygons: PolygonRings[]) {
    const [largest] = polygons;
    if (!largest) return;
    this.addLabel(tags, () => ({
      ...measure(largest[0]!.map(toLatLon)),
      ...toLatLon(positionInside(largest)),
    }));
    for (const drawing of areaDrawings(tags)) {
      for (const polygon of polygons) this.addPolygons(drawing, [polygon]);
    }
  }

  private addPolygons({ theme, kind, fromZoom }: Drawing, polygons: PolygonRings[]) {
    const measured = polygons.map((rings) =>
      rings.map((ring) => ring.map(toLatLon)).map((points) => ({ points, ...measure(points) })),
    );
    for (const zoom of DETAIL_ZOOMS.filter((detailZoom) => detailZoom >= fromZoom)) {
      const coordinates = measured
        .map((rings) =>
          rings
            .filter(({ widthM, lat }) => widthM > SMALLEST_AREA_PX * metresPerPixel(lat, zoom))
            .map(({ points }) => outline(points, zoom))
            .filter((ring) => ring.length > 3),
        )
        .filter((rings) => rings.length > 0);
      if (coordinates.length === 0) continue;
      this.files.add(themeFile(theme, zoom), { type: 'MultiPolygon', coordinates }, { kind });
    }
  }

  private addLine({ theme, kind, fromZoom }: Drawing, name: string, positions: Position[]) {
    const points = positions.map(toLatLon);
    for (const zoom of DETAIL_ZOOMS.filter((detailZoom) => detailZoom >= fromZoom)) {
      const line = { type: 'LineString' as const, coordinates: outline(points, zoom) };
      this.files.add(themeFile(theme, zoom), line, { kind, name });
    }
  }
}

export function createOutdoorStep(folder: string): ImportStep {
  if (hasMapnik()) return new OutdoorStep(folder);
  return {
    add: () => undefined,
    finish: async ({ report }) =>
      report('Mapnik is not installed, so this region gets no Outdoor map'),
  };
}
