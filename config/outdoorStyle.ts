/** How the Outdoor layer looks. The server draws tiles from it, and the app its legend. */
export const OUTDOOR_COLORS = {
  paper: '#FCFAF2',
  ink: '#2F2B28',
  softInk: '#5C554E',
  halo: '#FBFAF5',
  water: '#B4D9EC',
  waterEdge: '#5FA6CC',
  waterInk: '#2B6C94',
  contour: '#A07A4B',
  contourInk: '#86602F',
  hut: '#8A3F22',
  service: '#52688A',
  green: '#3E6B43',
} as const;

const { ink, softInk, halo, water, waterEdge, waterInk, hut, service, green } = OUTDOOR_COLORS;

/** Divides a tile's side, so that a pattern runs on from tile to tile. */
export const PATTERN_SIZE = 32;

/** Stroked SVG paths in a square of PATTERN_SIZE. */
export const PATTERNS = {
  dots: {
    d: 'M3 4h.2M12 2h.2M21 6h.2M29 3h.2M7 12h.2M16 11h.2M26 14h.2M2 20h.2M11 21h.2M20 19h.2M29 24h.2M6 28h.2M15 29h.2M23 27h.2',
    color: '#8F897F',
    width: 1.2,
  },
  crags: {
    d: 'M3 8l3-4 2 3M19 13l2-4 4 2M7 23l4-2 1 4M23 29l3-4 3 3',
    color: '#9A9387',
    width: 0.7,
  },
  ripples: { d: 'M2 4h7M18 12h7M6 20h7M22 28h7', color: waterEdge, width: 0.8 },
};

export interface AreaStyle {
  title: string;
  color: string;
  fromZoom: number;
  outline?: string;
  pattern?: keyof typeof PATTERNS;
}

/** Beneath the relief, from the bottom up. */
export const GROUND_STYLES = {
  farmland: { title: 'Farmland', color: '#F8F3D8', fromZoom: 10 },
  grass: { title: 'Grassland', color: '#F0F5D8', fromZoom: 8 },
  builtUp: { title: 'Built-up area', color: '#F1E7DD', fromZoom: 8 },
  scrub: { title: 'Scrub, heath', color: '#DFEAC6', fromZoom: 9 },
  forest: { title: 'Forest', color: '#CDE5B8', fromZoom: 6 },
  wetland: { title: 'Marsh', color: '#DAEBDF', fromZoom: 11, pattern: 'ripples' },
  sand: { title: 'Sand', color: '#F7EDC8', fromZoom: 10 },
  scree: { title: 'Scree', color: '#F6F2E8', fromZoom: 9, pattern: 'dots' },
  rock: { title: 'Rock', color: '#EBE5DA', fromZoom: 8, pattern: 'crags' },
  glacier: { title: 'Glacier', color: '#EDF8FD', outline: '#8CC3DE', fromZoom: 6 },
} satisfies Record<string, AreaStyle>;

/** Above the relief, which they hide. */
export const WATER_STYLES = {
  lake: { title: 'Lake, sea', color: water, outline: waterEdge, fromZoom: 6 },
} satisfies Record<string, AreaStyle>;

export const BUILT_STYLES = {
  carParkArea: { title: 'Parking area', color: '#E4E4E8', fromZoom: 15 },
  building: { title: 'Building', color: '#A2978D', fromZoom: 14 },
} satisfies Record<string, AreaStyle>;

/** Sizes are in points, at zoom 15. */
export interface Stroke {
  color: string;
  width: number;
  dash?: number[];
  opacity?: number;
  isRound?: boolean;
}

export interface LineStyle {
  title: string;
  fromZoom: number;
  casing?: Stroke;
  strokes: Stroke[];
  /** From where, and in what colour, its name is written along it. */
  name?: { fromZoom: number; color: string };
}

export const WATERWAY_STYLES = {
  seasonalStream: {
    title: 'Seasonal stream',
    fromZoom: 13,
    strokes: [{ color: waterEdge, width: 0.9, dash: [5, 2.5] }],
    name: { fromZoom: 15, color: waterInk },
  },
  stream: {
    title: 'Stream',
    fromZoom: 12,
    strokes: [{ color: waterEdge, width: 1.2 }],
    name: { fromZoom: 14, color: waterInk },
  },
  river: {
    title: 'River',
    fromZoom: 9,
    strokes: [{ color: '#74B5D8', width: 2.6 }],
    name: { fromZoom: 13, color: waterInk },
  },
} satisfies Record<string, LineStyle>;

const piste = (title: string, color: string): LineStyle => ({
  title,
  fromZoom: 13,
  strokes: [{ color, width: 4.5, opacity: 0.24 }],
  name: { fromZoom: 16, color },
});

const trail = (title: string, fromZoom: number, stroke: Stroke): LineStyle => ({
  title,
  fromZoom,
  casing: { color: '#FFFFFF', width: stroke.width + 1.8, opacity: 0.55 },
  strokes: [stroke],
  name: { fromZoom: 15, color: stroke.color },
});

const road = (title: string, fromZoom: number, width: number, color: string, edge: string) => ({
  title,
  fromZoom,
  casing: { color: edge, width: width + 1.4 },
  strokes: [{ color, width }],
  name: { fromZoom: fromZoom > 11 ? 16 : 14, color: softInk },
});

