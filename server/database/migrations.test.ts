import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { Client } from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '@/e2e/support/standIn';
import { createTestDatabase, ENGINES } from '@/e2e/support/testDatabase';
import { migrate } from './migrations';

const dump = readFileSync(path.join(__dirname, 'fixtures/release-1.0.sql'), 'utf8');

/** Each resolves to the settings of a server that uses the restored database. */
const RESTORE = {
  async pglite() {
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'release-'));
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    const pglite = await PGlite.create(path.join(DATA_DIR, 'database'));
    await pglite.exec(dump);
    await pglite.close();
    return { DATA_DIR, DATABASE_URL: '' };
  },
  async postgres() {
    const { url, drop } = await createTestDatabase('postgres');
    onTestFinished(drop);
    const client = new Client(url);
    await client.connect();
    await client.query(dump).finally(() => client.end());
    return { DATABASE_URL: url };
  },
};

describe.each(ENGINES)('on %s', (engine) => {
  test('a database from release 1.0 opens with all it held, and one from the future is refused', async () => {
    const server = await startStandIn(await RESTORE[engine]());
    onTestFinished(server.stop);
    const body = { email: 'ada@example.com', password: 'granite ridge 2942' };
    const { token, user } = (await server.call('POST', '/auth/signin', { body })).body;
    const get = async (route: string) => (await server.call('GET', route, { token })).body;

    expect(user).toMatchObject({
      plan: 'duo',
      duoPartner: { email: 'ben@example.com', hasJoined: true },
    });
    expect((await get('/changes')).changes).toMatchObject([
      { kind: 'marker', record: { name: 'Spring', lat: 45.8, lon: 6.8 } },
      { kind: 'route', record: { name: 'Ridge', ascentM: 200 } },
    ]);
    const [file] = (await get('/files')).files;
    expect(await get(`/files/${file.id}`)).toBe('<gpx/>');

    const { db } = server.context;
    await sql`insert into kysely_migration values ('999-later', '2999-01-01')`.execute(db);
    await expect(migrate(db)).rejects.toThrow('999-later');
  });
});
