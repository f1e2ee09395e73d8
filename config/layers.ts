const box = (w: number, s: number, e: number, n: number) => ({ s, w, n, e });

export const OUTDOOR_LAYER_ID = 'outdoor';
export const WORLD_LAYER_ID = 'osm';

const OSM_CREDIT = '© OpenStreetMap contributors';

/** Drawn by our server, which lists it once it has a region and gives it its coverage. */
export const OUTDOOR_LAYER = {
  id: OUTDOOR_LAYER_ID,
  title: 'Outdoor',
  region: 'Our own map',
  urlTemplate: '/tiles/outdoor/{z}/{x}/{y}',
  minZoom: 6,
  maxZoom: 17,
  tileSizePx: 512 as const,
  coverageNote: 'The regions that this server holds',
  attribution: OSM_CREDIT,
  offlineAllowed: true,
};

const community = (id: string, title: string, urlTemplate: string, credit?: string) => ({
  id,
  title,
  region: 'Worldwide',
  urlTemplate,
  minZoom: 0,
  attribution: credit ? `${OSM_CREDIT}, ${credit}` : OSM_CREDIT,
  coverageNote: 'Worldwide',
  offlineNote: 'It runs on volunteers’ servers, whose rules forbid bulk downloads.',
});

const waymarked = (id: string, title: string, path: string) => ({
  ...community(
    id,
    title,
    `https://tile.waymarkedtrails.org/${path}/{z}/{x}/{y}.png`,
    '© waymarkedtrails.org (CC-BY-SA)',
  ),
  maxZoom: 18,
  isOverlay: true,
});

const usgs = (id: string, title: string, service: string) => ({
  id,
  title,
  region: 'United States',
  urlTemplate: `https://basemap.nationalmap.gov/arcgis/rest/services/${service}/MapServer/tile/{z}/{y}/{x}`,
  minZoom: 2,
  maxZoom: 16,
  attribution: 'U.S. Geological Survey, National Geospatial Program',
  coverage: [
    box(-125, 24, -66.93, 49.44),
    box(-179.93, 50.83, -129.96, 71.98),
    box(-160.29, 18.87, -154.74, 22.25),
    box(-68.03, 17.62, -64.54, 18.54),
  ],
  coverageNote: 'All 50 states and Puerto Rico',
  offlineAllowed: true,
});

// One box round the mainland would claim northern Spain and most of Switzerland.
const FRANCE_IN_EUROPE = [
  box(-6.3, 47.4, 8.3, 51.33),
  box(-6.3, 44.4, 7.2, 47.4),
  box(-1.85, 42.3, 7.8, 44.4),
  box(8.4, 41.28, 9.8, 43.1),
];
const FRANCE = [
  ...FRANCE_IN_EUROPE,
  box(-61.93, 15.74, -60.88, 16.59),
  box(-61.28, 14.37, -60.72, 14.9),
  box(-54.81, 2.03, -51.52, 6),
  box(55.09, -21.5, 55.97, -20.77),
  box(44.92, -13.12, 45.35, -12.57),
  box(-56.46, 46.7, -55.97, 47.18),
];

/** The query of the French agency's tile service, for its open and restricted layers alike. */
export const ignQuery = (layer: string, format: string) =>
  `SERVICE=WMTS&VERSION=1.0.0&REQUEST=GetTile&LAYER=${layer}&STYLE=normal&FORMAT=${format}` +
  '&TILEMATRIXSET=PM&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}';

const french = (id: string, title: string) => ({
  id,
  title,
  region: 'France',
  minZoom: 0,
  attribution: '© IGN',
  coverage: FRANCE,
  coverageNote: 'France and overseas',
});

const frenchOpen = (id: string, title: string, layer: string, format: string) => ({
  ...french(id, title),
  urlTemplate: `https://data.geopf.fr/wmts?${ignQuery(layer, format)}`,
  offlineAllowed: true,
});

const frenchAddon = (id: string, title: string) => ({
  ...french(id, title),
  urlTemplate: `/tiles/${id}/{z}/{x}/{y}`,
  requires: 'frenchAddon' as const,
  offlineNote: 'IGN’s licence covers viewing it, but not downloading it.',
});

const swiss = (id: string, title: string, layer: string, extension: string) => ({
  id,
  title,
  region: 'Switzerland',
  urlTemplate: `https://wmts.geo.admin.ch/1.0.0/${layer}/default/current/3857/{z}/{x}/{y}.${extension}`,
  minZoom: 2,
  maxZoom: 18,
  attribution: '© swisstopo',
  coverage: [box(5.95, 45.81, 10.5, 47.81)],
  coverageNote: 'Switzerland and Liechtenstein',
  offlineNote: 'swisstopo allows downloads from its map service only by agreement.',
  noTileStatuses: [204, 400, 404],
});

