import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Sql } from '@/types/sql';

export async function openSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync('outdoor-gps.db');
  // A private window pays a round trip for each page, which made a large import ten times slower.
  if (Platform.OS === 'web') await connection.execAsync('PRAGMA page_size = 65536');
  return {
    exec: (source) => connection.execAsync(source),
    run: (source, params = []) => connection.runAsync(source, params),
    all: (source, params = []) => connection.getAllAsync(source, params),
  };
}
