import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** For settings and ids. Android caps it at 6 MB, so geometry belongs in the database. */
export const keyValue: KeyValueStorage = AsyncStorage;
