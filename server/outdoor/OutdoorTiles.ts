import { createHash } from 'node:crypto';
import * as outdoorStyle from '@/config/outdoorStyle';
import { intersects } from '@/core/geo/bounds';
import { tileBounds } from '@/core/tiles/grid';
import type { Region, RegionList } from '@/server/regions/RegionList';
import type { TileAddress } from '@/types/layers';
import { BLOCK_TILES, type Block } from './block';
import { drawableRegions } from './coverage';
import { MAX_ZOOM, MIN_ZOOM } from './mapFiles';
import type { RenderPool } from './RenderPool';
import type { TileCache } from './TileCache';
import { unavailable } from './unavailable';

/** Raise it with any change under render/ that alters the picture, to retire the cached tiles. */
const DRAWING_REVISION = 2;

const SWEEPS = [
  [0, BLOCK_TILES],
  [BLOCK_TILES, 0],
] as const;

/** The map as it stands between two imports. */
export interface Edition {
  id: string;
  regions: Region[];
}

const fileName = ({ id }: Edition, { z, x, y }: TileAddress) => `${id}-${z}-${x}-${y}`;

/** Answers for tiles from the cache, and has each missing block drawn once. */
export class OutdoorTiles {
  private readonly currentEdition: () => Edition;
  private readonly drawing = new Map<string, Promise<Buffer[]>>();
  private readonly storing = new Set<Promise<void>>();

  constructor(
    regionList: RegionList,
    private readonly cache: TileCache,
    private readonly pool: Pick<RenderPool, 'render' | 'isFree'>,
  ) {
    this.currentEdition = regionList.derive((listed) => {
      const regions = drawableRegions(listed);
      const basis = [DRAWING_REVISION, outdoorStyle, regions.map(({ revision }) => revision)];
      const id = createHash('sha256').update(JSON.stringify(basis)).digest('hex').slice(0, 12);
      cache.keepOnly(id);
      return { id, regions };
    });
  }

  /** Null where there is no such tile. */
  editionWith(tile: TileAddress): Edition | null {
    const { z, x, y } = tile;
    if (z < MIN_ZOOM || z > MAX_ZOOM || Math.max(x, y) >= 2 ** z) return null;
    const edition = this.currentEdition();
    return edition.regions.some(({ bounds }) => intersects(bounds, tileBounds(tile)))
      ? edition
      : null;
  }

  async image(edition: Edition, tile: TileAddress): Promise<Buffer> {
    const [column, row] = [tile.x % BLOCK_TILES, tile.y % BLOCK_TILES];
    const block = { z: tile.z, x: tile.x - column, y: tile.y - row };
    const key = fileName(edition, block);
    const underWay = this.drawing.get(key);
    const cached = underWay ? null : await this.cache.read(fileName(edition, tile));
    const image =
      cached ??
      (underWay ?? this.drawing.get(key) ?? this.draw(edition, block)).then(
        (images) => images[row * BLOCK_TILES + column]!,
      );
    this.drawAhead(edition, block);
    return image;
  }

  /** Resolves once nothing more is being drawn or written. */
  async settled(): Promise<void> {
    await Promise.all(this.storing);
    await this.cache.settled();
  }

  /**
   * A download sweeps south and east with a few requests, which all wait for one block. So free
   * renderers draw the next ones, once a sweep has come this way.
   */
  private drawAhead(edition: Edition, { z, x, y }: Block) {
    const isBegun = (block: Block) =>
      this.drawing.has(fileName(edition, block)) || this.cache.has(fileName(edition, block));
    if (!SWEEPS.some(([east, south]) => isBegun({ z, x: x - east, y: y - south }))) return;
    for (const [east, south] of SWEEPS) {
      const ahead = { z, x: x + east, y: y + south };
      if (this.pool.isFree() && !isBegun(ahead) && this.editionWith(ahead) === edition)
        void this.draw(edition, ahead);
    }
  }

  /** Callers get the block as soon as it is drawn, and from memory until it is stored. */
  private draw(edition: Edition, block: Block): Promise<Buffer[]> {
    const key = fileName(edition, block);
    const drawn = this.pool.render({ regions: edition.regions, block }).finally(() => {
      // An import deletes the old files, so a block drawn meanwhile may lack whole layers.
      if (edition !== this.currentEdition())
        throw unavailable('The map has just changed. Try again.');
    });
    const stored: Promise<void> = drawn
      // A failure reaches the callers through `drawn`.
      .then(
        (images) => this.store(edition, block, images),
        () => undefined,
      )
      .finally(() => {
        this.drawing.delete(key);
        this.storing.delete(stored);
      });
    this.drawing.set(key, drawn);
    this.storing.add(stored);
    return drawn;
  }

  private async store(edition: Edition, { z, x, y }: Block, images: Buffer[]) {
    for (const [index, image] of images.entries()) {
      const tile = { z, x: x + (index % BLOCK_TILES), y: y + Math.floor(index / BLOCK_TILES) };
      await this.cache.write(fileName(edition, tile), image);
    }
  }
}
