import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { draftOf, sampleMarker, sampleRoute, sampleTrack } from '@/e2e/support/sampleRecords';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { openSyncDevice } from '@/e2e/support/syncDevice';
import { ENGINES } from '@/e2e/support/testDatabase';

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

describe.each(ENGINES)('under load on %s', (engine) => {
  let server: StandIn;
  beforeAll(async () => void (server = await startStandIn({}, engine)));
  afterAll(() => server.stop());

  test('200 devices edit at once, five to an account, and all agree', async () => {
    const households = await Promise.all(
      times(40, async () => {
        const account = await server.createAccount();
        const devices = times(5, () => openSyncDevice(server));
        const sessions = await Promise.all(devices.map((device) => device.run(account)));
        return { devices, sessions, contested: sampleMarker() };
      }),
    );
    await Promise.all(
      households.flatMap(({ devices, sessions, contested }) =>
        devices.map(async ({ store }, index) => {
          for (const fields of [
            { name: `Own ${index}` },
            { ...contested, name: `Won by ${index}` },
          ]) {
            await store.save([draftOf('marker', sampleMarker(fields))]);
            sessions[index].noteEdit();
          }
        }),
      ),
    );

    for (const { devices, sessions } of households) {
      await vi.waitFor(
        async () => {
          const names = await Promise.all(devices.map((device) => device.names()));
          expect(devices.map(({ progress }) => progress.waitingCount)).toEqual(times(5, () => 0));
          expect(names[0]).toEqual([...times(5, (n) => `Own ${n}`), expect.stringMatching(/^Won/)]);
          expect(names).toEqual(times(5, () => names[0]));
        },
        { timeout: 90_000 },
      );
      for (const session of sessions) session.close();
    }
  });

  test('2,000 routes, 5,000 markers and a 100,000-point track reach a second device', async () => {
    const account = await server.createAccount();
    const [phone, desk] = times(2, () => openSyncDevice(server));
    const track = sampleTrack({}, 100_000);
    await phone.store.save([
      ...times(2000, (index) => draftOf('route', sampleRoute({ name: `Route ${index}` }))),
      ...times(5000, (index) => draftOf('marker', sampleMarker({ name: `Marker ${index}` }))),
      draftOf('track', track),
    ]);
    for (const device of [phone, desk]) await (await device.signIn(account)).sync();

    for (const [kind, count] of Object.entries({ route: 2000, marker: 5000, track: 1 }) as any) {
      const summaries = await desk.store.listSummaries(kind);
      expect(summaries).toHaveLength(count);
      expect(summaries).toEqual(await phone.store.listSummaries(kind));
    }
    expect((await desk.store.load('track', track.id)).samples).toEqual(track.samples);
  });
});
