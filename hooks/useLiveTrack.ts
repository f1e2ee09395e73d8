import type { MapLine } from '@/types/map';

const NONE: MapLine[] = [];

export function useLiveTrackLines(): MapLine[] {
  return NONE;
}
