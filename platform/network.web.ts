import type { Connection } from './network';

// NetInfo's web build listens to the Network Information API alone where it exists, and so misses
// the browser's own online and offline events.
export function watchConnection(listener: (connection: Connection) => void): () => void {
  const link = (navigator as { connection?: EventTarget & { type?: string } }).connection;
  const report = () =>
    listener({ isOnline: navigator.onLine, isMetered: link?.type === 'cellular' });
  const stop = new AbortController();
  window.addEventListener('online', report, { signal: stop.signal });
  window.addEventListener('offline', report, { signal: stop.signal });
  link?.addEventListener('change', report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
