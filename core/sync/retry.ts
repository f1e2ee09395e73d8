import type { FailureKind } from '@/types/sync';

const FIRST_DELAY_MS = 1000;
/** With the request's own 15 s, an edit still goes out within 30 s of the server's return. */
const LONGEST_DELAY_MS = 15_000;
/** From then on the server is down for long, and the battery matters more. */
const LONG_OUTAGE_FAILURES = 20;
const LONG_OUTAGE_DELAY_MS = 120_000;

/** `chance` is in [0, 1), and keeps devices from all returning to a server at the same moment. */
export function retryDelayMs(failures: number, chance: number): number {
  const ceilingMs = failures > LONG_OUTAGE_FAILURES ? LONG_OUTAGE_DELAY_MS : LONGEST_DELAY_MS;
  return Math.min(ceilingMs, FIRST_DELAY_MS * 2 ** (failures - 1)) * (0.5 + chance / 2);
}

const FAILURE_BY_STATUS: Record<number, FailureKind> = {
  400: 'refused',
  401: 'signIn',
  403: 'paywall',
  413: 'refused',
  422: 'refused',
};

export function failureKindOf(error: unknown): FailureKind {
  return FAILURE_BY_STATUS[(error as { status?: number } | null)?.status ?? 0] ?? 'unreachable';
}