const spanish = (id: string, title: string, path: string, layer: string) => ({
  id,
  title,
  region: 'Spain',
  urlTemplate:
    `https://www.ign.es/wmts/${path}?service=WMTS&request=GetTile&version=1.0.0&layer=${layer}` +
    '&style=default&format=image/jpeg&tilematrixset=GoogleMapsCompatible' +
    '&TileMatrix={z}&TileRow={y}&TileCol={x}',
  minZoom: 4,
  attribution: '© Instituto Geográfico Nacional, CC BY 4.0 scne.es',
  coverage: [
    box(-9.31, 36, -1.6, 43.81),
    box(-1.6, 36, 4.4, 43.3),
    box(-5.45, 35.2, -2.9, 36),
    box(-18.17, 27.63, -13.41, 29.32),
  ],
  coverageNote: 'Mainland, Balearics and Canaries',
  offlineAllowed: true,
});

/** In the picker's order. Fields left out take the defaults of `mapLayerSchema`. */
export const BUNDLED_LAYERS = [
  {
    ...community(WORLD_LAYER_ID, 'OpenStreetMap', 'https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
    maxZoom: 19,
  },
  {
    ...community(
      'opentopomap',
      'OpenTopoMap',
      'https://a.tile.opentopomap.org/{z}/{x}/{y}.png',
      'SRTM, style © OpenTopoMap (CC-BY-SA)',
    ),
    maxZoom: 17,
    coverageNote: 'Worldwide, with gaps when zoomed in',
  },
  {
    ...community(
      'cyclosm',
      'CyclOSM',
      'https://a.tile-cyclosm.openstreetmap.fr/cyclosm/{z}/{x}/{y}.png',
      'CyclOSM, hosted by OSM France',
    ),
    maxZoom: 20,
  },
  waymarked('hiking-routes', 'Hiking routes', 'hiking'),
  waymarked('cycling-routes', 'Cycling routes', 'cycling'),
  waymarked('mtb-routes', 'Mountain bike routes', 'mtb'),
  waymarked('ski-routes', 'Ski routes', 'slopes'),
  {
    ...community(
      'opensnowmap',
      'Pistes and lifts',
      'https://tiles.opensnowmap.org/pistes/{z}/{x}/{y}.png',
      '© www.opensnowmap.org (CC-BY-SA)',
    ),
    minZoom: 9,
    maxZoom: 18,
    isOverlay: true,
  },

  usgs('usgs-topo', 'USGS Topo', 'USGSTopo'),
  usgs('usgs-imagery', 'USGS Imagery', 'USGSImageryTopo'),

  {
    ...frenchOpen('ign-plan', 'Plan IGN', 'GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2', 'image/png'),
    maxZoom: 19,
  },
  {
    ...frenchOpen('ign-photos', 'IGN aerial photos', 'ORTHOIMAGERY.ORTHOPHOTOS', 'image/jpeg'),
    maxZoom: 19,
  },
  { ...frenchAddon('ign-maps', 'IGN standard maps'), maxZoom: 18 },
  { ...frenchAddon('ign-scan25', 'IGN 1:25,000'), minZoom: 6, maxZoom: 16 },
  {
    ...frenchAddon('ign-oaci', 'IGN aeronautical chart'),
    minZoom: 6,
    maxZoom: 11,
    coverage: FRANCE_IN_EUROPE,
    coverageNote: 'Mainland and Corsica',
  },
  {
    ...frenchOpen(
      'ign-slopes',
      'IGN steep slopes',
      'GEOGRAPHICALGRIDSYSTEMS.SLOPES.MOUNTAIN',
      'image/png',
    ),
    maxZoom: 17,
    isOverlay: true,
    coverageNote: 'French mountains',
  },

  swiss('swisstopo', 'swisstopo', 'ch.swisstopo.pixelkarte-farbe', 'jpeg'),
  swiss('swisstopo-winter', 'swisstopo winter', 'ch.swisstopo.pixelkarte-farbe-winter', 'jpeg'),
  {
    ...swiss('swisstopo-photos', 'swisstopo aerial photos', 'ch.swisstopo.swissimage', 'jpeg'),
    maxZoom: 19,
  },
  {
    ...swiss(
      'swisstopo-hiking',
      'Swiss hiking trails',
      'ch.swisstopo.swisstlm3d-wanderwege',
      'png',
    ),
    isOverlay: true,
  },
  {
    ...swiss('swisstopo-ski', 'Swiss ski tours', 'ch.swisstopo-karto.skitouren', 'png'),
    maxZoom: 17,
    isOverlay: true,
  },
  {
    ...swiss(
      'swisstopo-slopes',
      'Swiss slopes over 30°',
      'ch.swisstopo.hangneigung-ueber_30',
      'png',
    ),
    maxZoom: 17,
    isOverlay: true,
  },

  { ...spanish('spain-mtn', 'IGN España topographic', 'mapa-raster', 'MTN'), maxZoom: 20 },
  { ...spanish('spain-base', 'IGN España base map', 'ign-base', 'IGNBaseTodo'), maxZoom: 17 },
  {
    ...spanish('spain-photos', 'PNOA aerial photos', 'pnoa-ma', 'OI.OrthoimageCoverage'),
    maxZoom: 19,
  },
];
