export async function startSync(): Promise<void> {}
