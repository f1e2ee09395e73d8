import { ListRow } from '@/components/ui/ListRow';
import { MARKER_GLYPHS, type IconName } from '@/components/ui/Icon';
import type { MarkerIcon } from '@/config/choices';
import { bearingDeg, haversineM } from '@/core/geo/sphere';
import { markerName } from '@/core/coordinates/placeLinks';
import { useUnits } from '@/hooks/useUnits';
import { showPlace } from '@/services/places/PlaceService';
import type { LatLon } from '@/types/geo';
import type { FoundPlace, PlaceKind } from '@/types/geoApi';
import { capitalized, compassText, distanceText, heightText } from '@/utils/display';

const ICONS: Record<PlaceKind, IconName> = {
  city: 'location-city',
  town: 'location-city',
  village: 'holiday-village',
  hamlet: 'house',
  locality: 'place',
  peak: MARKER_GLYPHS.summit,
  pass: 'compare-arrows',
  hut: MARKER_GLYPHS.shelter,
  lake: 'waves',
  spring: MARKER_GLYPHS.spring,
};

/** What a marker added at such a place starts out as. */
const MARKER_ICONS: Partial<Record<PlaceKind, MarkerIcon>> = {
  peak: 'summit',
  hut: 'shelter',
  spring: 'spring',
};

export function showFoundPlace({ kind, name, ...position }: FoundPlace): void {
  showPlace({ ...position, name: markerName(name), icon: MARKER_ICONS[kind] });
}

interface FoundPlaceRowProps {
  place: FoundPlace;
  /** The middle of the map, from which the distance is given. */
  near: LatLon;
}

export function FoundPlaceRow({ place, near }: FoundPlaceRowProps) {
  const units = useUnits();
  const facts = [
    place.ele == null
      ? capitalized(place.kind)
      : `${capitalized(place.kind)}, ${heightText(place.ele, units)}`,
    `${distanceText(haversineM(near, place), units)} ${compassText(bearingDeg(near, place))}`,
  ];
  return (
    <ListRow
      title={place.name}
      subtitle={facts.join(' · ')}
      icon={ICONS[place.kind]}
      onPress={() => showFoundPlace(place)}
    />
  );
}
