import { statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { contains } from '@/core/geo/bounds';
import { latAtMercatorY, lonAtMercatorX } from '@/core/geo/mercator';
import {
  BLOCK_IMAGE_PX,
  BLOCK_TILES,
  PIXEL_RATIO,
  TILE_IMAGE_PX,
  type Block,
} from '@/server/outdoor/block';
import { PROJECTION, projectUnit } from '@/server/outdoor/mapFiles';
import { loadMapnik, type MapnikMap } from '@/server/outdoor/mapnik';
import { regionPart, type Region } from '@/server/regions/RegionList';
import { cellSize, listCells } from '@/server/regions/terrain/hgt';
import { Terrain } from '@/server/regions/terrain/Terrain';
import { sampleHeights, type HeightGrid, type HeightSource } from './heights';
import { indexLines } from './indexLines';
import { paintRelief } from './relief';
import { CONTOUR_LABEL_STYLE, featureStylesheet, groundStylesheet } from './stylesheet';
import { writeSymbolFiles } from './symbolFiles';

/** WebP's slower methods take three times as long to save a seventh of the bytes. */
const TILE_FORMAT = 'webp:quality=80:method=0';

const mapnik = loadMapnik();
mapnik.register_datasource(join(mapnik.settings.paths.input_plugins, 'geojson.input'));
mapnik.register_default_fonts();

function heightSourceOf(regions: Region[]): HeightSource {
  const folders = regions.map((region) => regionPart(region, 'terrain'));
  const terrain = new Terrain(folders);
  const sizes = folders.flatMap(listCells).map(({ path }) => cellSize(path, statSync(path).size));
  return {
    heightAt: (lat, lon) => terrain.heightAt(lat, lon),
    samplesPerDegree: Math.max(2, ...sizes) - 1,
  };
}

function mapFrom(stylesheet: string): MapnikMap {
  const map = new mapnik.Map(BLOCK_IMAGE_PX, BLOCK_IMAGE_PX);
  map.fromStringSync(stylesheet, { strict: true });
  return map;
}

/** Draws the blocks of a set of regions, one at a time. */
export class BlockPainter {
  private readonly heightSource: HeightSource;
  private readonly maps = new Map<number, { ground: MapnikMap; features: MapnikMap }>();
  // Reused, because the garbage collector does not feel the weight of Mapnik's images.
  private readonly image = new mapnik.Image(BLOCK_IMAGE_PX, BLOCK_IMAGE_PX);
  private readonly tile = new mapnik.Image(TILE_IMAGE_PX, TILE_IMAGE_PX);

  constructor(
    private readonly regions: Region[],
    private readonly symbolFolder: string,
  ) {
    this.heightSource = heightSourceOf(regions);
    writeSymbolFiles(symbolFolder);
  }

  /** The block's RGBA pixels, valid until the next call. */
  async paint(block: Block): Promise<Buffer> {
    const { ground, features } = this.mapsAt(block.z);
    const pixels = this.image.buffer();
    const grid = sampleHeights(this.heightSource, block);
    await this.draw(ground, block);
    paintRelief(
      new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length),
      grid,
      block.z,
    );
    this.clearOutsideRegions(pixels, block);
    await this.drawWithContourLabels(features, block, grid);
    return pixels;
  }

  /** The block's tiles row by row, as WebP. */
  async paintTiles(block: Block): Promise<Buffer[]> {
    const pixels = await this.paint(block);
    const tilePixels = this.tile.buffer();
    const rowBytes = TILE_IMAGE_PX * 4;
    return Array.from({ length: BLOCK_TILES ** 2 }, (_, index) => {
      const top = Math.floor(index / BLOCK_TILES) * TILE_IMAGE_PX;
      for (let row = 0; row < TILE_IMAGE_PX; row++) {
        const start = ((top + row) * BLOCK_TILES + (index % BLOCK_TILES)) * rowBytes;
        pixels.copy(tilePixels, row * rowBytes, start, start + rowBytes);
      }
      return this.tile.encodeSync(TILE_FORMAT);
    });
  }

  private mapsAt(zoom: number) {
    const mapFolders = this.regions.map((region) => regionPart(region, 'map'));
    const sources = { zoom, mapFolders, symbolFolder: this.symbolFolder };
    const maps = this.maps.get(zoom) ?? {
      ground: mapFrom(groundStylesheet(sources)),
      features: mapFrom(featureStylesheet(sources)),
    };
    this.maps.set(zoom, maps);
    return maps;
  }

  private draw(map: MapnikMap, { z, x, y }: Block): Promise<void> {
    map.extent = [
      ...projectUnit(x / 2 ** z, (y + BLOCK_TILES) / 2 ** z),
      ...projectUnit((x + BLOCK_TILES) / 2 ** z, y / 2 ** z),
    ];
    return promisify(map.render.bind(map))(this.image, { scale: PIXEL_RATIO });
  }

  private async drawWithContourLabels(map: MapnikMap, block: Block, grid: HeightGrid) {
    const features = indexLines(grid, block);
    if (features.length === 0) return this.draw(map, block);
    const layer = new mapnik.Layer(CONTOUR_LABEL_STYLE, PROJECTION);
    const inline = JSON.stringify({ type: 'FeatureCollection', features });
    layer.datasource = new mapnik.Datasource({ type: 'geojson', inline });
    layer.styles = [CONTOUR_LABEL_STYLE];
    map.add_layer(layer);
    await this.draw(map, block).finally(() => map.remove_layer(map.layers().length - 1));
  }

  /** Terrain files reach beyond a region, and ground with no paths on it would pass for a map. */
  private clearOutsideRegions(pixels: Buffer, { z, x, y }: Block) {
    const middles = (tile: number) =>
      Array.from(
        { length: BLOCK_IMAGE_PX },
        (_, pixel) => (tile + (pixel + 0.5) / TILE_IMAGE_PX) / 2 ** z,
      );
    const lons = middles(x).map(lonAtMercatorX);
    const words = new Uint32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
    let crossed: string | undefined;
    let outside: number[] = [];
    middles(y)
      .map(latAtMercatorY)
      .forEach((lat, row) => {
        const regions = this.regions.filter(({ bounds }) => lat >= bounds.s && lat <= bounds.n);
        const names = regions.map(({ folder }) => folder).join();
        if (names !== crossed) {
          crossed = names;
          outside = lons.flatMap((lon, column) =>
            regions.some(({ bounds }) => contains(bounds, { lat, lon })) ? [] : column,
          );
        }
        for (const column of outside) words[row * BLOCK_IMAGE_PX + column] = 0;
      });
  }
}
