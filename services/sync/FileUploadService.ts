import { FILE_NAME_MAX_CHARS } from '@/config/sync';
import { storableText } from '@/core/sync/recordRules';
import { shorten } from '@/core/text';
import { newId } from '@/platform/ids';
import { recordStore } from '@/services/library/LibraryService';
import { announceEdited } from '@/stores/libraryStore';

/** Keeps a GPX file until it has been uploaded to the account. */
export async function queueGpxUpload(name: string, content: Uint8Array | string): Promise<void> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  await recordStore.addFile(newId(), shorten(storableText(name), FILE_NAME_MAX_CHARS), bytes);
  announceEdited([]);
}
