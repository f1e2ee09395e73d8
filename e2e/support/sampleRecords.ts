import { randomUUID } from 'node:crypto';
import { destination } from '@/core/geo/sphere';

// Records with the specification's fields and no others, as any client of the API may send them.

const START = { lat: 42.55, lon: 1.5 };
const stamped = () => ({ id: randomUUID() as string, updatedAt: new Date().toISOString() });

export const sampleMarker = (fields = {}): any => ({
  ...stamped(),
  name: 'Spring',
  color: '#007AFF',
  icon: 'spring',
  description: '',
  ...START,
  createdAt: new Date().toISOString(),
  ...fields,
});

/** Points 10 m apart, winding north-east and climbing 1 m at each. */
export function samplePoints(count: number) {
  let position = START;
  return Array.from({ length: count }, (_, index) => {
    if (index > 0) position = destination(position, 45 + 70 * Math.sin(index / 15), 10);
    return {
      lat: +position.lat.toFixed(7),
      lon: +position.lon.toFixed(7),
      ele: 1000 + (index % 2000),
    };
  });
}

export const sampleRoute = (fields = {}, pointCount = 101): any => ({
  ...stamped(),
  name: 'Ridge',
  activity: 'hike',
  points: samplePoints(pointCount),
  source: 'drawn',
  distanceM: (pointCount - 1) * 10,
  ascentM: pointCount - 1,
  descentM: 0,
  createdAt: new Date().toISOString(),
  ...fields,
});

export const sampleTrack = (fields = {}, sampleCount = 101): any => ({
  ...stamped(),
  name: 'Morning walk',
  activity: 'hike',
  state: 'saved',
  samples: samplePoints(sampleCount).map((point, index) => ({
    ...point,
    t: new Date(Date.UTC(2025, 6, 1) + index * 8000).toISOString(),
    acc: 5,
  })),
  startedAt: '2025-07-01T00:00:00.000Z',
  movingTimeS: sampleCount * 8,
  distanceM: (sampleCount - 1) * 10,
  ascentM: sampleCount - 1,
  ...fields,
});

/** A square of 100 m. */
export const samplePolygon = (fields = {}): any => ({
  ...stamped(),
  name: 'Meadow',
  color: '#34C759',
  vertices: [45, 135, 225, 315].map((heading) => destination(START, heading, 50 * Math.SQRT2)),
  areaM2: 10_000,
  perimeterM: 400,
  ...fields,
});

/** As the library takes it from an editor. */
export const draftOf = (kind: string, record: any): any => ({
  kind,
  record: { segmentStarts: [], ...record },
});
