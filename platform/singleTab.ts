/** A phone runs one copy of the app, so there is nothing to claim. */
export async function claimTab(): Promise<void> {}

/** Runs before another browser tab takes the app over; answering false keeps it here. */
export function beforeTabHandover(_prepare: () => Promise<boolean>): () => void {
  return () => undefined;
}
