import { describe, expect, test } from 'vitest';
import { OUTDOOR_LAYER } from '@/config/layers';
import { visibleBounds } from '@/core/geo/camera';
import { mapLayerSchema } from '@/types/layers';
import { adviseOnLayer } from './advice';
import { countColumns, tileUrl } from './grid';
import { bundledLayers, defaultBaseLayer, groupByRegion } from './layerChoice';
import { estimateRegion, layerToDownload, planRegion } from './regionPlan';

const ANDORRA = { s: 42.42, w: 1.4, n: 42.66, e: 1.79 };
const layers = [
  mapLayerSchema.parse({ ...OUTDOOR_LAYER, coverage: [ANDORRA] }),
  ...bundledLayers(),
];
const layer = (id: string) => layers.find((other) => other.id === id);
const isLocked = ({ requires }) => requires !== 'none';
function viewOf(lat: number, lon: number, zoom = 13) {
  const camera = { center: { lat, lon }, zoom, headingDeg: 0 };
  return { ...camera, bounds: visibleBounds(camera, { width: 390, height: 844 }) };
}

test('each layer builds the URL that its provider documents', () => {
  const usgs = 'https://basemap.nationalmap.gov/arcgis/rest/services';
  const swiss = (name: string, extension: string) =>
    `https://wmts.geo.admin.ch/1.0.0/${name}/default/current/3857/12/2130/1445.${extension}`;
  const french = (name: string, format: string) =>
    `https://data.geopf.fr/wmts?SERVICE=WMTS&VERSION=1.0.0&REQUEST=GetTile&LAYER=${name}&STYLE=normal&FORMAT=${format}&TILEMATRIXSET=PM&TILEMATRIX=12&TILEROW=1445&TILECOL=2130`;
  const spanish = (path: string, name: string) =>
    `https://www.ign.es/wmts/${path}?service=WMTS&request=GetTile&version=1.0.0&layer=${name}&style=default&format=image/jpeg&tilematrixset=GoogleMapsCompatible&TileMatrix=12&TileRow=1445&TileCol=2130`;
  const built = layers.map(({ id, urlTemplate }) => [
    id,
    tileUrl(urlTemplate, { z: 12, x: 2130, y: 1445 }),
  ]);
  expect(Object.fromEntries(built)).toEqual({
    outdoor: '/tiles/outdoor/12/2130/1445',
    osm: 'https://tile.openstreetmap.org/12/2130/1445.png',
    opentopomap: 'https://a.tile.opentopomap.org/12/2130/1445.png',
    cyclosm: 'https://a.tile-cyclosm.openstreetmap.fr/cyclosm/12/2130/1445.png',
    'hiking-routes': 'https://tile.waymarkedtrails.org/hiking/12/2130/1445.png',
    'cycling-routes': 'https://tile.waymarkedtrails.org/cycling/12/2130/1445.png',
    'mtb-routes': 'https://tile.waymarkedtrails.org/mtb/12/2130/1445.png',
    'ski-routes': 'https://tile.waymarkedtrails.org/slopes/12/2130/1445.png',
    opensnowmap: 'https://tiles.opensnowmap.org/pistes/12/2130/1445.png',
    'usgs-topo': `${usgs}/USGSTopo/MapServer/tile/12/1445/2130`,
    'usgs-imagery': `${usgs}/USGSImageryTopo/MapServer/tile/12/1445/2130`,
    'ign-plan': french('GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2', 'image/png'),
    'ign-photos': french('ORTHOIMAGERY.ORTHOPHOTOS', 'image/jpeg'),
    'ign-slopes': french('GEOGRAPHICALGRIDSYSTEMS.SLOPES.MOUNTAIN', 'image/png'),
    'ign-maps': '/tiles/ign-maps/12/2130/1445',
    'ign-scan25': '/tiles/ign-scan25/12/2130/1445',
    'ign-oaci': '/tiles/ign-oaci/12/2130/1445',
    swisstopo: swiss('ch.swisstopo.pixelkarte-farbe', 'jpeg'),
    'swisstopo-winter': swiss('ch.swisstopo.pixelkarte-farbe-winter', 'jpeg'),
    'swisstopo-photos': swiss('ch.swisstopo.swissimage', 'jpeg'),
    'swisstopo-hiking': swiss('ch.swisstopo.swisstlm3d-wanderwege', 'png'),
    'swisstopo-ski': swiss('ch.swisstopo-karto.skitouren', 'png'),
    'swisstopo-slopes': swiss('ch.swisstopo.hangneigung-ueber_30', 'png'),
    'spain-mtn': spanish('mapa-raster', 'MTN'),
    'spain-base': spanish('ign-base', 'IGNBaseTodo'),
    'spain-photos': spanish('pnoa-ma', 'OI.OrthoimageCoverage'),
  });
});

