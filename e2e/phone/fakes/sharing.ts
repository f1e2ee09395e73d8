// expo-sharing, which takes local files only and resolves when the sheet closes.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { currentProcess, deviceState, nativeCall } from '../rig/device';

const process = currentProcess();

export const fileSheet = deviceState('fileSheet', () => ({
  files: [] as { name: string; mimeType?: string; bytes: Buffer }[],
}));

export const shareAsync = (url: string, { mimeType }: { mimeType?: string } = {}) =>
  nativeCall(process, () => {
    if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');
    const path = fileURLToPath(url);
    fileSheet.files.push({ name: basename(path), mimeType, bytes: readFileSync(path) });
  });
