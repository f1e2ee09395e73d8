import PQueue from 'p-queue';
import type { Activity } from '@/config/choices';
import type { Steps } from '@/core/steps';
import { finishTrack } from '@/core/track/finishTrack';
import { LiveTrack } from '@/core/track/LiveTrack';
import { newId } from '@/platform/ids';
import { isInFront, watchInFront } from '@/platform/lifecycle';
import { beforeTabHandover } from '@/platform/singleTab';
import { requireFeature } from '@/services/account/GateService';
import { database } from '@/services/database/database';
import { saveRecords } from '@/services/library/LibraryService';
import { navigationRef, openScreen } from '@/services/navigation';
import { runPaced } from '@/services/pacing';
import { gathering } from '@/services/position/gathering';
import { advanceGpsClock, gpsNowMs } from '@/services/position/gpsClock';
import { ensureLocationAccess } from '@/services/position/LocationAccessService';
import { holdTracking, releaseTracking } from '@/services/position/TrackingService';
import { useRecordingStore } from '@/stores/recordingStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSimulationStore } from '@/stores/simulationStore';
import type { Fix } from '@/types/geo';
import type { RecordingState, TrackPoint } from '@/types/recording';
import { messageOf } from '@/utils/errors';
import { eraseRecording, Recording } from './Recording';
import { allowNotices, announceWriteError, askAboutUnfinished } from './recordingNotices';

/** If the app was dead for longer, nobody knows what the user did meanwhile, and it is a pause. */
const BRIDGED_DEATH_MS = 10 * 60_000;

const jobs = new PQueue({ concurrency: 1 });
/** Undefined until the disk has been read. */
let recording: Recording | null | undefined;
/** Absent in a process that the system started for the background task alone. */
let liveTrack: LiveTrack | undefined;
/** The recording was reopened long after its last fix, and no recent one has come yet. */
let isCatchingUp = false;

function publish(): void {
  if (!recording || !liveTrack) return useRecordingStore.setState({ recording: null });
  const { state, startedAtMs, signalAtMs, isSimulated, conditioner } = recording.status;
  const viewedAtMs = gpsNowMs();
  const view = liveTrack.view(conditioner, viewedAtMs);
  useRecordingStore.setState({
    recording: { ...view, state, startedAtMs, signalAtMs, isSimulated, viewedAtMs },
  });
}

/** Shows and stores what has changed. A failure is shown, and the recording goes on in memory. */
async function keep(changed: Recording, finalPoints: TrackPoint[]): Promise<void> {
  liveTrack?.add(finalPoints);
  if (isInFront() || changed.status.state !== 'recording') publish();
  const writeError = await changed.write().then(() => null, messageOf);
  if (writeError === useRecordingStore.getState().writeError) return;
  useRecordingStore.setState({ writeError });
  await announceWriteError(writeError !== null);
}

async function open(): Promise<Recording | null> {
  if (recording !== undefined) return recording;
  recording = await Recording.reopen(database);
  const status = recording?.status;
  if (!status || status.state === 'stopped') await releaseTracking('recording');
  isCatchingUp = recording !== null && isLongUnheard(recording, gpsNowMs());
  return recording;
}

function isLongUnheard({ status }: Recording, atMs: number): boolean {
  return status.state === 'recording' && atMs - status.heardAtMs > BRIDGED_DEATH_MS;
}

/** Makes a pause of a long silence that ends at `atMs`. Returns the points that have become final. */
function pauseOverDeath(current: Recording, atMs: number): TrackPoint[] {
  if (!isLongUnheard(current, atMs)) return [];
  const points = current.enter('paused', current.status.heardAtMs);
  // With nobody there to ask, the rest of the outing matters more.
  if (!isInFront()) current.enter('recording', atMs);
  return points;
}

/** Android keeps undelivered fixes through a death, so the silence is measured between fixes. */
function catchUp(current: Recording, fixes: Fix[]): TrackPoint[] {
  const nowMs = gpsNowMs();
  const points = fixes.flatMap((fix) => [
    ...pauseOverDeath(current, Math.min(fix.t, nowMs)),
    ...current.addFixes([fix]),
  ]);
  isCatchingUp = isLongUnheard(current, nowMs);
  return points;
}

/** Resolves once the fixes are on disk. It needs no screen, account or network. */
export const recordFixes = gathering(jobs, async (delivered) => {
  const current = await open();
  if (current?.status.state !== 'recording') return;
  if (useSimulationStore.getState().isOn) current.markSimulated();
  const { fixes, setBackMs } = current.redate(delivered, gpsNowMs());
  advanceGpsClock(setBackMs);
  await keep(current, isCatchingUp ? catchUp(current, fixes) : current.addFixes(fixes));
});

