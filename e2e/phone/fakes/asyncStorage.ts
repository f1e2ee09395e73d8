import { currentProcess, dataProtection, deviceState, nativeCall } from '../rig/device';

const ANDROID_CAP_CHARS = 6 * 1024 * 1024;
const process = currentProcess();

export const storage = deviceState('asyncStorage', () => ({ items: new Map<string, string>() }));

export default {
  getItem: (key: string) =>
    nativeCall(process, () => {
      if (dataProtection.isLocked) throw new Error('Failed to read storage file.');
      return storage.items.get(key) ?? null;
    }),
  removeItem: (key: string) => nativeCall(process, () => void storage.items.delete(key)),
  setItem: (key: string, value: string) =>
    nativeCall(process, () => {
      const next = new Map(storage.items).set(key, value);
      if ([...next.values()].join('').length > ANDROID_CAP_CHARS)
        throw new Error('database or disk is full');
      storage.items = next;
    }),
};
