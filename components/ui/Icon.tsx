import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Activity, MarkerIcon } from '@/config/choices';
import { colors, sizes } from '@/style/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ACTIVITY_GLYPHS: Record<Activity, IconName> = {
  hike: 'hiking',
  ski: 'downhill-skiing',
  bike: 'directions-bike',
  run: 'directions-run',
  other: 'explore',
};

export const MARKER_GLYPHS: Record<MarkerIcon, IconName> = {
  summit: 'terrain',
  spring: 'water-drop',
  viewpoint: 'visibility',
  campsite: 'festival',
  incident: 'warning',
  parking: 'local-parking',
  shelter: 'night-shelter',
  generic: 'place',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = sizes.icon, color = colors.text }: IconProps) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden selectable={false} />;
}
