import { checkGpxSize, decodeGpx } from '@/core/gpx/decodeGpx';
import { gpxFileName } from '@/core/gpx/fileNames';
import { readGpxText } from '@/core/gpx/readGpx';
import { newId } from '@/platform/ids';
import { pickFiles, watchIncomingFiles } from '@/platform/incomingFiles';
import { listSummaries, saveRecords } from '@/services/library/LibraryService';
import { navigationRef } from '@/services/navigation';
import { letScreenDraw, runPaced } from '@/services/pacing';
import { queueGpxUpload } from '@/services/sync/FileUploadService';
import { ask, confirm, notifyFailure } from '@/stores/feedbackStore';
import { useImportStore } from '@/stores/importStore';
import { useSettingsStore } from '@/stores/settingsStore';
import type { IncomingFile } from '@/types/files';
import type { KindAndDraft } from '@/types/library';
import { countText } from '@/utils/display';
import { messageOf } from '@/utils/errors';
import { type ImportPlan, planImport } from './importPlan';
import { type ImportOutcome, reportImport } from './importReport';

const ASK_FROM_MARKERS = 1000;

let lastImport: Promise<void> = Promise.resolve();
let isCancelled = false;

const hideProgress = () => useImportStore.setState({ progress: null });

function showProgress(fileName: string, fractionRead: number | null): void {
  if (isCancelled) throw new Error('The import was cancelled.');
  useImportStore.setState({ progress: { fileName, fractionRead } });
}

async function askAboutTwin({ twin }: ImportPlan) {
  if (!twin) return 'copy';
  hideProgress();
  return ask({
    title: 'Already in your library',
    message: `You have a route named “${twin.name}” of the same length.`,
    choices: [
      { answer: 'copy', label: 'Import a copy' },
      { answer: 'open', label: 'Open it' },
    ],
  });
}

async function confirmManyMarkers({ markers }: ImportPlan): Promise<boolean> {
  if (markers.length < ASK_FROM_MARKERS) return true;
  hideProgress();
  return confirm({
    title: `Add ${countText(markers.length, 'marker')}?`,
    message: 'Each waypoint in this file becomes a marker, and markers are deleted one at a time.',
    confirmLabel: 'Add markers',
  });
}

async function importFile(file: IncomingFile): Promise<Partial<ImportOutcome>> {
  showProgress(file.name, 0);
  checkGpxSize(file.sizeBytes());
  const bytes = await file.read();
  const text = decodeGpx(bytes);
  await letScreenDraw();
  const content = await runPaced(readGpxText(text), (fraction) =>
    showProgress(file.name, fraction),
  );
  const plan = planImport(content, file.name, {
    routes: await listSummaries('route'),
    markers: content.waypoints.length > 0 ? await listSummaries('marker') : [],
    units: useSettingsStore.getState().units,
    createdAt: new Date().toISOString(),
    newId,
  });
  const { route, markers, remarks } = plan;

  const answer = await askAboutTwin(plan);
  if (answer === 'open') return { routeId: plan.twin?.id };
  if (answer === null || !(await confirmManyMarkers(plan))) return {};
  if (!route && markers.length === 0) return { remarks };

  showProgress(file.name, null);
  await letScreenDraw();
  const drafts: KindAndDraft[] = markers.map((record) => ({ kind: 'marker', record }));
  await saveRecords(route ? [{ kind: 'route', record: route }, ...drafts] : drafts);
  await queueGpxUpload(gpxFileName(route?.name ?? 'Waypoints'), bytes).catch((error) =>
    remarks.push(`The original file was not kept for your account. ${messageOf(error)}`),
  );
  return {
    routeId: route?.id,
    routeCount: route ? 1 : 0,
    markerCount: markers.length,
    remarks,
  };
}

/** A file can launch the app, and is then read before there is any screen to show it on. */
function navigatorReady(): Promise<void> {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) resolve();
    else navigationRef.addListener('ready', () => resolve());
  });
}

async function importEach(files: IncomingFile[]): Promise<void> {
  isCancelled = false;
  const outcomes: ImportOutcome[] = [];
  for (const file of files) {
    if (isCancelled) break;
    const outcome = await importFile(file).catch((error) => ({
      remarks: isCancelled ? [] : [messageOf(error)],
    }));
    outcomes.push({ fileName: file.name, routeCount: 0, markerCount: 0, remarks: [], ...outcome });
  }
  hideProgress();
  await navigatorReady();
  reportImport(outcomes);
  for (const file of files) file.discard?.();
}

/** Each file is saved whole or not at all. Files that arrive during an import wait their turn. */
export function importFiles(files: IncomingFile[]): Promise<void> {
  lastImport = lastImport
    .then(() => importEach(files))
    .catch((error) => notifyFailure('Could not show the import.', error));
  return lastImport;
}

export function cancelImport(): void {
  isCancelled = true;
}

export function pickAndImport(): Promise<void> {
  return pickFiles().then(importFiles, (error) =>
    notifyFailure('Could not open the file picker.', error),
  );
}

export function startGpxIntake(): Promise<void> {
  return watchIncomingFiles({
    onFiles: importFiles,
    onHover: (isFileHovering) => useImportStore.setState({ isFileHovering }),
  });
}
