import { hasMapnik } from '@/server/outdoor/mapnik';
import { tryIt } from './rig/firstTry';
import { expect, test } from './rig/webRig';

test.use({ serverEnv: { DEMO: '1', REGION: 'island' } });
test.skip(!hasMapnik(), 'Mapnik has no build for this machine');

test('a newcomer plans, upgrades, downloads, follows and records as the README says', async ({
  app,
  tiles,
}) => {
  await tryIt(app);
  expect(tiles.requests.map(({ layerId }) => layerId)).toEqual([]);
});
