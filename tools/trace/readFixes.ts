import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { segmentsOf } from '@/core/geo/line';
import { readGpx } from '@/core/gpx/readGpx';
import { TYPICAL_ACCURACY_M } from '@/core/track/noise';
import { pointSchema } from '@/types/geo';
import type { JournalEntry } from '@/types/recording';
import { messageOf } from '@/utils/errors';

/** The last moment that a JavaScript date can hold. */
const MAX_TIME_MS = 8.64e15;

const time = z.number().min(0).max(MAX_TIME_MS);
const fixSchema = pointSchema.extend({ t: time, acc: z.number() });
const eventSchema = z.object({ t: time, event: z.enum(['pause', 'resume']) });

function fromJsonLines(text: string): JournalEntry[] {
  return text.split('\n').flatMap((line, index): JournalEntry[] => {
    if (line.trim() === '') return [];
    try {
      const value = JSON.parse(line);
      return [value?.event === undefined ? fixSchema.parse(value) : eventSchema.parse(value)];
    } catch (error) {
      const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
      const reason = issue ? `${issue.path.join('.')} ${issue.message}`.trim() : messageOf(error);
      throw new Error(`Line ${index + 1} is neither a fix nor a pause or resume: ${reason}`);
    }
  });
}

/** GPX states no accuracy, so a typical one is assumed. The time between segments is a pause. */
function fromGpx(bytes: Uint8Array): JournalEntry[] {
  const segments = segmentsOf(readGpx(bytes).line ?? { points: [], segmentStarts: [] })
    .map((points) =>
      points.flatMap(({ lat, lon, ele, t }) =>
        t ? [{ lat, lon, ele, t: Date.parse(t), acc: TYPICAL_ACCURACY_M }] : [],
      ),
    )
    .filter((fixes) => fixes.length > 0);
  return segments.flatMap((fixes, index): JournalEntry[] => {
    const pausedAtMs = segments[index - 1]?.at(-1)?.t;
    if (pausedAtMs === undefined) return fixes;
    return [{ t: pausedAtMs, event: 'pause' }, { t: fixes[0]!.t, event: 'resume' }, ...fixes];
  });
}

/** The entries of a timestamped GPX file or of a JSON Lines file, in the file's order. */
export async function readFixes(path: string): Promise<JournalEntry[]> {
  const bytes = await readFile(path);
  const text = new TextDecoder().decode(bytes);
  const isJsonLines = /\.jsonl$/i.test(path) || /^\s*(\{|$)/.test(text);
  const entries = isJsonLines ? fromJsonLines(text) : fromGpx(bytes);
  if (entries.every((entry) => 'event' in entry))
    throw new Error(`${path} has no fixes with times.`);
  return entries;
}
