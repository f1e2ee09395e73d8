import { openSqlite } from '@/platform/sqlite';
import { QueuedDatabase } from './QueuedDatabase';

export const database = new QueuedDatabase(openSqlite);
