import { create } from 'zustand';
import type { LiveView, RecordingState } from '@/types/recording';

export interface ActiveRecording extends LiveView {
  state: RecordingState;
  startedAtMs: number;
  /** When the figures were taken. */
  viewedAtMs: number;
  /** The last fix good enough to record, or the last Start or Resume. */
  signalAtMs: number;
  isSimulated: boolean;
}

interface RecordingStatus {
  /** True until the disk has been searched for an unfinished recording. */
  isLoading: boolean;
  recording: ActiveRecording | null;
  /** Set while part of the recording is held in memory alone. */
  writeError: string | null;
  /** Set when an unfinished recording may be on disk but could not be read. */
  readError: string | null;
}

export const useRecordingStore = create<RecordingStatus>(() => ({
  isLoading: true,
  recording: null,
  writeError: null,
  readError: null,
}));
