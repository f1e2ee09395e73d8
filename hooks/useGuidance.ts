import { useMemo } from 'react';
import { STALE_POSITION_MS } from '@/config/limits';
import type { Course } from '@/core/follow/Course';
import { guidanceOf } from '@/core/follow/guidance';
import { landmarksAlong } from '@/core/follow/landmarks';
import type { Following } from '@/core/follow/session';
import { onDeviceClock } from '@/services/position/gpsClock';
import { useSummaries } from './useLibrary';
import { useGpsNowMs } from './usePosition';

/** The guidance as of now. `silentS` is set once there has been no usable fix for a minute. */
export function useGuidance({ course, session }: Following) {
  const { progress, startedAtMs } = session;
  const nowMs = useGpsNowMs();
  const guidance = useMemo(() => guidanceOf(course, progress), [course, progress]);
  const silentMs = nowMs - (progress.lastUsableFix?.t ?? startedAtMs);
  const isSilent = silentMs > STALE_POSITION_MS && !progress.hasArrived;
  return { ...guidance, nowMs: onDeviceClock(nowMs), silentS: isSilent ? silentMs / 1000 : null };
}

export type LiveGuidance = ReturnType<typeof useGuidance>;

/** The user's markers that the line has yet to pass, nearest first. */
export function useMarkersAhead(course: Course, alongM: number) {
  const markers = useSummaries('marker').data;
  const landmarks = useMemo(() => landmarksAlong(course, markers), [course, markers]);
  const next = landmarks.findIndex((landmark) => landmark.alongM > alongM);
  return useMemo(() => (next < 0 ? [] : landmarks.slice(next)), [landmarks, next]);
}
