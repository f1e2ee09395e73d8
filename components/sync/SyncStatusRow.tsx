export function SyncStatusRow() {
  return null;
}
