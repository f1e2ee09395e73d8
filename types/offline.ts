import type { Bounds, LatLon } from './geo';
import type { ZoomRange } from './layers';

/** What a download that is not paused by its user is waiting for. */
export type RegionHold = 'connection' | 'wifi' | 'plan' | 'signIn' | 'provider' | 'permission';

export interface OfflineRegion extends ZoomRange {
  id: string;
  name: string;
  layerId: string;
  overlayId: string | null;
  bbox: Bounds;
  /** Closed rings round the area. */
  outline: LatLon[][];
  tileCount: number;
  /** Tiles that are stored, or that the provider does not have. */
  settledCount: number;
  /** Tiles that the provider does not have. */
  emptyCount: number;
  bytes: number;
  state: 'queued' | 'downloading' | 'paused' | 'done' | 'failed';
  /** 0 to 1. */
  progress: number;
  hold: RegionHold | null;
  failure: string | null;
}
