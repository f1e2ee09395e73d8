import Supercluster, { type ClusterProperties } from 'supercluster';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import type { Bounds, LatLon } from '@/types/geo';

const CLUSTER_RADIUS_PX = 52;
/** Deeper than this, markers stand alone. */
const CLUSTER_MAX_ZOOM = 17;
/** Beyond what can be told apart on a screen; reached only by many markers on one spot. */
const MAX_DRAWN = 300;

export type MarkerGroup<M> =
  | { marker: M }
  | { marker?: undefined; id: number; position: LatLon; count: number; opensAtZoom: number };

/** Finds the markers in view, and merges those that would overlap. */
export class MarkerIndex<M extends LatLon> {
  private readonly clusters = new Supercluster<{ marker: M }>({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: CLUSTER_MAX_ZOOM,
    minPoints: 3,
  });

  constructor(markers: readonly M[]) {
    this.clusters.load(
      markers.map((marker) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
        properties: { marker },
      })),
    );
  }

  groupsIn({ s, w, n, e }: Bounds, zoom: number): MarkerGroup<M>[] {
    let level = Math.round(zoom);
    let features = this.clusters.getClusters([w, s, e, n], level);
    while (features.length > MAX_DRAWN && level > 0) {
      features = this.clusters.getClusters([w, s, e, n], --level);
    }
    return features.map(({ geometry, properties }) => {
      if ('marker' in properties && !('cluster' in properties)) return properties;
      const { cluster_id: id, point_count: count } = properties as ClusterProperties;
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        id,
        count,
        position: { lat, lon },
        opensAtZoom: this.clusters.getClusterExpansionZoom(id),
      };
    });
  }
}
