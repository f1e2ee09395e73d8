import { lineOf } from '@/core/geo/line';
import { gpxFileName } from '@/core/gpx/fileNames';
import { writeGpxBytes } from '@/core/gpx/writeGpx';
import { saveFile, shareFile } from '@/platform/outgoingFiles';
import { requireFeature } from '@/services/account/GateService';
import { letScreenDraw, runPaced } from '@/services/pacing';
import { queueGpxUpload } from '@/services/sync/FileUploadService';
import { notifyFailure } from '@/stores/feedbackStore';
import type { Route, Track } from '@/types/records';

export type Delivery = 'export' | 'share';

/** Hands a route or track to the user as a GPX file. An export is also kept in the account. */
export async function deliverGpx(record: Route | Track, delivery: Delivery): Promise<void> {
  if (!requireFeature(delivery)) return;
  const { name, activity } = record;
  try {
    const bytes = await runPaced(writeGpxBytes({ name, activity, ...lineOf(record) }));
    await letScreenDraw();
    const file = { name: gpxFileName(name), mimeType: 'application/gpx+xml', bytes };
    if (delivery === 'share') return await shareFile(file);
    await saveFile(file);
    await letScreenDraw();
    await queueGpxUpload(file.name, bytes).catch((error) =>
      notifyFailure('Exported, but no copy was kept for your account.', error),
    );
  } catch (error) {
    notifyFailure(`Could not ${delivery} the file.`, error);
  }
}
