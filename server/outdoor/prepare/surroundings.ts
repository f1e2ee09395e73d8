import type { LineString } from 'geojson';
import { destination } from '@/core/geo/sphere';
import { project } from '@/server/outdoor/mapFiles';
import { loadMapnik } from '@/server/outdoor/mapnik';
import type { Terrain } from '@/server/regions/terrain/Terrain';
import type { LatLon } from '@/types/geo';

const SADDLE_RADIUS_M = 120;
const HEADINGS_DEG = Array.from({ length: 12 }, (_, step) => step * 15);
/** In the projection's metres: about as far as a name reaches at zoom 13. */
const WAYS_REACH_M = 1000;
const WAY_STEP_M = 12;

/** The way through a pass: the heading along which the ground falls most on both sides. */
export function passageHeadingDeg(terrain: Pick<Terrain, 'heightAt'>, pass: LatLon): number {
  const heightAt = ({ lat, lon }: LatLon) => terrain.heightAt(lat, lon) ?? 0;
  const sums = HEADINGS_DEG.map(
    (heading) =>
      heightAt(destination(pass, heading, SADDLE_RADIUS_M)) +
      heightAt(destination(pass, heading + 180, SADDLE_RADIUS_M)),
  );
  return HEADINGS_DEG[sums.indexOf(Math.min(...sums))]!;
}

/** Gives evenly spaced points of the ways round a position, as projected metres east and north of it. */
export function wayFinder(indexedFile: string): (position: LatLon) => [number, number][] {
  const ways = new (loadMapnik().Datasource)({ type: 'geojson', file: indexedFile });
  return (position) => {
    const [east, north] = project(position);
    const found = ways.featureset({
      extent: [
        east - WAYS_REACH_M,
        north - WAYS_REACH_M,
        east + WAYS_REACH_M,
        north + WAYS_REACH_M,
      ],
    });
    const points: [number, number][] = [];
    for (let way = found?.next(); way; way = found?.next()) {
      const { coordinates } = JSON.parse(way.geometry().toJSON()) as LineString;
      let ahead = 0;
      coordinates.slice(1).forEach(([toEast = 0, toNorth = 0], index) => {
        const [fromEast = 0, fromNorth = 0] = coordinates[index]!;
        const length = Math.hypot(toEast - fromEast, toNorth - fromNorth);
        for (; ahead < length; ahead += WAY_STEP_M) {
          const share = ahead / length;
          points.push([
            fromEast + (toEast - fromEast) * share - east,
            fromNorth + (toNorth - fromNorth) * share - north,
          ]);
        }
        ahead -= length;
      });
    }
    return points;
  };
}
