import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { useCameraStore } from '@/stores/cameraStore';
import { usePositionStore } from '@/stores/positionStore';
import { useServerStore } from '@/stores/serverStore';
import type { Camera } from '@/types/geo';

const OVERVIEW: Camera = { center: { lat: 45, lon: 3 }, zoom: 4, headingDeg: 0 };
const NEIGHBOURHOOD_ZOOM = 14;

/** The overview that a first launch waits on is not the user's choice, so it is not kept. */
export function keepCamera({ center, zoom, headingDeg }: Camera): void {
  const isWaiting = useCameraStore.getState().lastCamera === null && zoom < OVERVIEW.zoom + 0.5;
  if (!isWaiting) useCameraStore.setState({ lastCamera: { center, zoom, headingDeg } });
}

/** The last view, else the user's surroundings, else the sample island or an overview. */
export function startingCamera(): Camera {
  const { lastCamera } = useCameraStore.getState();
  const { fix } = usePositionStore.getState();
  if (lastCamera) return lastCamera;
  if (fix)
    return { center: { lat: fix.lat, lon: fix.lon }, zoom: NEIGHBOURHOOD_ZOOM, headingDeg: 0 };
  const { center, zoom } = SAMPLE_ISLAND;
  return useServerStore.getState().demo ? { center, zoom, headingDeg: 0 } : OVERVIEW;
}
