import { useMemo } from 'react';
import { useRecordingStore } from '@/stores/recordingStore';
import { colors } from '@/style/theme';
import type { MapLine } from '@/types/map';

/** The line of the recording under way, or none. */
export function useLiveTrackLines(): MapLine[] {
  const chunks = useRecordingStore(({ recording }) => recording?.chunks);
  return useMemo(
    () =>
      (chunks ?? []).map((points, index) => ({ id: `live-${index}`, points, color: colors.red })),
    [chunks],
  );
}
