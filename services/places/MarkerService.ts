import { PRESET_COLORS } from '@/config/choices';
import { newId } from '@/platform/ids';
import { saveRecord } from '@/services/library/LibraryService';
import type { Place } from '@/types/place';
import type { Marker } from '@/types/records';

export const MARKER_DEFAULTS = {
  color: PRESET_COLORS.red,
  icon: 'generic',
  description: '',
} as const;

/** Saves a new marker, or changes `existing`, and resolves to its id. */
export async function saveMarker(
  place: Place & { name: string },
  existing?: Marker,
): Promise<string> {
  const { lat, lon, ele, name } = place;
  const { color = MARKER_DEFAULTS.color, icon = MARKER_DEFAULTS.icon, description = '' } = place;
  const base = existing ?? { id: newId(), createdAt: new Date().toISOString() };
  await saveRecord('marker', { ...base, lat, lon, ele, name, color, icon, description });
  return base.id;
}
