import { expect } from '@playwright/test';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { newEmail } from '@/e2e/support/accountSteps';
import type { WebApp } from './driveWeb';

const { spring, hut } = SAMPLE_ISLAND.spots;

/** The README's "Try it", from a first visit to a saved recording. */
export async function tryIt(app: WebApp) {
  await app.open('/');
  await app.see(/^This island is made up/);
  await app.screenshot('try-start');
  await app.tap(/^Add/);
  await app.tap(/^Route/);
  await app.see(/the map to start$/);
  for (const spot of [spring, hut]) await app.map.press(spot);
  await app.see(/^Ascent: \d{3} m/);
  await app.screenshot('try-planned');
  await app.tap('Save route');
  await app.tap('Save');

  await app.tap('Download map along this route');
  await app.tap('Upgrade');
  await app.tap('Continue');
  await app.tap('New account');
  await app.type('Email', newEmail());
  await app.type('Password', 'first hike');
  await app.tap('Create account');
  await app.tap('Confirm purchase');
  await app.see('Download along the route');
  await app.screenshot('try-download');
  await app.tap('Download');
  await app.see('Ready offline');
  await app.screenshot('try-downloaded');

  await app.tap('Back');
  await app.tap('Follow');
  await app.see('The map along this line is downloaded.');
  await app.tap('Start and record');
  await app.screenshot('try-access');
  await app.tap('Simulate a walk');
  const remainingKm = async () => parseFloat((await app.labelOf(/^Remaining: \d/)).split(' ')[1]);
  const startKm = await remainingKm();
  await expect
    .poll(remainingKm, { timeout: 60_000, intervals: [250] })
    .toBeLessThan(startKm - 0.05);
  await app.screenshot('try-following');

  await app.tap('Stop recording');
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  await app.screenshot('try-saved');
}
