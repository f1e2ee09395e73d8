/** Browsers offer service workers only on HTTPS and on loopback. */
export async function keepAppForOffline(): Promise<void> {
  if (!__DEV__ && navigator.onLine) await navigator.serviceWorker?.register('/sw.js');
}
