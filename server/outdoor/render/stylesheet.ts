import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  BUILT_STYLES,
  GROUND_STYLES,
  OUTDOOR_COLORS,
  SYMBOL_STYLES,
  WATER_STYLES,
  WATERWAY_STYLES,
  WAY_STYLES,
  type AreaStyle,
  type LineStyle,
  type Stroke,
} from '@/config/outdoorStyle';
import {
  FONTS,
  LABEL_REACH_PX,
  LABEL_STYLES,
  textSize,
  type LabelKind,
} from '@/server/outdoor/labelStyles';
import { labelFile, PROJECTION, themeFile } from '@/server/outdoor/mapFiles';
import { symbolFile } from './symbolFiles';

export const CONTOUR_LABEL_STYLE = 'contourLabels';

const LINE_SCALE: Record<number, number> = {
  10: 0.42,
  11: 0.5,
  12: 0.6,
  13: 0.75,
  14: 0.88,
  15: 1,
  16: 1.2,
  17: 1.5,
};
const FARTHEST_LINE_SCALE = 0.33;
const PATTERNS_FROM_ZOOM = 14;

export interface Sources {
  zoom: number;
  mapFolders: string[];
  symbolFolder: string;
}

/** One pass over a file's features for each of its styles, in order. A style is a list of rules. */
interface Layer {
  file: string;
  styles: string[];
  reachPx?: number;
}

type Attributes = Record<string, string | number | boolean | undefined>;

