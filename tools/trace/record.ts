import { replayLog } from '@/core/track/finishTrack';
import { readFixes } from './readFixes';

const toTenth = (metres: number) => Math.round(metres * 10) / 10;

/** Prints the figures of the track that the app would save from a file of fixes. */
export async function traceRecord(args: string[]): Promise<void> {
  if (args.length !== 1) throw new Error('Usage: npm run trace -- record FIXES');
  const log = await readFixes(args[0]!);
  const track = replayLog(log);
  if (track.elapsedS === 0 && log.length > 1) throw new Error(`No time passes in ${args[0]}.`);
  console.log(
    JSON.stringify({
      distanceM: toTenth(track.distanceM),
      ascentM: toTenth(track.ascentM),
      descentM: toTenth(track.descentM),
      movingTimeS: track.movingTimeS,
      elapsedS: track.elapsedS,
      samples: track.samples.length,
      segments: track.samples.length > 0 ? track.segmentStarts.length + 1 : 0,
    }),
  );
}
