import { savedSession } from '@/e2e/support/savedSession';
import { spawnStandIn, type StandInProcess } from '@/e2e/support/standInProcess';
import type { TestAccount } from '@/e2e/support/standInTypes';
import { startTileServer, type TileServer } from '@/e2e/support/tileServer';
import type { ProductId } from '@/types/account';
import { storage } from '../fakes/asyncStorage';
import { gps } from '../fakes/location';
import { keychain } from '../fakes/secureStore';
import { wipeDevice } from './device';
import { killApp, launchApp, launchHeadless } from './launch';

interface RigOptions {
  /** Settings of the server. */
  env?: Record<string, string> | (() => Promise<Record<string, string>>);
  /** LAYERS_FILE fields by layer id. */
  layers?: Record<string, object>;
}

/** Gives the file a server and a tile server, and each of its tests a phone with nothing on it. */
export function setUpPhone({ env = {}, layers }: RigOptions = {}) {
  const rig = {
    server: undefined as StandInProcess,
    tiles: undefined as TileServer,
    launch: launchApp,
    launchHeadless,
    kill: killApp,

    /** The next launch is signed in to this account. */
    remember(account: TestAccount) {
      const saved = savedSession(account);
      storage.items.set('account', saved.account);
      keychain.items.set('session', saved.session);
    },
    async launchSignedIn(products: ProductId[] = ['premium']) {
      const account = await rig.server.createAccount({ products });
      rig.remember(account);
      return Object.assign(await launchApp(), { account });
    },
  };

  beforeAll(async () => {
    rig.tiles = await startTileServer(layers);
    rig.server = await spawnStandIn({
      ...rig.tiles.env,
      ...(typeof env === 'function' ? await env() : env),
    });
    process.env.EXPO_PUBLIC_API_URL = rig.server.url;
  });
  afterEach(async () => {
    await killApp();
    wipeDevice();
    gps.reset();
    rig.tiles.intercept(null);
    await rig.server.setFault(null);
  });
  afterAll(() => Promise.all([rig.server?.stop(), rig.tiles?.close()]));
  return rig;
}
