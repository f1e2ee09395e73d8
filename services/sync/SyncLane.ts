import { failureKindOf, retryDelayMs } from '@/core/sync/retry';

/** Milliseconds until the next step, or null to rest until woken. */
export type LaneStep = (signal: AbortSignal) => Promise<number | null>;

/** Repeats one step, never two at once, and backs off while it fails. */
export class SyncLane {
  isBusy = false;
  /** Why the last step failed; null once one succeeds. */
  error: unknown = null;
  private failures = 0;
  private isWanted = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private attempt = new AbortController();

  constructor(
    private readonly step: LaneStep,
    private readonly onChange: () => void,
  ) {}

  /** Runs the step now, or as soon as the one under way has ended. */
  wake(): void {
    clearTimeout(this.timer);
    this.isWanted = true;
    if (!this.isBusy) void this.run();
  }

  /** Abandons the step under way, and runs no other until woken. */
  halt(): void {
    clearTimeout(this.timer);
    this.isWanted = false;
    this.failures = 0;
    this.attempt.abort();
  }

  private async run(): Promise<void> {
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.isWanted = false;
    this.isBusy = true;
    this.onChange();
    let delayMs: number | null = null;
    try {
      delayMs = await this.step(signal);
      this.failures = 0;
      this.error = null;
    } catch (error) {
      if (!signal.aborted) {
        this.error = error;
        const needsTheUser = ['signIn', 'paywall'].includes(failureKindOf(error));
        delayMs = needsTheUser ? null : retryDelayMs(++this.failures, Math.random());
      }
    }
    this.isBusy = false;
    if (signal.aborted) delayMs = null;
    if (this.isWanted || delayMs === 0) return this.wake();
    if (delayMs !== null) this.timer = setTimeout(() => this.wake(), delayMs);
    this.onChange();
  }
}
