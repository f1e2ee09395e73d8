import { statSync } from 'node:fs';
import { promisify } from 'node:util';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import {
  BLOCK_IMAGE_PX,
  BLOCK_TILES,
  GROUND_IMAGE_PX,
  TILE_IMAGE_PX,
  type Block,
} from '@/server/outdoor/block';
import { PROJECTION, projectUnit } from '@/server/outdoor/mapFiles';
import { loadMapnik, type MapnikImage, type MapnikMap } from '@/server/outdoor/mapnik';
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

interface Canvas {
  image: MapnikImage;
  pixels: Buffer;
  sidePx: number;
}

/** Made once and reused: each new view of Mapnik's memory brings a full garbage collection nearer. */
function createCanvas(sidePx: number): Canvas {
  const image = new (loadMapnik().Image)(sidePx, sidePx);
  return { image, pixels: image.buffer(), sidePx };
}

function draw(map: MapnikMap, { image, sidePx }: Canvas, { z, x, y }: Block): Promise<void> {
  const corner = (right: number, down: number) =>
    projectUnit((x + right + NUDGE_TILES) / 2 ** z, (y + down + NUDGE_TILES) / 2 ** z);
  map.extent = [...corner(0, BLOCK_TILES), ...corner(BLOCK_TILES, 0)];
  return promisify(map.render.bind(map))(image, { scale: sidePx / BLOCK_TILES / TILE_SIZE_PX });
}

function mapFrom(stylesheet: string, { sidePx }: Canvas): MapnikMap {
  const map = new (loadMapnik().Map)(sidePx, sidePx);
  map.fromStringSync(stylesheet, { strict: true });
  return map;
}

/** Draws the blocks of a set of regions, one at a time. */
export class BlockPainter {
  private readonly heightSource: HeightSource;
  private readonly maps = new Map<number, { ground: MapnikMap; features: MapnikMap }>();
  private readonly ground = createCanvas(GROUND_IMAGE_PX);
  private readonly block = createCanvas(BLOCK_IMAGE_PX);
  private readonly tile = createCanvas(TILE_IMAGE_PX);

  constructor(
    private readonly regions: Region[],
    private readonly symbolFolder: string,
  ) {
    this.heightSource = heightSourceOf(regions);
    loadMapnik().register_default_fonts();
    writeSymbolFiles(symbolFolder);
  }

  /** The block's RGBA pixels, valid until the next call, and which of its tiles are not opaque. */
  async paint(block: Block): Promise<{ pixels: Buffer; clearedTiles: Set<number> }> {
    const { ground, features } = this.mapsAt(block.z);
    const { pixels } = this.block;
    const grid = sampleHeights(this.heightSource, block);
    await draw(ground, this.ground, block);
    paintRelief(pixels, this.ground.pixels, grid, block.z);
    await this.drawWithContourLabels(features, block, grid);
    const bounds = this.regions.map((region) => region.bounds);
    return { pixels, clearedTiles: clearOutside(pixels, block, bounds) };
  }

  /** The block's tiles row by row: JPEG, or WebP where a region's edge leaves part transparent. */
  async paintTiles(block: Block): Promise<Buffer[]> {
    const { pixels, clearedTiles } = await this.paint(block);
    const rowBytes = TILE_IMAGE_PX * 4;
    return Array.from({ length: BLOCK_TILES ** 2 }, (_, index) => {
      const top = Math.floor(index / BLOCK_TILES) * TILE_IMAGE_PX;
      for (let row = 0; row < TILE_IMAGE_PX; row++) {
        const start = ((top + row) * BLOCK_TILES + (index % BLOCK_TILES)) * rowBytes;
        pixels.copy(this.tile.pixels, row * rowBytes, start, start + rowBytes);
      }
      return this.tile.image.encodeSync(clearedTiles.has(index) ? EDGE_FORMAT : OPAQUE_FORMAT);
    });
  }

  private mapsAt(zoom: number) {
    const mapFolders = this.regions.map((region) => regionPart(region, 'map'));
    const sources = { zoom, mapFolders, symbolFolder: this.symbolFolder };
    const maps = this.maps.get(zoom) ?? {
      ground: mapFrom(groundStylesheet(sources), this.ground),
      features: mapFrom(featureStylesheet(sources), this.block),
    };
    this.maps.set(zoom, maps);
    return maps;
  }

  private async drawWithContourLabels(map: MapnikMap, block: Block, grid: HeightGrid) {
    const features = indexLines(grid, block);
    if (features.length === 0) return draw(map, this.block, block);
    const layer = new (loadMapnik().Layer)(CONTOUR_LABEL_STYLE, PROJECTION);
    const inline = JSON.stringify({ type: 'FeatureCollection', features });
    layer.datasource = new (loadMapnik().Datasource)({ type: 'geojson', inline });
    layer.styles = [CONTOUR_LABEL_STYLE];
    map.add_layer(layer);
    await draw(map, this.block, block).finally(() => map.remove_layer(map.layers().length - 1));
  }
}
