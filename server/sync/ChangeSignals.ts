import type { Listener } from '@/server/database/types';

/** Carries the id of an account whose records changed, to every instance. */
export const CHANGES_CHANNEL = 'record_changes';

/** Wakes held requests. They hold no database connection while they wait. */
export class ChangeSignals implements Listener {
  private readonly watchers = new Map<string, Set<() => void>>();

  onMessage = (userId: string): void => {
    for (const wake of this.watchers.get(userId) ?? []) wake();
  };

  onGap = (): void => {
    for (const userId of this.watchers.keys()) this.onMessage(userId);
  };

  /** Reads until the result `isWanted` or `giveUp` fires, and again after each change. */
  async readUntil<Result>(
    userId: string,
    giveUp: AbortSignal,
    read: () => Promise<Result>,
    isWanted: (result: Result) => boolean,
  ): Promise<Result> {
    let wakeUp = () => {};
    const wake = () => wakeUp();
    const watchers = this.watchers.get(userId) ?? new Set();
    this.watchers.set(userId, watchers.add(wake));
    giveUp.addEventListener('abort', wake);
    try {
      for (;;) {
        // Armed before reading, so that a write which lands during the read is not slept through.
        const woken = new Promise<void>((resolve) => (wakeUp = resolve));
        const result = await read();
        if (isWanted(result) || giveUp.aborted) return result;
        await woken;
        if (giveUp.aborted) return result;
      }
    } finally {
      giveUp.removeEventListener('abort', wake);
      watchers.delete(wake);
      if (watchers.size === 0) this.watchers.delete(userId);
    }
  }
}
