// expo-document-picker, which copies what was picked into the cache under a name of its own.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { currentProcess, deviceState, nativeCall } from '../rig/device';
import { Paths } from './fileSystem';

const process = currentProcess();

export const picker = deviceState('picker', () => ({
  chosen: [] as { name: string; content: string | Uint8Array }[],
  copies: [] as string[],
}));

/** The user will choose this file when the picker next opens. With none, they cancel. */
export function willPick(name: string, content: string | Uint8Array) {
  picker.chosen.push({ name, content });
}

export const getDocumentAsync = ({ multiple = false } = {}) =>
  nativeCall(process, () => {
    const chosen = picker.chosen.splice(0).slice(0, multiple ? undefined : 1);
    if (chosen.length === 0) return { canceled: true, assets: null };
    const folder = join(fileURLToPath(Paths.cache.uri), 'DocumentPicker');
    mkdirSync(folder, { recursive: true });
    const assets = chosen.map(({ name, content }) => {
      const path = join(folder, randomUUID() + extname(name));
      writeFileSync(path, content);
      picker.copies.push(path);
      const size = Buffer.byteLength(content);
      return { name, size, uri: pathToFileURL(path).href, mimeType: 'application/octet-stream' };
    });
    return { canceled: false, assets };
  });
