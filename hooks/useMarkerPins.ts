import { useMemo } from 'react';
import { MarkerIndex } from '@/core/markers/MarkerIndex';
import type { MapViewport } from '@/types/geo';
import type { MapPin, MapTarget } from '@/types/map';
import type { Marker } from '@/types/records';
import { useSummaries } from './useLibrary';

interface MarkerPinOptions {
  /** Left out, for the screen to draw itself. */
  exceptId?: string;
  onMarker?: (marker: Marker) => void;
  onCluster?: (target: MapTarget) => void;
}

export function markerPin(marker: Marker, isSelected = false): MapPin {
  const { id, name, color, icon } = marker;
  return {
    id,
    position: marker,
    label: `Marker: ${name}`,
    look: { kind: 'marker', color, icon, isSelected },
  };
}

/** The saved markers in view, clustered. Keep the handlers the same between renders. */
export function useMarkerPins(
  viewport: MapViewport | null,
  options: MarkerPinOptions = {},
): MapPin[] {
  const { exceptId, onMarker, onCluster } = options;
  const markers = useSummaries('marker').data;
  const index = useMemo(() => new MarkerIndex<Marker>(markers), [markers]);
  return useMemo(() => {
    if (!viewport) return [];
    return index.groupsIn(viewport.bounds, viewport.zoom).flatMap((group): MapPin[] => {
      const { marker } = group;
      if (marker) {
        return marker.id === exceptId
          ? []
          : [{ ...markerPin(marker), onPress: onMarker && (() => onMarker(marker)) }];
      }
      const { id, position, count, opensAtZoom } = group;
      const onPress =
        onCluster &&
        (() => onCluster({ center: position, zoom: Math.max(opensAtZoom, viewport.zoom + 1) }));
      return [
        {
          id: `cluster-${id}`,
          position,
          label: `${count} markers`,
          look: { kind: 'cluster', count },
          onPress,
        },
      ];
    });
  }, [index, viewport, exceptId, onMarker, onCluster]);
}
