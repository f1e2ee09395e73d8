import { onDeviceClock } from '@/services/position/gpsClock';
import type { ActiveRecording } from '@/stores/recordingStore';
import { useSimulationStore } from '@/stores/simulationStore';
import { useGpsNowMs } from './usePosition';

const SIGNAL_LOST_AFTER_MS = 120_000;
/** After this long without a fix, speed and signal quality are no longer known. */
export const FIX_FRESH_FOR_MS = 15_000;

/** The parts of a recording's status that change with time alone. */
export function useRecordingClock({
  state,
  elapsedMs,
  viewedAtMs,
  signalAtMs,
  speedMps,
}: ActiveRecording) {
  const nowMs = useGpsNowMs();
  const isRunning = state === 'recording';
  // A fast simulation's clock runs ahead of its fixes, though it never loses the signal.
  const silenceMs = useSimulationStore(({ isOn }) => isOn) ? 0 : nowMs - signalAtMs;
  return {
    elapsedS: (elapsedMs + (isRunning ? Math.max(0, nowMs - viewedAtMs) : 0)) / 1000,
    speedMps: isRunning && silenceMs < FIX_FRESH_FOR_MS ? speedMps : null,
    signalLostAtMs:
      isRunning && silenceMs >= SIGNAL_LOST_AFTER_MS ? onDeviceClock(signalAtMs) : null,
  };
}
