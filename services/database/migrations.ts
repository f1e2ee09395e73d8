import { FOLLOWING_TABLES } from './schema/following';
import { LIBRARY_TABLES } from './schema/library';
import { PLANNING_TABLES } from './schema/planning';
import { RECORDING_TABLES } from './schema/recording';
import { TILE_TABLES } from './schema/tiles';

/** Entry n takes a database from `user_version` n to n + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  [LIBRARY_TABLES, RECORDING_TABLES, FOLLOWING_TABLES, TILE_TABLES, PLANNING_TABLES].join(';'),
];
