import { Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/camera';
import { addShapeLayers } from './webShapes';

/** MapLibre counts zoom in 512-pixel tiles, everything else here in 256-pixel ones. */
export const ZOOM_OFFSET = 1;

let shared: Promise<MapLibre> | undefined;
let endLoan: (() => void) | undefined;

/** MapLibre's own watch would also shrink a map that is hidden, which then drops its tiles. */
function fitContainer(map: MapLibre): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  const isFitted = clientWidth === canvas.clientWidth && clientHeight === canvas.clientHeight;
  if (clientWidth > 0 && clientHeight > 0 && !isFitted) map.resize();
}

async function createMap(): Promise<MapLibre> {
  const container = document.createElement('div');
  container.style.cssText = 'width: 100%; height: 100%';
  const map = new MapLibre({
    container,
    style: { version: 8, sources: {}, layers: [] },
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    maxPitch: 0,
    attributionControl: false,
    trackResize: false,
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

  (shared ??= createMap()).then((map) => {
    if (isOver) return;
    parent.append(map.getContainer());
    fitContainer(map);
    putDown = takeUp(map);
  }, onUnavailable);
  return giveBack;
}
