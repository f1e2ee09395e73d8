import { TRAILHEAD } from '@/e2e/support/walks';
import { expect, test } from './rig/webRig';

test('a dialog holds the keyboard, and hands it back', async ({ app, page }) => {
  await app.open('/', { at: { ...TRAILHEAD, zoom: 14 } });
  await app.tap('Add');
  await expect(page.getByRole('dialog')).toBeFocused();
  for (const label of ['Close', 'Route', 'Marker', 'Polygon', 'Close']) {
    await page.keyboard.press('Tab');
    await expect(app.byLabel(label)).toBeFocused();
  }
  await page.keyboard.press('Shift+Tab');
  await expect(app.byLabel('Polygon')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.byLabel('Add')).toBeFocused();
});

test('Space ticks a choice', async ({ app }) => {
  await app.open('/library');
  await app.byLabel('Tracks').press('Space');
  await expect(app.byLabel('Tracks')).toBeChecked();
});

test('the browser’s Back closes a dialog first, then retraces the tabs', async ({ app, page }) => {
  const browser = await page.context().newCDPSession(page);
  // Playwright's own `goBack` waits for a navigation, which here may rightly not come.
  async function goBack() {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }
  await app.open('/', { at: { ...TRAILHEAD, zoom: 14 } });
  await app.tap('Library');
  await app.tap('Record');
  await app.see('Track recording');
  await goBack();
  await app.seeNo('Track recording');
  await app.see('Record a track');
  await goBack();
  await app.see('Import GPX');

  await app.tap('Map');
  await app.tap('Add');
  await app.tap('Marker');
  await app.see('New marker');
  await goBack();
  await app.see('Search');
  await page.waitForTimeout(500);
  await expect(page).toHaveURL(/:\d+\/$/);
});
