import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from '@/types/files';

async function openShareSheet({ name, mimeType, bytes }: OutgoingFile, dialogTitle: string) {
  // The file stays, since the receiving app may read it long after the sheet has closed.
  // The system empties the cache when it needs the room.
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle });
}

export function shareFile(file: OutgoingFile): Promise<void> {
  return openShareSheet(file, `Share ${file.name}`);
}

/** On a phone, the share sheet is also the way to Files and to cloud drives. */
export function saveFile(file: OutgoingFile): Promise<void> {
  return openShareSheet(file, `Save ${file.name}`);
}
