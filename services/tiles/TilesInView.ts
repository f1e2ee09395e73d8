import { tileKey } from '@/core/tiles/grid';
import { visibleTiles } from '@/core/tiles/view';
import type { MapViewport } from '@/types/geo';
import type { LayerTile, MapLayer, TileAddress } from '@/types/layers';

const RETRY_MS = 15_000;
const FIRST_REDRAW_MS = 100;
const REDRAW_MS = 1000;

/** Resolves to false if the tile is worth another try. */
type StoreTile = (layer: MapLayer, tile: TileAddress, isWanted: () => boolean) => Promise<boolean>;

/** Asks for each tile of one layer as it comes into view, and says when to read the files again. */
export class TilesInView {
  private tiles = new Map<string, TileAddress>();
  /** The map may hold a stand-in for a tile that arrived out of sight. */
  private hasUnseenArrivals = false;
  private redrawnAtMs = -Infinity;
  private redrawTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly layer: MapLayer,
    private readonly storeTile: StoreTile,
    private readonly redraw: () => void,
  ) {}

  show(viewport: MapViewport): void {
    const before = this.tiles;
    const layerId = this.layer.id;
    this.tiles = new Map(
      visibleTiles(viewport, this.layer).map((tile) => [tileKey({ ...tile, layerId }), tile]),
    );
    const entering = [...this.tiles].filter(([key]) => !before.has(key));
    for (const [key, tile] of entering) void this.ask(key, tile);
    if (entering.length > 0 && this.hasUnseenArrivals) this.redrawSoon();
  }

  askAgain(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    for (const [key, tile] of this.tiles) void this.ask(key, tile);
  }

  arrived(tile: LayerTile): void {
    if (this.tiles.has(tileKey(tile))) this.redrawSoon();
    else if (tile.layerId === this.layer.id) this.hasUnseenArrivals = true;
  }

  stop(): void {
    this.tiles.clear();
    clearTimeout(this.redrawTimer);
    clearTimeout(this.retryTimer);
  }

  private async ask(key: string, tile: TileAddress): Promise<void> {
    const isWanted = () => this.tiles.has(key);
    const isDealtWith = await this.storeTile(this.layer, tile, isWanted).catch(() => false);
    if (!isDealtWith && isWanted()) this.retryTimer ??= setTimeout(() => this.askAgain(), RETRY_MS);
  }

  private redrawSoon(): void {
    const waitMs = Math.max(FIRST_REDRAW_MS, this.redrawnAtMs + REDRAW_MS - Date.now());
    this.redrawTimer ??= setTimeout(
      () => {
        this.redrawTimer = undefined;
        this.redrawnAtMs = Date.now();
        this.hasUnseenArrivals = false;
        this.redraw();
      },
      Math.min(REDRAW_MS, waitMs),
    );
  }
}
