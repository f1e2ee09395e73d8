import { practiceLoop, SimulatedWalker } from '@/core/track/SimulatedWalker';
import { startingCamera } from '@/services/places/StartingCamera';
import { usePositionStore } from '@/stores/positionStore';
import { useRecordingStore } from '@/stores/recordingStore';
import { useSimulationStore } from '@/stores/simulationStore';
import type { Fix, Line, Point } from '@/types/geo';
import { deliverFixes } from './FixDeliveryService';
import { advanceGpsClock, gpsNowMs } from './gpsClock';
import { isTrackingHeld, renewTracking } from './TrackingService';

const TICK_MS = 250;
/** A browser stalls the timers of a hidden page. That time is not walked. */
const LONGEST_TICK_MS = 2000;
const SIMULATED_ACCURACY_M = 5;

let shownLine: Line | undefined;
let walker: SimulatedWalker | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let lastFixMs = 0;
let tickedAtMs = 0;

/** A recording under way goes on from its end, so that no jump is added to it. */
function loopStart(): Point {
  const chunks = useRecordingStore.getState().recording?.chunks;
  return chunks?.at(-1)?.at(-1) ?? startingCamera().center;
}

function currentWalker(): SimulatedWalker {
  const line = shownLine ?? walker?.line ?? practiceLoop(loopStart());
  if (walker?.line !== line) walker = new SimulatedWalker(line, walker?.position ?? null);
  return walker;
}

// Going fast moves the clock and not the walker, so distances, times and speeds all stay true.
async function tick(): Promise<void> {
  const { isOffLine, speed, ...simulation } = useSimulationStore.getState();
  // The walker waits for Start.
  const isWalking = simulation.isWalking && isTrackingHeld();
  const person = currentWalker();
  const realMs = Math.min(LONGEST_TICK_MS, Date.now() - tickedAtMs);
  tickedAtMs = Date.now();
  if (isWalking) advanceGpsClock(realMs * (speed - 1));
  lastFixMs = Math.max(lastFixMs, gpsNowMs() - LONGEST_TICK_MS * speed - 1000);
  const fixes: Fix[] = [];
  while (lastFixMs + 1000 <= gpsNowMs()) {
    lastFixMs += 1000;
    person.step(isWalking, isOffLine);
    fixes.push({ ...person.position, t: lastFixMs, acc: SIMULATED_ACCURACY_M });
  }
  if (fixes.length === 0) return;
  if (person.hasArrived && isWalking) useSimulationStore.setState({ isWalking: false });
  usePositionStore.setState({ headingDeg: Math.round(person.headingDeg) });
  await deliverFixes(fixes);
}

function scheduleTick(): void {
  const own = setTimeout(async () => {
    await tick();
    if (timer === own) scheduleTick();
  }, TICK_MS);
  timer = own;
}

useSimulationStore.subscribe(({ isOn }, before) => {
  if (isOn === before.isOn) return;
  clearTimeout(timer);
  timer = walker = undefined;
  lastFixMs = gpsNowMs();
  tickedAtMs = Date.now();
  // Neither source's position says anything about the other's.
  usePositionStore.setState({ fix: null, headingDeg: null });
  useSimulationStore.setState({ isWalking: isOn, isOffLine: false });
  if (isOn) scheduleTick();
  void renewTracking();
});

/** While a line is shown, a simulated walk takes it. Returns the way to withdraw it. */
export function offerSimulatedLine(line: Line): () => void {
  shownLine = line;
  return () => {
    if (shownLine !== line) return;
    shownLine = undefined;
    useSimulationStore.setState({ isOffLine: false });
  };
}

/** Walking on from the end of the line starts it again. */
export function setSimulatedWalking(isWalking: boolean): void {
  if (isWalking && walker?.hasArrived) walker = new SimulatedWalker(walker.line, null);
  useSimulationStore.setState({ isWalking });
}
