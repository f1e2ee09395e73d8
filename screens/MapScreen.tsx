import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AddDrawer } from '@/components/home/AddDrawer';
import { SampleIslandHint } from '@/components/home/SampleIslandHint';
import { SearchBarButton } from '@/components/home/SearchBarButton';
import { MapButton } from '@/components/map/MapButton';
import { MapStage } from '@/components/map/MapStage';
import { PlaceDrawer } from '@/components/places/PlaceDrawer';
import { useRecord } from '@/hooks/useLibrary';
import { useLiveTrackLines } from '@/hooks/useLiveTrack';
import { markerPin, useMarkerPins } from '@/hooks/useMarkerPins';
import { useRegionOutlines } from '@/hooks/useRegionOutlines';
import { useSavedShapes } from '@/hooks/useSavedShapes';
import { MARKER_DEFAULTS } from '@/services/places/MarkerService';
import { select } from '@/services/places/PlaceService';
import { keepCamera, startingCamera } from '@/services/places/StartingCamera';
import { useCameraStore } from '@/stores/cameraStore';
import { usePlaceStore } from '@/stores/placeStore';
import { usePositionStore } from '@/stores/positionStore';
import { useServerStore } from '@/stores/serverStore';
import { colors } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import type { MapHandle, MapPin, MapTarget } from '@/types/map';
import type { Place } from '@/types/place';
import type { Marker } from '@/types/records';

/** A place from a link or from search is shown at least this close. */
const PLACE_ZOOM = 14;

const selectMarker = ({ id }: Marker) => select({ kind: 'marker', id, isNew: false });

function previewPin(place: Place): MapPin {
  const {
    color = MARKER_DEFAULTS.color,
    icon = MARKER_DEFAULTS.icon,
    name = 'Chosen position',
  } = place;
  return {
    id: 'preview',
    position: place,
    label: name,
    look: { kind: 'marker', color, icon, isSelected: true },
  };
}

export function MapScreen() {
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const selection = usePlaceStore((state) => state.selection);
  const markerId = selection?.kind === 'marker' ? selection.id : undefined;
  const marker = useRecord('marker', markerId).data ?? undefined;
  const ownFix = usePositionStore(({ fix }) => (selection?.kind === 'self' ? fix : null));
  const place = selection?.kind === 'place' ? selection.place : (ownFix ?? marker);

  const showCluster = useCallback((target: MapTarget) => map.current?.show(target), []);
  const markerPins = useMarkerPins(viewport, {
    exceptId: markerId,
    onMarker: selectMarker,
    onCluster: showCluster,
  });
  const selectedPin = marker ? markerPin(marker, true) : place && !ownFix && previewPin(place);
  const saved = useSavedShapes(viewport);
  const liveLines = useLiveTrackLines();
  const outlines = useRegionOutlines();
  const lines = useMemo(
    () => [...outlines, ...saved.lines, ...liveLines],
    [outlines, saved.lines, liveLines],
  );

  const hasPlace = Boolean(place);
  const showSelection = useEffectEvent(() => {
    if (!place || !selection) return;
    const isNew = selection.kind !== 'self' && selection.isNew;
    const zoom = isNew ? Math.max(PLACE_ZOOM, viewport?.zoom ?? 0) : undefined;
    map.current?.show({ center: place, zoom });
  });
  useEffect(() => showSelection(), [selection, hasPlace, marker]);

  // On a first launch, the first fix or word of the sample island may come after the map has opened.
  const isDemo = useServerStore(({ demo }) => demo);
  const hasFix = usePositionStore(({ fix }) => fix !== null);
  const isUnplaced = useCameraStore(({ lastCamera }) => lastCamera === null);

  function keepViewport(next: MapViewport) {
    keepCamera(next);
    setViewport(next);
  }

  return (
    <MapStage
      ref={map}
      initialTarget={(hasFix || isDemo) && isUnplaced && !place ? startingCamera() : undefined}
      lines={lines}
      areas={saved.areas}
      pins={selectedPin ? [...markerPins, selectedPin] : markerPins}
      isUserPressable
      top={
        <>
          <SearchBarButton />
          {isDemo && viewport && !place && <SampleIslandHint center={viewport.center} />}
        </>
      }
      buttons={
        !place && (
          <MapButton icon="add" label="Add" fill={colors.blue} onPress={() => setIsAdding(true)} />
        )
      }
      onViewport={keepViewport}
      onPress={() => select(null)}
      onLongPress={(position) => select({ kind: 'place', place: position, isNew: false })}
    >
      {place && <PlaceDrawer place={place} marker={marker} isOwnPosition={Boolean(ownFix)} />}
      {isAdding && <AddDrawer onClose={() => setIsAdding(false)} />}
    </MapStage>
  );
}