test('only layers whose provider allows it can be downloaded', () => {
  expect(
    layers
      .filter((each) => each.offlineAllowed)
      .map(({ id }) => id)
      .join(' '),
  ).toBe(
    'outdoor usgs-topo usgs-imagery ign-plan ign-photos ign-slopes spain-mtn spain-base spain-photos',
  );
});

test('a newcomer sees our own map where there is one, and otherwise OpenStreetMap', () => {
  const views = [
    viewOf(42.55, 1.55),
    viewOf(42.41, 1.55),
    viewOf(42.55, 1.55, 4),
    viewOf(41.4, 2.2, 7),
    viewOf(46, 7),
  ];
  expect(views.map((view) => defaultBaseLayer(layers, view).id)).toEqual([
    'outdoor',
    'outdoor',
    'osm',
    'osm',
    'osm',
  ]);
});

test('the picker lists the local agency first', () => {
  const groups = groupByRegion(layers, viewOf(36.58, -118.29).bounds).map(([region]) => region);
  expect(groups.slice(0, 2)).toEqual(['United States', 'Worldwide']);
});

test.each([
  ['Mount Whitney', 36.58, -118.29, 'usgs-topo'],
  ['Chamonix', 45.92, 6.87, 'ign-plan'],
  ['Toulouse', 43.6, 1.44, 'ign-plan'],
  ['Réunion', -21.1, 55.48, 'ign-plan'],
  ['the Picos de Europa', 43.2, -4.85, 'spain-mtn'],
  ['Barcelona', 41.4, 2.17, 'spain-mtn'],
  ['Andorra', 42.55, 1.55, 'outdoor'],
  ['Zermatt', 46.02, 7.75, undefined],
])('in place of OpenStreetMap, the download for %s is preselected', (_, lat, lon, id) => {
  expect(layerToDownload(layers, layer('osm'), viewOf(lat, lon).bounds, isLocked)?.id).toBe(id);
});

describe('a region', () => {
  const [base, overlay] = [layer('ign-plan'), { ...layer('ign-slopes'), maxZoom: 12 }];
  const area = { bounds: viewOf(45.92, 6.87).bounds };

  test('keeps to zoom 16 and to each layer’s own range, and has the tiles that were announced', () => {
    const zooms = { minZoom: 10, maxZoom: 19 };
    const { columns } = planRegion(area, base, overlay, zooms);
    const deepest = (id) =>
      Math.max(...columns.filter(({ layerId }) => layerId === id).map(({ z }) => z));
    expect([deepest('ign-plan'), deepest('ign-slopes')]).toEqual([16, 12]);
    expect(estimateRegion(area, [base, overlay], zooms, []).tileCount).toBe(countColumns(columns));
  });

  test('is sized at 30 kB a tile until the layer’s real tiles say otherwise', () => {
    const meanWith = (totals) => {
      const { bytes, tileCount } = estimateRegion(
        area,
        [base],
        { minZoom: 10, maxZoom: 14 },
        totals,
      );
      return bytes / tileCount;
    };
    expect(meanWith([])).toBe(30_000);
    expect(meanWith([{ layerId: base.id, images: 1980, bytes: 1980 * 10_000 }])).toBe(10_200);
  });
});

describe('advice', () => {
  const chamonix = viewOf(45.92, 6.87);
  const downloaded = (layerId: string) => [{ layerId, bbox: chamonix.bounds }];
  const advise = (id: string, viewport, more = {}) => {
    const advice = adviseOnLayer({
      base: layer(id),
      layers,
      regions: [],
      viewport,
      isOnline: true,
      isLocked,
      ...more,
    });
    return advice && [advice.problem, advice.offer?.id];
  };

  test('offers a free layer that covers the view', () => {
    expect(advise('ign-plan', chamonix)).toBeNull();
    expect(advise('usgs-topo', viewOf(40.4, -3.7))).toEqual(['uncovered', 'spain-mtn']);
    expect(advise('usgs-topo', viewOf(28, 87))).toEqual(['uncovered', 'osm']);
    expect(advise('outdoor', viewOf(42.5, 1.5, 3))).toEqual(['tooFarOut', 'osm']);
    expect(advise('ign-scan25', viewOf(45, 6))).toEqual(['locked', 'ign-plan']);
  });

  test('offline, points to what was downloaded and never away from it', () => {
    const offline = { isOnline: false, regions: downloaded('ign-scan25') };
    expect(advise('osm', chamonix, offline)).toEqual(['downloadedElsewhere', 'ign-scan25']);
    expect(advise('ign-scan25', chamonix, offline)).toBeNull();
  });
});
