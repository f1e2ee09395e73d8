import { readFile } from 'node:fs/promises';
import { Course } from '@/core/follow/Course';
import { guidanceOf } from '@/core/follow/guidance';
import { advance, NO_PROGRESS } from '@/core/follow/progress';
import { readGpx } from '@/core/gpx/readGpx';
import { isRealFix } from '@/core/track/fixes';
import { readFixes } from './readFixes';

export async function traceFollow(args: string[]): Promise<void> {
  const [routePath, fixesPath] = args;
  if (!routePath || !fixesPath || args.length > 2) {
    throw new Error('Usage: npm run trace -- follow ROUTE.gpx FIXES');
  }
  const { line } = readGpx(await readFile(routePath));
  if (!line) throw new Error(`${routePath} has no track or route to follow.`);
  const course = new Course(line, line.activity ?? 'hike');

  let progress = NO_PROGRESS;
  for (const fix of await readFixes(fixesPath)) {
    // Pausing a recording does not pause following.
    if ('event' in fix) continue;
    const step = isRealFix(fix) ? advance(course, progress, fix) : { progress, alert: false };
    progress = step.progress;
    const { status, remainingM, timeLeftS, timeLeftWithClimbsS } = guidanceOf(course, progress);
    const after = (seconds: number | null) =>
      seconds === null ? null : new Date(fix.t + seconds * 1000).toISOString();
    console.log(
      JSON.stringify({
        t: fix.t,
        remainingM: Math.round(remainingM * 10) / 10,
        offTrack: status === 'off',
        alert: step.alert,
        arrived: status === 'arrived',
        etaAt: after(timeLeftS),
        etaWithClimbsAt: after(timeLeftWithClimbsS),
      }),
    );
  }
}
