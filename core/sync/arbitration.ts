import { CLOCK_TOLERANCE_MS } from '@/config/sync';

/** What decides between two versions of a record. */
export interface Contender {
  updatedMs: number;
  isDeleted: boolean;
  /** A hash of the content as it was sent. */
  digest: string;
}

/** The later edit wins, then a deletion, then the greater digest: the same in any order. */
export function beats(challenger: Contender, holder: Contender): boolean {
  if (challenger.updatedMs !== holder.updatedMs) return challenger.updatedMs > holder.updatedMs;
  if (challenger.isDeleted !== holder.isDeleted) return challenger.isDeleted;
  return challenger.digest > holder.digest;
}

/** A time that a wrong clock claimed, and the time that it was given instead. */
export type Correction = [claimedMs: number, grantedMs: number];

const CORRECTIONS_KEPT = 50;

/**
 * An edit from the future would beat every edit until then, so it counts from its arrival. The
 * correction is remembered, or the same request sent again would beat the edits made in between.
 */
export function grantTime(
  claimedMs: number,
  nowMs: number,
  holder?: { updatedMs: number; corrections: Correction[] },
): { updatedMs: number; corrections: Correction[] } {
  const corrections = holder?.corrections ?? [];
  const known = corrections.find(([claimed]) => claimed === claimedMs);
  if (known) return { updatedMs: known[1], corrections };
  if (claimedMs <= nowMs + CLOCK_TOLERANCE_MS) return { updatedMs: claimedMs, corrections };
  const updatedMs = Math.max(nowMs, (holder?.updatedMs ?? 0) + 1);
  return {
    updatedMs,
    corrections: [...corrections.slice(1 - CORRECTIONS_KEPT), [claimedMs, updatedMs]],
  };
}
