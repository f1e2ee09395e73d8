import { currentProcess, deviceState, nativeCall } from '../rig/device';

export const keychain = deviceState('keychain', () => ({
  items: new Map<string, string>(),
  /** As on an iPhone that has not been unlocked since it started: every call is refused. */
  isLocked: false,
}));

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const appProcess = currentProcess();

const access = <T>(key: string, work: () => T) =>
  nativeCall(appProcess, () => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    if (keychain.isLocked) throw new Error('User interaction is not allowed.');
    return work();
  });

export const getItemAsync = (key: string) => access(key, () => keychain.items.get(key) ?? null);
export const setItemAsync = (key: string, value: string) =>
  access(key, () => void keychain.items.set(key, value));
export const deleteItemAsync = (key: string) => access(key, () => void keychain.items.delete(key));
