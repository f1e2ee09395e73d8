import { statSync } from 'node:fs';
import { promisify } from 'node:util';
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
import { clearOutside } from './clearOutside';
import { sampleHeights, type HeightGrid, type HeightSource } from './heights';
import { indexLines } from './indexLines';
import { paintRelief } from './relief';
import { CONTOUR_LABEL_STYLE, featureStylesheet, groundStylesheet } from './stylesheet';
import { writeSymbolFiles } from './symbolFiles';

// JPEG takes a seventh of the time of WebP's fastest method, for the same size and look.
const OPAQUE_FORMAT = 'jpeg60';
const EDGE_FORMAT = 'webp:quality=65:method=0';
/** Any four bytes of opaque pixels hold an alpha, so a search by bytes cannot be misled. */
const CLEAR_PIXEL = Buffer.alloc(4);
/** Mapnik truncates a pattern's origin, which exactly on a pixel's edge can fall either way. */
const NUDGE_TILES = 1e-6;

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
  const map = new (loadMapnik().Map)(BLOCK_IMAGE_PX, BLOCK_IMAGE_PX);
  map.fromStringSync(stylesheet, { strict: true });
  return map;
}

/** Draws the blocks of a set of regions, one at a time. */
export class BlockPainter {
  private readonly heightSource: HeightSource;
  private readonly maps = new Map<number, { ground: MapnikMap; features: MapnikMap }>();
  // Reused, because the garbage collector does not feel the weight of Mapnik's images.
  private readonly image = new (loadMapnik().Image)(BLOCK_IMAGE_PX, BLOCK_IMAGE_PX);
  private readonly tile = new (loadMapnik().Image)(TILE_IMAGE_PX, TILE_IMAGE_PX);

  constructor(
    private readonly regions: Region[],
    private readonly symbolFolder: string,
  ) {
    this.heightSource = heightSourceOf(regions);
    loadMapnik().register_default_fonts();
    writeSymbolFiles(symbolFolder);
  }

  /** The block's RGBA pixels, valid until the next call. */
  async paint(block: Block): Promise<Buffer> {
    const { ground, features } = this.mapsAt(block.z);
    const pixels = this.image.buffer();
    const grid = sampleHeights(this.heightSource, block);
    await this.draw(ground, block);
    paintRelief(pixels, grid, block.z);
    await this.drawWithContourLabels(features, block, grid);
    clearOutside(
      pixels,
      block,
      this.regions.map(({ bounds }) => bounds),
    );
    return pixels;
  }

  /** The block's tiles row by row: JPEG, or WebP where a region's edge leaves part transparent. */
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
      return this.tile.encodeSync(tilePixels.includes(CLEAR_PIXEL) ? EDGE_FORMAT : OPAQUE_FORMAT);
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
    const corner = (right: number, down: number) =>
      projectUnit((x + right + NUDGE_TILES) / 2 ** z, (y + down + NUDGE_TILES) / 2 ** z);
    map.extent = [...corner(0, BLOCK_TILES), ...corner(BLOCK_TILES, 0)];
    return promisify(map.render.bind(map))(this.image, { scale: PIXEL_RATIO });
  }

  private async drawWithContourLabels(map: MapnikMap, block: Block, grid: HeightGrid) {
    const features = indexLines(grid, block);
    if (features.length === 0) return this.draw(map, block);
    const layer = new (loadMapnik().Layer)(CONTOUR_LABEL_STYLE, PROJECTION);
    const inline = JSON.stringify({ type: 'FeatureCollection', features });
    layer.datasource = new (loadMapnik().Datasource)({ type: 'geojson', inline });
    layer.styles = [CONTOUR_LABEL_STYLE];
    map.add_layer(layer);
    await this.draw(map, block).finally(() => map.remove_layer(map.layers().length - 1));
  }
}
