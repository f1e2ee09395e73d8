import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './keyValue';

// The default class cannot be read while the phone is locked, which is when a recording runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A read rejects, and does not give null, until the phone has been unlocked once since it started. */
export const secrets: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
