import { expect, test } from 'vitest';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import { MIGRATIONS } from './migrations';

test('a failed transaction takes nothing else with it', async () => {
  const { database } = openTestDatabase();
  await database.exec('CREATE TABLE notes (text TEXT)');
  const insert = 'INSERT INTO notes VALUES (?)';
  const results = await Promise.allSettled([
    database.transaction(async (sql) => {
      await sql.run(insert, ['undone']);
      throw new Error('Refused');
    }),
    database.run(insert, ['beside it']),
    database.transaction((sql) => sql.run(insert, ['after it'])),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(await database.all('SELECT text FROM notes')).toEqual([
    { text: 'beside it' },
    { text: 'after it' },
  ]);
});

test('a new database gets every migration', async () => {
  const { database } = openTestDatabase();
  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a database from a newer version is refused and left alone', async () => {
  const { database, connection } = openTestDatabase();
  connection.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  await expect(database.all('SELECT 1')).rejects.toThrow('newer version');
  expect(connection.prepare('SELECT * FROM sqlite_master').all()).toEqual([]);
});
