import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  blue: '#007AFF',
  red: '#FF3B30',
  green: '#34C759',
  orange: '#FF9500',
  // The four above fall short of 4.5:1 against white, so words and labelled buttons use these.
  blueInk: '#0068DB',
  redInk: '#C62828',
  greenInk: '#1B7A35',
  orangeInk: '#8A4B00',
  blueTint: '#E8F2FF',
  redTint: '#FFF0F0',
  greenTint: '#EAF8EE',
  orangeTint: '#FFF4E5',
  text: '#333333',
  textMuted: '#666666',
  grey: '#8E8E93',
  white: '#FFFFFF',
  fill: '#F8F9FA',
  fillStrong: '#F2F2F7',
  line: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.4)',
  /** Behind small text that lies on the map. */
  veil: 'rgba(255, 255, 255, 0.88)',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { input: 8, card: 12, pill: 20, drawer: 20 } as const;

export const sizes = {
  icon: 24,
  touch: 44,
  button: 48,
  mapButton: 54,
  mapButtonGap: 10,
  /** From this window width, drawers become a panel on the left. */
  wideFrom: 900,
  panelWidth: 380,
  contentWidth: 720,
} as const;

const tabular: TextStyle = { fontVariant: ['tabular-nums'], fontWeight: '700', color: colors.text };

export const text = {
  title: { fontSize: 20, fontWeight: '700', color: colors.text },
  heading: { fontSize: 18, fontWeight: '600', color: colors.text },
  label: { fontSize: 16, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, fontWeight: '500', color: colors.text },
  note: { fontSize: 14, fontWeight: '500', color: colors.textMuted },
  caption: { fontSize: 12, fontWeight: '500', color: colors.textMuted },
  figure: { ...tabular, fontSize: 20 },
  figureLarge: { ...tabular, fontSize: 28 },
} satisfies Record<string, TextStyle>;

/** How many times larger the phone's text size may make text. */
export const textGrowth = {
  scrolling: 2,
  pinned: 1.4,
  /** Beyond this scale, layouts take more lines. */
  largeFrom: 1.2,
  /** Titles and figures stop at this size, as they do in the systems' own apps. */
  largestPx: 34,
} as const;

export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' } satisfies ViewStyle;
export const shadowAbove = { boxShadow: '0 -2px 6px rgba(0, 0, 0, 0.15)' } satisfies ViewStyle;
export const pressed = { opacity: 0.6 } satisfies ViewStyle;

export const card = {
  backgroundColor: colors.white,
  borderRadius: radius.card,
  ...shadow,
} satisfies ViewStyle;
