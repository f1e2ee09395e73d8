import { Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/camera';
import { GRID_TILE_BASE64 } from '@/style/gridTile';
import { addShapeLayers, drawSamples } from './webShapes';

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
  await compileShaders(map);
  return map;
}

/** Made while the database opens. Null where the browser has no WebGL. */
const shared = nextFrame()
  .then(createMap)
  .catch(() => null);
let endLoan: (() => void) | undefined;

interface Borrower {
  parent: HTMLElement;
  /** Returns what undoes it. */
  takeUp: (map: MapLibre) => () => void;
  /** The browser has no WebGL. */
  onUnavailable: () => void;
}

/**
 * Lends the page's one map to a screen, until it gives it back or the next one asks. A map for each
 * screen would compile its shaders and decode its tiles anew, and hold the page meanwhile.
 */
export function borrowMap({ parent, takeUp, onUnavailable }: Borrower): () => void {
  let isOver = false;
  let putDown: (() => void) | undefined;
  function giveBack() {
    if (!isOver) putDown?.();
    isOver = true;
  }
  endLoan?.();
  endLoan = giveBack;

  void shared.then((map) => {
    if (isOver) return;
    if (!map) return onUnavailable();
    parent.append(map.getContainer());
    fitContainer(map);
    putDown = takeUp(map);
  });
  return giveBack;
}
