// UrlTile, and what Google's map would draw from it: MapTileProvider.java on Android, and on iOS
// AIRGoogleMapUrlTile.m with our patch or without.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { ancestorOf, tileAt, tileUrl } from '@/core/tiles/grid';
import type { LatLon } from '@/types/geo';
import type { TileAddress } from '@/types/layers';

export function UrlTile(props: any) {
  const [firstTemplate] = useState(props.urlTemplate);
  if (props.urlTemplate !== firstTemplate)
    throw new Error('iOS would keep the old layer for good.');
  if (!props.urlTemplate.startsWith('file://')) throw new Error('The map would fetch by itself.');
  if (props.tileCachePath && !props.offlineMode) throw new Error('Android would fetch by itself.');
  return <View testID="map-tiles" {...props} />;
}

/** The tiles that the native layer tries, in its order. */
function candidates({ maximumNativeZ, tileCachePath }: any, tile: TileAddress, isPatched: boolean) {
  const fallbacks = [1, 2, 3].map((levels) => tile.z - levels).filter((z) => z >= 0);
  const levels =
    Platform.OS === 'ios' && !isPatched
      ? [tile.z]
      : [
          ...(tile.z > maximumNativeZ && tile.z - maximumNativeZ <= 8 ? [maximumNativeZ] : []),
          tile.z,
          ...(tileCachePath
            ? fallbacks.filter((z) => tile.z <= maximumNativeZ || z < maximumNativeZ)
            : []),
        ];
  return levels.map((z) => ancestorOf(tile, z));
}

function fileOf({ urlTemplate, tileCachePath }: any, tile: TileAddress) {
  return Platform.OS === 'android' && tileCachePath
    ? `${tileCachePath}/${tile.z}/${tile.x}/${tile.y}`
    : fileURLToPath(tileUrl(urlTemplate, tile));
}

/**
 * What the topmost map shows at a position, from the bottom up: `grid`, then for example
 * `usgs-topo 14` for a tile of that level, enlarged if need be.
 */
export function drawnAt(map: any, position: LatLon, zoom: number, { isPatched = true } = {}) {
  const drawn = map
    .findAll((node) => typeof node.type === 'string' && node.props.testID === 'map-tiles')
    .map(({ props }) => props)
    .sort((a, b) => a.zIndex - b.zIndex)
    .flatMap((props) => {
      const tiles = candidates(props, tileAt(position, zoom), isPatched);
      const found = tiles.find((tile) => existsSync(fileOf(props, tile)));
      const layerId = /([^/]+)\/\{z\}/.exec(props.urlTemplate)?.[1];
      return !found ? [] : layerId ? `${layerId} ${found.z}` : 'grid';
    });
  return [...new Set(drawn)];
}
