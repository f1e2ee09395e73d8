/** A phone app is installed, so there is nothing to keep. */
export async function keepAppForOffline(): Promise<void> {}
