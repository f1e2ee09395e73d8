import { Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/camera';
import { GRID_TILE_BASE64 } from '@/style/gridTile';
import { addShapeLayers, clearLines, drawSamples } from './webShapes';

/** MapLibre counts zoom in 512-pixel tiles, everything else here in 256-pixel ones. */
export const ZOOM_OFFSET = 1;

const nextFrame = () => new Promise(requestAnimationFrame);

/** MapLibre's own watch would also shrink a map that is hidden, which then drops its tiles. */
function fitContainer(map: MapLibre): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  const isFitted = clientWidth === canvas.clientWidth && clientHeight === canvas.clientHeight;
  if (clientWidth > 0 && clientHeight > 0 && !isFitted) map.resize();
}

/** The page waits for each frame of a map on show, and a shader's first frame is slow. */
async function compileShaders(map: MapLibre): Promise<void> {
  await drawSamples(map);
  const gl = map.getCanvas().getContext('webgl2');
  const fence = gl?.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  gl?.flush();
  while (fence && gl?.getSyncParameter(fence, gl.SYNC_STATUS) === gl?.UNSIGNALED) await nextFrame();
}

async function createMap(): Promise<MapLibre> {
  const container = document.createElement('div');
  container.style.cssText = 'width: 100%; height: 100%';
  // Shows until a tile has been answered for.
  container.style.background = `url(data:image/png;base64,${GRID_TILE_BASE64})`;
  const map = new MapLibre({
    container,
    // A transition redraws the whole map for 300 ms after each change of style.
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    maxPitch: 0,
    attributionControl: false,
    trackResize: false,
    fadeDuration: 0,
  });
  new ResizeObserver(() => fitContainer(map)).observe(container);
  await map.once('style.load');
  addShapeLayers(map);
  return map;
}

interface Borrower {
  parent: HTMLElement;
  /** Returns what undoes it. */
  takeUp: (map: MapLibre) => () => void;
  /** The browser has no WebGL, or has taken it away for a while. */
  onUnavailable: () => void;
}

/** Undefined while it is being made, and null while there is no WebGL. */
let shared: MapLibre | null | undefined;
let borrower: Borrower | undefined;
let putDown: (() => void) | undefined;

function renewLoan(): void {
  putDown?.();
  putDown = undefined;
  // After the screen's other effects, which may still say where its camera starts.
  queueMicrotask(() => {
    if (!borrower || putDown || shared === undefined) return;
    if (!shared) return borrower.onUnavailable();
    borrower.parent.append(shared.getContainer());
    fitContainer(shared);
    putDown = borrower.takeUp(shared);
  });
}

function offer(map: MapLibre | null): void {
  shared = map;
  renewLoan();
}

async function startMap(): Promise<void> {
  const map = await createMap();
  // MapLibre has no style until the context is back, and throws on any change meanwhile.
  map.on('webglcontextlost', () => offer(null));
  map.on('style.load', () => {
    clearLines(map);
    offer(map);
  });
  await compileShaders(map);
  if (shared === undefined) offer(map);
}

// Made while the database opens.
nextFrame()
  .then(startMap)
  .catch(() => offer(null));

/**
 * Lends the page's one map to a screen, until it gives it back or the next one asks. A map for each
 * screen would compile its shaders and decode its tiles anew, and hold the page meanwhile.
 */
export function borrowMap(next: Borrower): () => void {
  borrower = next;
  renewLoan();
  return () => {
    if (borrower !== next) return;
    borrower = undefined;
    renewLoan();
  };
}
