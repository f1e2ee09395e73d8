import { notify, notifyFailure } from '@/stores/feedbackStore';
import type { RecordKind } from '@/types/records';
import { messageOf } from '@/utils/errors';
import { deleteRecord, restoreRecord } from './LibraryService';

/** Deletes at once and offers Undo. Resolves to false, having said why, where it failed. */
export async function deleteWithUndo(
  kind: RecordKind,
  { id, name }: { id: string; name: string },
): Promise<boolean> {
  try {
    await deleteRecord(kind, id);
  } catch (error) {
    notifyFailure(`Could not delete “${name}”.`, error);
    return false;
  }
  const undo = (): Promise<void> =>
    restoreRecord(kind, id).catch((error) => {
      notify(`Could not restore “${name}”. ${messageOf(error)}`, {
        label: 'Try again',
        onPress: undo,
      });
    });
  notify(`Deleted “${name}”.`, { label: 'Undo', onPress: undo });
  return true;
}
