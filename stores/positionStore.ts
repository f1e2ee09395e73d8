import { create } from 'zustand';
import type { Fix } from '@/types/geo';
import type { LocationAccess } from '@/types/location';

interface Position {
  /** The newest fix, however inaccurate. Its time is on the clock of `gpsNowMs`. */
  fix: Fix | null;
  headingDeg: number | null;
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** Why the system would not start the tracking task. */
  trackingError: string | null;
  /** The clock was set back, and no fixes come behind a locked screen until it has caught up. */
  isFrontOnly: boolean;
}

export const usePositionStore = create<Position>(() => ({
  fix: null,
  headingDeg: null,
  access: null,
  trackingError: null,
  isFrontOnly: false,
}));
