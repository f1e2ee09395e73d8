import { test as base, expect } from '@playwright/test';
import { spawnStandIn, type StandInProcess } from '@/e2e/support/standInProcess';
import { startTileServer, type TileServer } from '@/e2e/support/tileServer';
import { driveWeb, type WebApp } from './driveWeb';

interface WorkerFixtures {
  /** Settings of the server, and LAYERS_FILE fields by layer id. Set them with `test.use`. */
  serverEnv: Record<string, string>;
  layerOverrides: Record<string, object>;
  tiles: TileServer;
  server: StandInProcess;
}

/** The built app on the real server, in Chromium. An uncaught error in the page fails the test. */
export const test = base.extend<{ app: WebApp }, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  layerOverrides: [{}, { scope: 'worker', option: true }],
  tiles: [
    async ({ layerOverrides }, provide) => {
      const tiles = await startTileServer(layerOverrides);
      await provide(tiles);
      await tiles.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ tiles, serverEnv }, provide) => {
      const server = await spawnStandIn({ ...tiles.env, ...serverEnv });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  async app({ page, server, tiles }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(driveWeb(page, server.url));
    tiles.intercept(null);
    await server.setFault(null);
    expect(errors).toEqual([]);
  },
});

export { expect };
