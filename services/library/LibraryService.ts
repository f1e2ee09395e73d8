import { keyValue } from '@/platform/keyValue';
import { database } from '@/services/database/database';
import { uploadQueueKey } from '@/services/sync/UploadQueue';
import { announceChanged, announceEdited } from '@/stores/libraryStore';
import type { Bounds } from '@/types/geo';
import type { Draft, KindAndDraft, Outline, SummaryOf } from '@/types/library';
import type { RecordKind, RecordOf } from '@/types/records';
import type { Sql } from '@/types/sql';
import { RECORD_KINDS } from '@/types/sync';
import { RecordStore } from './RecordStore';

const OUTLINES_IN_VIEW = 200;

export const recordStore = new RecordStore(database, () => Date.now());

/** Saves all the records or none. Distances and climbs are measured from the points. */
export async function saveRecords(
  drafts: readonly KindAndDraft[],
  alsoInTransaction?: (sql: Sql) => Promise<void>,
): Promise<void> {
  await recordStore.save(drafts, alsoInTransaction);
  announceEdited(drafts.map(({ kind }) => kind));
}

export function saveRecord<K extends RecordKind>(kind: K, draft: Draft<K>): Promise<void> {
  return saveRecords([{ kind, record: draft } as KindAndDraft]);
}

/** Null for a record that is deleted, or belongs to another account. */
export function loadRecord<K extends RecordKind>(kind: K, id: string): Promise<RecordOf<K> | null> {
  return recordStore.load(kind, id);
}

/** Loads one record again and again, reading its points only when it has changed. */
export function recordLoader<K extends RecordKind>(kind: K, id: string) {
  let last: { mark: string | null; record: RecordOf<K> | null } | undefined;
  return async (): Promise<RecordOf<K> | null> => {
    const mark = await recordStore.changeMark(kind, id);
    if (last?.mark !== mark) last = { mark, record: await recordStore.load(kind, id) };
    return last.record;
  };
}

export function listSummaries<K extends RecordKind>(kind: K): Promise<SummaryOf<K>[]> {
  return recordStore.listSummaries(kind);
}

export function listOutlines(view: Bounds, limit = OUTLINES_IN_VIEW): Promise<Outline[]> {
  return recordStore.listOutlines(view, limit);
}

export async function renameRecord(kind: RecordKind, id: string, name: string): Promise<void> {
  await recordStore.amend(kind, id, { name, isDeleted: false });
  announceEdited([kind]);
}

export async function deleteRecord(kind: RecordKind, id: string): Promise<void> {
  await recordStore.amend(kind, id, { isDeleted: true });
  announceEdited([kind]);
}

export async function restoreRecord(kind: RecordKind, id: string): Promise<void> {
  await recordStore.amend(kind, id, { isDeleted: false });
  announceEdited([kind]);
}

export async function openLibraryFor(userId: string | null): Promise<void> {
  await recordStore.openFor(userId).finally(() => announceChanged(RECORD_KINDS));
}

/** Removes a deleted account's records from this device. */
export async function eraseLibraryOf(userId: string): Promise<void> {
  await recordStore.erase(userId);
  await keyValue.removeItem(uploadQueueKey(userId));
  announceChanged(RECORD_KINDS);
}
