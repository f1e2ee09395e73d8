/**
 * The time of an edit that has not left the device, once the device's clock turns out to be
 * `shiftMs` further behind the server's than was thought.
 *
 * Where the clock had been measured before, it was changed since, and nothing tells whether before
 * or after the edit. The later of the two readings is taken, unless that is still to come.
 */
export function correctedEditMs(edit: {
  stampedMs: number;
  shiftMs: number;
  wasMeasured: boolean;
  serverNowMs: number;
}): number {
  const { stampedMs, shiftMs, wasMeasured, serverNowMs } = edit;
  const readings = wasMeasured ? [stampedMs, stampedMs + shiftMs] : [stampedMs + shiftMs];
  const past = readings.filter((readingMs) => readingMs <= serverNowMs);
  return past.length > 0 ? Math.max(...past) : serverNowMs;
}
