import type { Camera } from '@/types/geo';
import { createPersistedStore } from './persisted';

interface CameraState {
  /** Where the home map was last left; null before the first launch has placed it. */
  lastCamera: Camera | null;
  isHeadingUp: boolean;
}

export const useCameraStore = createPersistedStore<CameraState>('camera', {
  lastCamera: null,
  isHeadingUp: false,
});
