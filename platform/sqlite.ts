import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/types/sql';

export async function openSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync('outdoor-gps.db');
  return {
    exec: (source) => connection.execAsync(source),
    run: (source, params = []) => connection.runAsync(source, params),
    all: (source, params = []) => connection.getAllAsync(source, params),
  };
}
