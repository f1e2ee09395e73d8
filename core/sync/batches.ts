import { BATCH_MAX_RECORDS } from '@/config/sync';

/** About what a poor mobile link carries within one request's deadline. */
export const BATCH_MAX_CHARS = 256 * 1024;

interface Sendable {
  chars: number;
  failures: number;
}

/**
 * What has failed goes last and in ever smaller groups, so that a record which upsets the server
 * ends up alone and behind all the others.
 */
export function batchesOf<Item extends Sendable>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let chars = 0;
  for (const item of [...items].sort((a, b) => a.failures - b.failures)) {
    const batch = batches.at(-1);
    const fits =
      batch?.[0]!.failures === item.failures &&
      batch.length + 1 <= BATCH_MAX_RECORDS / 8 ** item.failures &&
      chars + item.chars <= BATCH_MAX_CHARS;
    if (fits) batch.push(item);
    else batches.push([item]);
    chars = (fits ? chars : 0) + item.chars;
  }
  return batches;
}
