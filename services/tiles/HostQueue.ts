import PQueue from 'p-queue';
import { REQUESTS_PER_HOST } from '@/config/tiles';

const LONGEST_REST_FACTOR = 32;
/** A request sent this many first rests after the last rest ended is no longer a retry. */
const CALM_FACTOR = 5;

/** The requests to one host: a few at a time, and none while it is being left to recover. */
export class HostQueue {
  private readonly queue = new PQueue({ concurrency: REQUESTS_PER_HOST });
  private failures = 0;
  private restEndsMs = 0;
  private askedRestEndsMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly now: () => number,
    private readonly firstRestMs: number,
  ) {}

  run<T>(request: () => Promise<T>, isUrgent: boolean): Promise<T> {
    return this.queue.add(request, { priority: isUrgent ? 1 : 0 });
  }

  succeeded(): void {
    this.failures = 0;
  }

  /** Doubles the rest each time. Requests that fail together count once. */
  failed(sentAtMs: number, retryAfterMs: number): void {
    const nowMs = this.now();
    if (sentAtMs - this.restEndsMs > CALM_FACTOR * this.firstRestMs) this.failures = 0;
    if (!this.queue.isPaused) {
      const factor = Math.min(LONGEST_REST_FACTOR, 2 ** this.failures++);
      this.restEndsMs = nowMs + this.firstRestMs * factor;
    }
    this.askedRestEndsMs = Math.max(this.askedRestEndsMs, nowMs + retryAfterMs);
    this.restUntil(Math.max(this.restEndsMs, this.askedRestEndsMs));
  }

  /** After a change of network, only a rest that the host itself asked for still stands. */
  wake(): void {
    this.failures = 0;
    this.restUntil(this.askedRestEndsMs);
  }

  private restUntil(endMs: number): void {
    clearTimeout(this.timer);
    this.restEndsMs = endMs;
    const restMs = endMs - this.now();
    if (restMs <= 0) return void this.queue.start();
    this.queue.pause();
    this.timer = setTimeout(() => this.queue.start(), restMs);
  }
}
