import { OUTDOOR_COLORS } from '@/config/outdoorStyle';

export const FONTS = {
  regular: 'DejaVu Sans Condensed',
  bold: 'DejaVu Sans Condensed Bold',
  italic: 'DejaVu Sans Condensed Oblique',
};

export interface LabelStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
  fromZoom: number;
  /** Where its symbol comes before its name. */
  nameFromZoom?: number;
  showsHeight?: boolean;
}

const { ink, softInk, waterInk, hut, green, service } = OUTDOOR_COLORS;

const styles = {
  city: { font: 'bold', size: 14, color: ink, fromZoom: 6 },
  town: { font: 'bold', size: 12, color: ink, fromZoom: 8 },
  island: { font: 'italic', size: 14, color: softInk, fromZoom: 8 },
  village: { font: 'bold', size: 11, color: ink, fromZoom: 11 },
  hut: { font: 'bold', size: 10, color: hut, fromZoom: 12, nameFromZoom: 13, showsHeight: true },
  peak: { font: 'regular', size: 10.5, color: ink, fromZoom: 9, showsHeight: true },
  shelter: {
    font: 'regular',
    size: 10,
    color: hut,
    fromZoom: 13,
    nameFromZoom: 14,
    showsHeight: true,
  },
  pass: { font: 'italic', size: 10, color: ink, fromZoom: 13, showsHeight: true },
  lake: { font: 'italic', size: 10, color: waterInk, fromZoom: 8 },
  hamlet: { font: 'regular', size: 10.5, color: ink, fromZoom: 13 },
  campsite: { font: 'regular', size: 9.5, color: green, fromZoom: 13, nameFromZoom: 14 },
  spring: { font: 'italic', size: 9.5, color: waterInk, fromZoom: 13, nameFromZoom: 14 },
  viewpoint: { font: 'regular', size: 9.5, color: green, fromZoom: 13, nameFromZoom: 14 },
  carPark: { font: 'regular', size: 9.5, color: service, fromZoom: 14, nameFromZoom: 16 },
  locality: { font: 'italic', size: 9.5, color: softInk, fromZoom: 14 },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof styles;

/** Where two labels compete for room, the earlier kind wins. */
export const LABEL_STYLES: Record<LabelKind, LabelStyle> = styles;

export function textSize(kind: LabelKind, zoom: number): number {
  return LABEL_STYLES[kind].size * (zoom < 13 ? 0.9 : zoom < 16 ? 1 : 1.1);
}

/** No label reaches further than this from its point, so a block need look no further for them. */
export const LABEL_REACH_PX = 200;
