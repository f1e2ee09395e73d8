import { haversineM } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';

/** 2 s, less the wobble in a receiver's timestamps. */
const SAMPLE_EVERY_MS = 1900;
const SAMPLE_EVERY_M = 5;

export interface SamplingState {
  last: Fix | null;
  /** Taken after all if the segment ends on it. */
  skipped: Fix | null;
}

export const NO_SAMPLES: SamplingState = { last: null, skipped: null };

/** Takes a fix every 2 s or every 5 m, whichever comes first. */
export function takeSamples({ last, skipped }: SamplingState, incoming: Fix[], isEnd: boolean) {
  const passed: Fix[] = [];
  for (const fix of incoming) {
    const isDue =
      !last || fix.t - last.t >= SAMPLE_EVERY_MS || haversineM(last, fix) >= SAMPLE_EVERY_M;
    skipped = isDue ? null : fix;
    if (isDue) passed.push((last = fix));
  }
  if (isEnd && skipped) passed.push(skipped);
  return { state: { last, skipped }, passed };
}
