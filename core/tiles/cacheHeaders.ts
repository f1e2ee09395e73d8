const MINUTE_MS = 60_000;
/** What OpenStreetMap's tile policy asks for when there is no header. */
const DEFAULT_LIFE_MS = 7 * 24 * 60 * MINUTE_MS;
/** Without a floor, `no-cache` would fetch the screen again on every pan. */
const MIN_LIFE_MS = 5 * MINUTE_MS;
const MAX_LIFE_MS = 365 * 24 * 60 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = 60 * MINUTE_MS;

interface HeaderSource {
  get(name: string): string | null;
}

/** The provider's clock is trusted over the phone's. */
function msUntil(httpDate: string, headers: HeaderSource, nowMs: number): number {
  return Date.parse(httpDate) - (Date.parse(headers.get('date') ?? '') || nowMs) || 0;
}

function statedLifeMs(headers: HeaderSource, nowMs: number): number {
  const control = headers.get('cache-control') ?? '';
  if (/no-cache|no-store/i.test(control)) return 0;
  const maxAgeS = /(?:^|[\s,])max-age="?(\d+)/i.exec(control)?.[1];
  if (maxAgeS) return (Number(maxAgeS) - (Number(headers.get('age')) || 0)) * 1000;
  const expires = headers.get('expires');
  return expires === null ? DEFAULT_LIFE_MS : msUntil(expires, headers, nowMs);
}

/** How long a reply may be used before the provider is asked again. */
export function freshLifeMs(headers: HeaderSource, nowMs: number): number {
  return Math.min(MAX_LIFE_MS, Math.max(MIN_LIFE_MS, statedLifeMs(headers, nowMs)));
}

/** 0 where the provider names no time. */
export function retryAfterMs(headers: HeaderSource, nowMs: number): number {
  const value = headers.get('retry-after') ?? '0';
  const waitMs = /^\d+$/.test(value) ? Number(value) * 1000 : msUntil(value, headers, nowMs);
  return Math.min(MAX_RETRY_AFTER_MS, Math.max(0, waitMs));
}
