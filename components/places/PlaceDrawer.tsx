import { useState } from 'react';
import { Drawer } from '@/components/drawers/Drawer';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import type { Units } from '@/config/choices';
import { bearingDeg, haversineM } from '@/core/geo/sphere';
import { useElevation } from '@/hooks/useElevation';
import { useIsPositionStale } from '@/hooks/useIsPositionStale';
import { useUnits } from '@/hooks/useUnits';
import { deleteWithUndo } from '@/services/library/DeletionService';
import { openScreen } from '@/services/navigation';
import { saveMarker } from '@/services/places/MarkerService';
import { select } from '@/services/places/PlaceService';
import { sharePlace } from '@/services/places/PlaceSharingService';
import { onDeviceClock } from '@/services/position/gpsClock';
import { notifyFailure } from '@/stores/feedbackStore';
import { usePositionStore } from '@/stores/positionStore';
import { colors, text } from '@/style/theme';
import type { Fix, LatLon } from '@/types/geo';
import type { Place } from '@/types/place';
import type { Marker } from '@/types/records';
import { clockText, compassText, distanceText, heightText } from '@/utils/display';
import { CoordinateList } from './CoordinateList';

const close = () => select(null);
const timeOf = (fix: Fix) => clockText(onDeviceClock(fix.t));

function wayText(from: Fix, to: LatLon, isStale: boolean, units: Units): string {
  const bearing = bearingDeg(from, to);
  const way = `${distanceText(haversineM(from, to), units)} ${compassText(bearing)} (${Math.round(bearing) % 360}°)`;
  return `${way} ${isStale ? `from where you were at ${timeOf(from)}` : 'from you'}`;
}

interface PlaceDrawerProps {
  place: Place;
  /** Where the place is a saved marker. */
  marker?: Marker;
  isOwnPosition?: boolean;
}

/** The coordinate card: of a pressed or received place, a saved marker, or the user. */
export function PlaceDrawer({ place, marker, isOwnPosition }: PlaceDrawerProps) {
  const units = useUnits();
  const fix = usePositionStore((position) => position.fix);
  const isStale = useIsPositionStale();
  // The user's own card asks nothing of the server: it would send their position with each fix.
  const ele = useElevation(isOwnPosition ? null : place) ?? place.ele;
  const [isSaving, setIsSaving] = useState(false);
  const { lat, lon, name } = place;

  const facts = [
    ele != null && `Elevation ${heightText(ele, units)}`,
    fix &&
      (isOwnPosition
        ? `Accurate to ${heightText(fix.acc, units)}`
        : wayText(fix, place, isStale, units)),
  ];

  async function save(placeName: string) {
    setIsSaving(true);
    try {
      select({
        kind: 'marker',
        id: await saveMarker({ ...place, ele, name: placeName }),
        isNew: false,
      });
    } catch (error) {
      notifyFailure('Could not save the marker.', error);
    }
    setIsSaving(false);
  }

  const mainAction = marker
    ? {
        label: 'Edit',
        icon: 'edit' as const,
        onPress: () => openScreen('MarkerEditor', { id: marker.id }),
      }
    : name
      ? { label: 'Save marker', icon: 'add-location-alt' as const, onPress: () => save(name) }
      : {
          label: 'Add marker here',
          icon: 'add-location-alt' as const,
          onPress: () => openScreen('MarkerEditor', { lat, lon }),
        };

  return (
    <Drawer
      title={isOwnPosition ? 'Your position' : (name ?? 'Coordinates')}
      subtitle={facts.filter(Boolean).join(' · ')}
      onClose={close}
      headerRight={
        marker && (
          <IconButton
            icon="delete-outline"
            label="Delete marker"
            color={colors.red}
            onPress={() => deleteWithUndo('marker', marker)}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button {...mainAction} isBusy={isSaving} style={grow} />
          <Button
            label="Share"
            icon="share"
            variant="secondary"
            style={grow}
            onPress={() => {
              const ownName = fix && `My position at ${timeOf(fix)}`;
              return sharePlace({ ...place, ele, name: isOwnPosition && ownName ? ownName : name });
            }}
          />
        </ButtonRow>
      }
    >
      {isOwnPosition && fix && isStale && (
        <Strip
          tone="warning"
          message={`This is where you were at ${timeOf(fix)}. There has been no GPS since.`}
        />
      )}
      <CoordinateList position={place} />
      {place.description ? (
        <Text selectable style={text.body}>
          {place.description}
        </Text>
      ) : null}
    </Drawer>
  );
}
