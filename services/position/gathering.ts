import type PQueue from 'p-queue';
import { tidyFixes } from '@/core/track/fixes';
import type { Fix } from '@/types/geo';

/**
 * Hands fixes to `handle` in turn, sorted. Those that arrive while the queue is busy go together,
 * so a slow disk delays them but builds no backlog.
 */
export function gathering(queue: PQueue, handle: (fixes: Fix[]) => Promise<void>) {
  let waiting: Fix[] = [];
  return (fixes: Fix[]): Promise<void> => {
    waiting = waiting.concat(fixes);
    return queue.add(async () => {
      const batch = tidyFixes(waiting);
      waiting = [];
      if (batch.length > 0) await handle(batch);
    });
  };
}
