import type { Page } from '@playwright/test';
import type { Fix } from '@/types/geo';

/** Chromium's own geolocation, which Playwright's wrapper gives no height. */
export async function receiver(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  const session = await page.context().newCDPSession(page);
  return ({ lat, lon, ele, acc }: Omit<Fix, 't'>) =>
    session.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      accuracy: acc,
      altitude: ele,
    });
}
