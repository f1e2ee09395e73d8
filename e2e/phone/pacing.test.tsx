import { setAppState } from './fakes/appState';
import { pause } from './rig/device';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();

test('a long job ends when the screen is locked in the middle, though no timer fires', async () => {
  const app = await rig.launch();
  await app.see('Library');
  const { letScreenDraw } = require('@/services/pacing');
  const carriedOn = jest.fn();

  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation((() => 0) as any);
  const job = letScreenDraw().then(letScreenDraw).then(carriedOn);
  await pause(20);
  const callsWhileShown = carriedOn.mock.calls.length;
  setAppState('background');
  await Promise.race([job, pause(1000)]);
  timers.mockRestore();

  expect([callsWhileShown, carriedOn.mock.calls.length]).toEqual([0, 1]);
});
