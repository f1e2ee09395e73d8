/** Why this tab does not run the app: it gave it up, or the tab that has it kept it or hangs. */
export type TabBlock = 'handedOver' | 'busy' | 'silent';

/** A phone runs one copy of the app, so there is nothing to claim. */
export async function claimTab(): Promise<void> {}

export function whenTabBlocked(): Promise<TabBlock> {
  return new Promise(() => undefined);
}

export function claimTabAgain(): void {}

/** Runs before another browser tab takes the app over; answering false keeps it here. */
export function beforeTabHandover(_prepare: () => Promise<boolean>): () => void {
  return () => undefined;
}