/** The task runs on through a pause, as Android would not start it again from the background. */
function suitTracking(): Promise<void> {
  const isWanted = recording && recording.status.state !== 'stopped';
  return isWanted ? holdTracking('recording') : releaseTracking('recording');
}

function enter(state: RecordingState): Promise<void> {
  return jobs.add(async () => {
    if (!recording || recording.status.state === state) return;
    const { isSimulated, conditioner } = recording.status;
    // Stopping ended the simulation, and with it the lead of its clock.
    if (isSimulated) advanceGpsClock(conditioner.settledAtMs - gpsNowMs());
    await keep(recording, recording.enter(state, gpsNowMs()));
    await suitTracking();
  });
}

export async function startRecording(): Promise<void> {
  if (!requireFeature('record') || !(await ensureLocationAccess('record'))) return;
  await jobs.add(async () => {
    if (await open()) return;
    recording = Recording.start(database, newId(), gpsNowMs());
    liveTrack = new LiveTrack();
    await Promise.all([keep(recording, []), suitTracking()]);
  });
  await allowNotices();
}

export const pauseRecording = () => enter('paused');
export const stopRecording = () => enter('stopped');

/** Needs no plan: a recording under way may finish. */
export async function resumeRecording(): Promise<void> {
  if (await ensureLocationAccess('record')) await enter('recording');
}

async function forget(): Promise<void> {
  recording = null;
  liveTrack = undefined;
  useRecordingStore.setState({ recording: null, writeError: null });
  await suitTracking();
}

function* eachBatch(
  batches: Iterable<TrackPoint[]>,
  take: (points: TrackPoint[]) => void,
): Steps<void> {
  for (const points of batches) {
    take(points);
    yield 0;
  }
}

/** Moves the stopped recording to the library in one transaction. Returns the track's id. */
export function saveRecording(name: string, activity: Activity): Promise<string> {
  return jobs.add(async () => {
    if (recording?.status.state !== 'stopped') throw new Error('Stop the recording first.');
    const { id, startedAtMs, conditioner } = recording.status;
    const track = await runPaced(finishTrack(await recording.readPoints()));
    const record = {
      ...track,
      id,
      name,
      activity,
      state: 'saved' as const,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(conditioner.settledAtMs).toISOString(),
      elapsedS: Math.round(conditioner.earlierMs / 1000),
    };
    await saveRecords([{ kind: 'track', record }], eraseRecording);
    useSettingsStore.setState({ lastActivity: activity });
    await forget();
    return id;
  });
}

export function discardRecording(): Promise<void> {
  return jobs.add(async () => {
    await database.transaction(eraseRecording);
    await forget();
  });
}

export function retryRecordingWrite(): Promise<void> {
  return jobs.add(async () => {
    if (recording) await keep(recording, []);
  });
}

async function restore(): Promise<void> {
  const current = await open();
  if (current) {
    if (isCatchingUp) await keep(current, pauseOverDeath(current, gpsNowMs()));
    isCatchingUp = false;
    const track = new LiveTrack();
    await runPaced(eachBatch(await current.readPoints(), (points) => track.add(points)));
    liveTrack = track;
    publish();
    await suitTracking();
  }
}

async function offerUnfinished(): Promise<void> {
  const unfinished = useRecordingStore.getState().recording;
  const answer = unfinished && (await askAboutUnfinished(unfinished));
  if (!answer) return;
  const isGuiding = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Follow';
  if (answer === 'save' || !isGuiding) openScreen('Tabs', { screen: 'Record' });
  await (answer === 'resume' ? resumeRecording() : stopRecording());
}

/** Brings back a recording that an earlier run left unfinished, and asks what to do with it. */
export async function reopenRecording(): Promise<void> {
  const readError = await jobs.add(restore).then(() => null, messageOf);
  useRecordingStore.setState({ isLoading: false, readError });
  void offerUnfinished();
}

export function startRecorder(): Promise<void> {
  // On leaving, a last chance to store; on returning, the figures catch up.
  watchInFront(() => {
    void retryRecordingWrite();
  });
  beforeTabHandover(async () => {
    await retryRecordingWrite();
    return recording?.status.state !== 'recording' && !useRecordingStore.getState().writeError;
  });
  return reopenRecording();
}
