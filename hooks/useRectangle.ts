import { useMemo, useState } from 'react';
import { boundsOf, centerOf, widthDeg } from '@/core/geo/bounds';
import { latAtMercatorY, mercatorY } from '@/core/geo/mercator';
import { wrapLon } from '@/core/geo/sphere';
import { colors } from '@/style/theme';
import type { Bounds, LatLon } from '@/types/geo';
import type { MapPin } from '@/types/map';

/** Each corner, by which of two opposite corners gives its latitude and which its longitude. */
const CORNERS = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
] as const;

type Diagonal = [LatLon, LatLon];

const diagonalOf = ({ s, w, n, e }: Bounds): Diagonal => [
  { lat: n, lon: w },
  { lat: s, lon: e },
];

/** A rectangle with a handle on each corner and one in the middle. */
export function useRectangle(initial: Bounds) {
  const [diagonal, setDiagonal] = useState(() => diagonalOf(initial));
  // The native map moves a pin that is being dragged, and stutters if it is also told to.
  const [held, setHeld] = useState<Pick<MapPin, 'id' | 'position'> | null>(null);
  const bounds = useMemo(() => boundsOf(diagonal), [diagonal]);

  function moveTo({ lat, lon }: LatLon) {
    const halfWidth = widthDeg(bounds) / 2;
    const shiftY = mercatorY(lat) - mercatorY(centerOf(bounds).lat);
    const shift = (edgeLat: number) => latAtMercatorY(mercatorY(edgeLat) + shiftY);
    const [w, e] = [wrapLon(lon - halfWidth), wrapLon(lon + halfWidth)];
    setDiagonal(diagonalOf({ s: shift(bounds.s), w, n: shift(bounds.n), e }));
  }

  const handle = (
    id: string,
    label: string,
    position: LatLon,
    drag: (to: LatLon) => void,
  ): MapPin => ({
    id,
    label,
    position: held?.id === id ? held.position : position,
    look: { kind: 'handle', color: colors.blue },
    onDrag(to) {
      setHeld((before) => before ?? { id, position });
      drag(to);
    },
    onDragEnd(to) {
      setHeld(null);
      drag(to);
    },
  });

  const corners = CORNERS.map(([latFrom, lonFrom], index) => {
    const position = { lat: diagonal[latFrom].lat, lon: diagonal[lonFrom].lon };
    const name = `${position.lat === bounds.n ? 'North' : 'South'}-${position.lon === bounds.w ? 'west' : 'east'}`;
    return handle(`corner-${index}`, `${name} corner`, position, ({ lat, lon }) => {
      const next: Diagonal = [{ ...diagonal[0] }, { ...diagonal[1] }];
      next[latFrom].lat = lat;
      next[lonFrom].lon = lon;
      setDiagonal(next);
    });
  });
  return {
    bounds,
    moveTo,
    pins: [...corners, handle('middle', 'Middle of the region', centerOf(bounds), moveTo)],
  };
}