/** From the bottom up. No way is bright blue or red: those are the user's route and track. */
export const WAY_STYLES = {
  border: {
    title: 'National border',
    fromZoom: 6,
    casing: { color: '#9A7FA8', width: 7, opacity: 0.2 },
    strokes: [{ color: '#9A7FA8', width: 1, dash: [10, 3, 2, 3] }],
  },
  cliff: {
    title: 'Cliff',
    fromZoom: 14,
    strokes: [
      { color: '#7D766D', width: 0.8 },
      { color: '#7D766D', width: 4, dash: [0.8, 2.2] },
    ],
  },
  novicePiste: piste('Novice piste', '#2E8B45'),
  easyPiste: piste('Easy piste', '#3A69B0'),
  intermediatePiste: piste('Intermediate piste', '#B8453D'),
  advancedPiste: piste('Advanced piste', '#333333'),
  otherPiste: piste('Other ski route', '#B57617'),
  tunnel: {
    title: 'Tunnel',
    fromZoom: 11,
    strokes: [{ color: '#A9A197', width: 2.4, dash: [4, 3], opacity: 0.7 }],
  },
  footway: {
    title: 'Footway, cycleway',
    fromZoom: 13,
    strokes: [{ color: '#766C62', width: 1, dash: [3, 1.5] }],
  },
  track: trail('Track', 12, { color: '#85633A', width: 1.7, dash: [9, 2.5] }),
  path: trail('Path, not graded', 12, { color: '#5A5048', width: 1.15, dash: [3.5, 2] }),
  easyPath: trail('T1 easy path', 12, { color: '#43302A', width: 1.35 }),
  mountainPath: trail('T2–T3 mountain path', 12, {
    color: '#43302A',
    width: 1.6,
    dash: [6, 2.5],
  }),
  alpinePath: trail('T4–T6 alpine route', 12, {
    color: '#6A2C7E',
    width: 2.1,
    dash: [0.1, 3.8],
    isRound: true,
  }),
  viaFerrata: trail('Via ferrata', 13, { color: '#6A2C7E', width: 4, dash: [1, 2] }),
  serviceRoad: road('Service road', 14, 1.7, '#FFFFFF', '#A59D93'),
  street: road('Minor road', 12, 2.8, '#FFFFFF', '#938B81'),
  secondaryRoad: road('Secondary road', 10, 3.6, '#FEF6C3', '#968A66'),
  mainRoad: road('Main road', 7, 4.4, '#FBDD95', '#A08550'),
  motorway: road('Motorway', 6, 5, '#F5BE85', '#A2764A'),
  railway: {
    title: 'Railway',
    fromZoom: 9,
    casing: { color: '#6F6A66', width: 2.6 },
    strokes: [{ color: '#FFFFFF', width: 1.3, dash: [7, 7] }],
  },
  lift: {
    title: 'Lift, cable car',
    fromZoom: 12,
    strokes: [
      { color: '#55585E', width: 0.8 },
      { color: '#55585E', width: 3.2, dash: [0.1, 24], isRound: true },
    ],
    name: { fromZoom: 15, color: softInk },
  },
} satisfies Record<string, LineStyle>;

export const SYMBOL_SIZE = 14;

export interface SymbolStyle {
  title: string;
  /** SVG paths in a square of SYMBOL_SIZE. The first is outlined in the halo's colour. */
  shapes: { d: string; fill: string }[];
}

const symbol = (title: string, color: string, d: string, cutOut?: string): SymbolStyle => ({
  title,
  shapes: [{ d, fill: color }, ...(cutOut ? [{ d: cutOut, fill: halo }] : [])],
});
const HOUSE = 'M7 1.2 13 7h-1.7v5.3H2.7V7H1Z';

export const SYMBOL_STYLES = {
  peak: symbol('Peak', ink, 'M7 2.6 11.4 10.2H2.6Z'),
  pass: symbol(
    'Pass',
    ink,
    'M2.5 2Q6.5 7 2.5 12h1.6Q8 7 4.1 2ZM11.5 2Q7.5 7 11.5 12H9.9Q6 7 9.9 2Z',
  ),
  hut: symbol('Staffed hut', hut, HOUSE, 'M5.8 8.4h2.4v3.9H5.8Z'),
  shelter: symbol('Shelter, open hut', hut, HOUSE, 'M7 3.4l2.8 2.7v4.7H4.2V6.1Z'),
  campsite: symbol('Campsite', green, 'M7 1.5 13 12H1Z', 'M7 7 9.2 12H4.8Z'),
  spring: symbol(
    'Spring, drinking water',
    waterInk,
    'M7 1.5C8.5 4 10.5 6.3 10.5 8.6a3.5 3.5 0 0 1-7 0C3.5 6.3 5.5 4 7 1.5Z',
  ),
  viewpoint: symbol(
    'Viewpoint',
    green,
    'M7 10.5 1 7.5l1.3-2.2ZM7 10.5 3.6 3.6l2.4-.8ZM7 10.5 8 2.8l2.4.8ZM7 10.5l4.7-5.2L13 7.5Z',
  ),
  carPark: symbol(
    'Car park',
    service,
    'M3.5 2h7Q12 2 12 3.5v7Q12 12 10.5 12h-7Q2 12 2 10.5v-7Q2 2 3.5 2Z',
    'M5 10.2V3.8h2.6a2.1 2.1 0 0 1 0 4.2H6.4v2.2ZM6.4 5v1.8h1.1a.9.9 0 0 0 0-1.8Z',
  ),
} satisfies Record<string, SymbolStyle>;
