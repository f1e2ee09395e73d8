export const ACTIVITIES = ['hike', 'ski', 'bike', 'run', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const MARKER_ICONS = [
  'summit',
  'spring',
  'viewpoint',
  'campsite',
  'incident',
  'parking',
  'shelter',
  'generic',
] as const;
export type MarkerIcon = (typeof MARKER_ICONS)[number];

/** Stored in markers and polygons, so these are data and not part of the theme. */
export const PRESET_COLORS = {
  red: '#FF3B30',
  orange: '#FF9500',
  yellow: '#FFCC00',
  green: '#34C759',
  blue: '#007AFF',
  purple: '#AF52DE',
  brown: '#A2845E',
  black: '#333333',
} as const;