const escapeXml = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function tag(name: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).filter(([, value]) => value !== undefined);
  const written = pairs.map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`);
  return `<${name}${written.join('')}>${content}</${name}>`;
}

const rule = (kind: string, symbolizers: string, condition = '') =>
  `<Rule><Filter>[kind] = '${kind}'${condition}</Filter>${symbolizers}</Rule>`;

const shownAt = <Style extends { fromZoom: number }>(styles: Record<string, Style>, zoom: number) =>
  Object.entries(styles).filter(([, { fromZoom }]) => fromZoom <= zoom);

function line({ color, width, dash, opacity, isRound }: Stroke, zoom: number): string {
  const scale = LINE_SCALE[zoom] ?? FARTHEST_LINE_SCALE;
  return tag('LineSymbolizer', {
    stroke: color,
    'stroke-width': width * scale,
    'stroke-opacity': opacity,
    'stroke-dasharray': dash?.map((length) => length * scale).join(','),
    'stroke-linecap': isRound || !(dash || opacity) ? 'round' : 'butt',
    'stroke-linejoin': 'round',
    // Clipping would start the dashes afresh in each block.
    clip: !dash,
  });
}

function text(content: string, attributes: Attributes): string {
  const halo = { 'halo-fill': OUTDOOR_COLORS.halo, 'halo-radius': 1.3, 'halo-opacity': 0.85 };
  return tag('TextSymbolizer', { ...halo, ...attributes }, content);
}

/** Kept inside the block, since the next block may find no room for the same name. */
function nameAlongLine(attributes: Attributes): string {
  return text('[name]', {
    placement: 'line',
    'avoid-edges': true,
    clip: true,
    'max-char-angle-delta': 18,
    'face-name': FONTS.italic,
    size: 9.5,
    ...attributes,
  });
}

const areaFill = ({ color }: AreaStyle) =>
  tag('PolygonSymbolizer', { fill: color, gamma: 0.7, clip: true });

function areaDetail({ outline, pattern }: AreaStyle, { zoom, symbolFolder }: Sources): string {
  const texture =
    pattern && zoom >= PATTERNS_FROM_ZOOM
      ? tag('PolygonPatternSymbolizer', { file: symbolFile(symbolFolder, pattern), clip: true })
      : '';
  return texture + (outline ? line({ color: outline, width: 0.8 }, zoom) : '');
}

function areaStyles(
  styles: Record<string, AreaStyle>,
  sources: Sources,
  symbolizersOf = (style: AreaStyle) => areaFill(style) + areaDetail(style, sources),
): string[] {
  return shownAt(styles, sources.zoom).flatMap(([kind, style]) => {
    const symbolizers = symbolizersOf(style);
    return symbolizers ? rule(kind, symbolizers) : [];
  });
}

/** Casings go above pistes but beneath every track and road, so that these join up at junctions. */
function lineStyles(styles: Record<string, LineStyle>, zoom: number): string[] {
  const shown = shownAt(styles, zoom);
  const strokesOf = ([kind, { strokes }]: [string, LineStyle]) =>
    rule(kind, strokes.map((stroke) => line(stroke, zoom)).join(''));
  const firstWay = Math.max(
    0,
    shown.findIndex(([kind]) => kind === 'track'),
  );
  return [
    ...shown.slice(0, firstWay).map(strokesOf),
    ...shown.flatMap(([kind, { casing }]) => (casing ? rule(kind, line(casing, zoom)) : [])),
    ...shown.slice(firstWay).map(strokesOf),
  ];
}

function lineNameStyles(styles: Record<string, LineStyle>, zoom: number): string[] {
  const rules = Object.entries(styles).flatMap(([kind, { name }]) => {
    if (!name || zoom < name.fromZoom) return [];
    const beside = {
      dy: 5,
      simplify: 8,
      smooth: 0.6,
      spacing: 420,
      'repeat-distance': 260,
      margin: 3,
    };
    // Mapnik lays out a line even when there is nothing to write on it.
    return rule(kind, nameAlongLine({ fill: name.color, ...beside }), " and [name] != ''");
  });
  return rules.length > 0 ? [rules.join('')] : [];
}

/** The import has placed these, so that they are drawn whatever else is there. */
function pointLabelStyle({ zoom, symbolFolder }: Sources): string {
  const rules = Object.entries(LABEL_STYLES).map(([kind, { font, color }]) => {
    const marker = tag('MarkersSymbolizer', {
      file: symbolFile(symbolFolder, kind),
      transform: 'rotate([turn])',
      'allow-overlap': true,
    });
    const name = text('[text]', {
      'face-name': FONTS[font],
      size: textSize(kind as LabelKind, zoom),
      fill: color,
      dx: '[dx]',
      dy: '[dy]',
      'horizontal-alignment': 'middle',
      'vertical-alignment': 'middle',
      'justify-alignment': 'center',
      'allow-overlap': true,
    });
    return rule(kind, (kind in SYMBOL_STYLES ? marker : '') + name);
  });
  return rules.join('');
}

function stylesheet(
  layers: Layer[],
  { mapFolders }: Sources,
  attributes: Attributes,
  extra = '',
): string {
  const parts = layers.flatMap(({ file, styles, reachPx }, layerIndex) => {
    const names = styles.map((_, index) => `style-${layerIndex}-${index}`);
    const paths = mapFolders.map((folder) => join(folder, file)).filter((path) => existsSync(path));
    const datasource = (path: string) =>
      tag(
        'Datasource',
        {},
        tag('Parameter', { name: 'type' }, 'geojson') +
          tag('Parameter', { name: 'file' }, escapeXml(path)),
      );
    return [
      ...styles.map((rules, index) =>
        tag('Style', { name: names[index], 'filter-mode': 'first' }, rules),
      ),
      ...paths.map((path) =>
        tag(
          'Layer',
          { name: file, srs: PROJECTION, 'cache-features': true, 'buffer-size': reachPx },
          names.map((name) => tag('StyleName', {}, name)).join('') + datasource(path),
        ),
      ),
    ];
  });
  return tag('Map', { srs: PROJECTION, 'buffer-size': 16, ...attributes }, extra + parts.join(''));
}

/** The flat colours beneath the relief. */
export function groundStylesheet(sources: Sources): string {
  const ground = {
    file: themeFile('ground', sources.zoom),
    styles: areaStyles(GROUND_STYLES, sources, areaFill),
  };
  return stylesheet([ground], sources, { 'background-color': OUTDOOR_COLORS.paper });
}

/** What lies above the relief. */
export function featureStylesheet(sources: Sources): string {
  const { zoom } = sources;
  const { water, waterEdge, contourInk } = OUTDOOR_COLORS;
  const coast = rule('coast', line({ color: waterEdge, width: 1 }, zoom));
  const contourLabel = nameAlongLine({
    fill: contourInk,
    size: 9,
    'max-char-angle-delta': 25,
    smooth: 0.8,
    margin: 20,
    'repeat-distance': 300,
    'halo-opacity': 0.7,
  });
  return stylesheet(
    [
      {
        file: themeFile('ground', zoom),
        styles: areaStyles(GROUND_STYLES, sources, (style) => areaDetail(style, sources)),
      },
      { file: themeFile('waterways', zoom), styles: lineStyles(WATERWAY_STYLES, zoom) },
      {
        file: themeFile('sea', zoom),
        styles: [rule('sea', tag('PolygonSymbolizer', { fill: water, clip: true }))],
      },
      { file: themeFile('water', zoom), styles: [...areaStyles(WATER_STYLES, sources), coast] },
      { file: themeFile('built', zoom), styles: areaStyles(BUILT_STYLES, sources) },
      { file: themeFile('ways', zoom), styles: lineStyles(WAY_STYLES, zoom) },
      { file: labelFile(zoom), styles: [pointLabelStyle(sources)], reachPx: LABEL_REACH_PX },
      { file: themeFile('ways', zoom), styles: lineNameStyles(WAY_STYLES, zoom) },
      { file: themeFile('waterways', zoom), styles: lineNameStyles(WATERWAY_STYLES, zoom) },
    ],
    sources,
    {},
    tag('Style', { name: CONTOUR_LABEL_STYLE }, `<Rule>${contourLabel}</Rule>`),
  );
}
