import type { Feature, Geometry } from 'geojson';
import type {
  FillLayerSpecification,
  GeoJSONSource,
  LineLayerSpecification,
  Map as MapLibre,
  Point,
} from 'maplibre-gl';
import { destination, wrapLon } from '@/core/geo/sphere';
import { colors } from '@/style/theme';
import type { LatLon } from '@/types/geo';
import type { MapArea, MapLine } from '@/types/map';
import {
  ACCURACY_OPACITY,
  AREA_FILL_OPACITY,
  AREA_OUTLINE_PX,
  LINE_WIDTH_PX,
} from './rendererContract';

const HIT_PX = 10;
const CIRCLE_SIDES = 48;
/** Wider than any line. MapLibre's own 128 px would draw most lines twice over. */
const TILE_MARGIN_PX = 16;
/** Bends under 60° are mitred, which looks the same and takes fewer triangles. */
const ROUND_LIMIT = 1.15;
const SOURCES = ['accuracy', 'areas', 'lines'] as const;
type Source = (typeof SOURCES)[number];

const stroke = { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] };
const fill = { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'opacity'] };
const rounded = {
  'line-cap': 'round',
  'line-join': 'round',
  'line-round-limit': ROUND_LIMIT,
  'line-sort-key': ['get', 'order'],
};

const LAYERS = [
  { id: 'accuracy', source: 'accuracy', type: 'fill', paint: fill },
  { id: 'areas', source: 'areas', type: 'fill', paint: fill },
  { id: 'outlines', source: 'areas', type: 'line', paint: stroke },
  {
    id: 'casings',
    source: 'lines',
    type: 'line',
    layout: rounded,
    paint: { 'line-color': colors.white, 'line-width': ['+', ['get', 'width'], 3] },
  },
  {
    id: 'lines',
    source: 'lines',
    type: 'line',
    filter: ['!', ['get', 'isDashed']],
    layout: rounded,
    paint: stroke,
  },
  {
    id: 'dashes',
    source: 'lines',
    type: 'line',
    filter: ['get', 'isDashed'],
    paint: { ...stroke, 'line-dasharray': [2, 1.5] },
  },
] as (FillLayerSpecification | LineLayerSpecification)[];

export function addShapeLayers(map: MapLibre): void {
  for (const source of SOURCES) {
    const data = { type: 'FeatureCollection' as const, features: [] };
    map.addSource(source, { type: 'geojson', data, buffer: TILE_MARGIN_PX });
  }
  LAYERS.forEach((layer) => map.addLayer(layer));
  SOURCES.forEach((source) => showSource(map, source, false));
}

/** MapLibre masks the whole canvas twice a frame for each source on show, even an empty one. */
function showSource(map: MapLibre, source: Source, isShown: boolean): void {
  for (const { id } of LAYERS.filter((layer) => layer.source === source)) {
    map.setLayoutProperty(id, 'visibility', isShown ? 'visible' : 'none');
  }
}

/** Longitudes run on past 180°, or MapLibre would draw the long way round the world. */
function coordinatesOf(points: readonly LatLon[]): number[][] {
  let lon = points[0]?.lon ?? 0;
  return points.map((point) => [(lon += wrapLon(point.lon - lon)), point.lat]);
}

const ringOf = (vertices: readonly LatLon[]): Geometry => ({
  type: 'Polygon',
  coordinates: [coordinatesOf([...vertices, vertices[0]!])],
});

function draw(map: MapLibre, source: Source, features: Omit<Feature, 'type'>[]): void {
  map.getSource<GeoJSONSource>(source)?.setData({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
  showSource(map, source, features.length > 0);
}

/** The lines on the map, from the bottom up. A line's place in this list is its feature's id. */
let drawnLines: readonly MapLine[] = [];

const isDrawnAs = (line: MapLine, drawn?: MapLine) =>
  (['id', 'points', 'color', 'widthPx', 'isDashed'] as const).every(
    (field) => line[field] === drawn?.[field],
  );

/** Sends only the lines that differ, since copying a long one to MapLibre's worker holds the page. */
export function drawLines(map: MapLibre, lines: readonly MapLine[]): void {
  const remove = drawnLines.map((_, order) => order).slice(lines.length);
  const add = lines.flatMap((line, order): Feature[] => {
    if (isDrawnAs(line, drawnLines[order])) return [];
    const { id, points, color, widthPx = LINE_WIDTH_PX, isDashed = false } = line;
    const geometry: Geometry = { type: 'LineString', coordinates: coordinatesOf(points) };
    const properties = { id, color, width: widthPx, isDashed, order };
    return [{ type: 'Feature', id: order, geometry, properties }];
  });
  drawnLines = lines;
  if (add.length + remove.length === 0) return;
  showSource(map, 'lines', lines.length > 0);
  map.getSource<GeoJSONSource>('lines')?.updateData({ remove, add });
}

/** For a map whose style was rebuilt, which may have missed the last change. */
export function clearLines(map: MapLibre): void {
  drawnLines = [];
  draw(map, 'lines', []);
}

export function drawAreas(map: MapLibre, areas: readonly MapArea[]): void {
  draw(
    map,
    'areas',
    areas.map(({ id, vertices, color, fillOpacity = AREA_FILL_OPACITY }) => ({
      geometry: ringOf(vertices),
      properties: { id, color, opacity: fillOpacity, width: AREA_OUTLINE_PX },
    })),
  );
}

export function drawAccuracy(map: MapLibre, accuracy?: { center: LatLon; radiusM: number }): void {
  if (!accuracy) return draw(map, 'accuracy', []);
  const rim = Array.from({ length: CIRCLE_SIDES }, (_, side) =>
    destination(accuracy.center, (360 * side) / CIRCLE_SIDES, accuracy.radiusM),
  );
  draw(map, 'accuracy', [
    { geometry: ringOf(rim), properties: { color: colors.blue, opacity: ACCURACY_OPACITY } },
  ]);
}

/** Has every layer draw something and clear it, on a map that is centred on 0°, 0°. */
export async function drawSamples(map: MapLibre): Promise<void> {
  const geometry = ringOf([0, 120, 240].map((deg) => destination({ lat: 0, lon: 0 }, deg, 1e6)));
  const look = { color: colors.blue, opacity: AREA_FILL_OPACITY, width: LINE_WIDTH_PX, order: 0 };
  const samples = [false, true].map((isDashed) => ({
    geometry,
    properties: { ...look, isDashed },
  }));
  for (const source of SOURCES) {
    draw(map, source, samples);
    await map.once('idle');
    draw(map, source, []);
  }
}

/** The handler of the topmost pressable line or area under the pointer. */
export function pressHandlerAt(
  map: MapLibre,
  { x, y }: Point,
  shapes: readonly (MapLine | MapArea)[],
): (() => void) | undefined {
  const pressable = shapes.filter((shape) => shape.onPress);
  if (pressable.length === 0) return undefined;
  return map
    .queryRenderedFeatures(
      [
        [x - HIT_PX, y - HIT_PX],
        [x + HIT_PX, y + HIT_PX],
      ],
      { layers: ['casings', 'areas'] },
    )
    .map((feature) => pressable.find((shape) => shape.id === feature.properties.id)?.onPress)
    .find(Boolean);
}
