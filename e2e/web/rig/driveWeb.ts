import AxeBuilder from '@axe-core/playwright';
import { expect as plainExpect, type Locator, type Page } from '@playwright/test';
import { mercatorX, mercatorY, TILE_SIZE_PX } from '@/core/geo/mercator';
import { savedSession } from '@/e2e/support/savedSession';
import type { TestAccount } from '@/e2e/support/standInTypes';
import type { LatLon } from '@/types/geo';

type Match = string | RegExp;

// Benchmarks drive the app outside the test runner, whose settings then do not apply.
const expect = plainExpect.configure({ timeout: 30_000 });

/** What a user can do and see; the same words as the phone rig's. The topmost match is taken. */
export function driveWeb(page: Page, serverUrl: string) {
  // Tabs that are not in front stay laid out, but are hidden from assistive technology.
  const inFront = page.locator(':not([aria-hidden="true"] *)');
  const shown = (locator: Locator) => locator.filter({ visible: true }).and(inFront);
  const byLabel = (label: Match) => shown(page.getByLabel(label, { exact: true })).last();
  const byLabelOrText = (match: Match) =>
    shown(page.getByLabel(match, { exact: true }).or(page.getByText(match, { exact: true })));
  const mapElement = () => shown(page.locator('[data-camera]')).last();

  async function camera() {
    const [lat, lon, zoom, headingDeg] = (await mapElement().getAttribute('data-camera'))
      .split(',')
      .map(Number);
    return { center: { lat, lon }, zoom, headingDeg };
  }

  /** Where a position is on the page, once the north-up map has come to rest. */
  async function pixelOf({ lat, lon }: LatLon) {
    let view = await camera();
    for (let before; JSON.stringify(before) !== JSON.stringify(view); view = await camera()) {
      before = view;
      await page.waitForTimeout(250);
    }
    const box = await mapElement().boundingBox();
    const worldPx = TILE_SIZE_PX * 2 ** view.zoom;
    return {
      x: box.x + box.width / 2 + (mercatorX(lon) - mercatorX(view.center.lon)) * worldPx,
      y: box.y + box.height / 2 + (mercatorY(lat) - mercatorY(view.center.lat)) * worldPx,
    };
  }

  /** Puts a value in the browser's storage before the app first starts. */
  const seed = (key: string, value: string) =>
    page.context().addInitScript(
      ([name, text]) => {
        if (!location.protocol.startsWith('http') || localStorage.getItem(`seeded ${name}`)) return;
        localStorage.setItem(`seeded ${name}`, 'yes');
        localStorage.setItem(name, text);
      },
      [key, value],
    );

  return {
    page,
    byLabel,
    waitFor: (check: () => unknown) => expect(check).toPass({ timeout: 30_000 }),
    labelOf: (match: Match) => byLabel(match).getAttribute('aria-label'),
    seed,
    /** `at` is where the home map was last left. */
    async open(
      path = '/',
      options: { account?: TestAccount; at?: LatLon & { zoom: number } } = {},
    ) {
      if (options.account) {
        for (const [key, value] of Object.entries(savedSession(options.account)))
          await seed(key, value);
      }
      if (options.at) {
        const { zoom, ...center } = options.at;
        await seed(
          'camera',
          JSON.stringify({ state: { lastCamera: { center, zoom, headingDeg: 0 } }, version: 0 }),
        );
      }
      await page.goto(serverUrl + path);
    },
    /** Resolves once the app would open again without a network. */
    keptForOffline: () => page.waitForFunction(() => navigator.serviceWorker.controller),
    /** Finds a text or an accessibility label. */
    async see(match: Match) {
      await expect(byLabelOrText(match).last()).toBeVisible();
      return byLabelOrText(match).last();
    },
    seeNo: (match: Match) => expect(byLabelOrText(match)).toHaveCount(0),
    /** Clicks the control with this accessible name. */
    tap: (name: Match) =>
      shown(
        (['button', 'radio', 'tab', 'link', 'switch', 'checkbox'] as const)
          .map((role) => page.getByRole(role, { name, exact: true }))
          .reduce((all, next) => all.or(next)),
      )
        .last()
        .click(),
    type: (label: Match, text: string) =>
      shown(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')))
        .last()
        .fill(text),
    map: {
      element: mapElement,
      camera,
      pixelOf,
      async press(position: LatLon) {
        const { x, y } = await pixelOf(position);
        await page.mouse.click(x, y);
      },
      async longPress(position: LatLon) {
        const { x, y } = await pixelOf(position);
        await page.mouse.click(x, y, { button: 'right' });
      },
      async dragPin(label: Match, to: LatLon) {
        const target = await pixelOf(to);
        await byLabel(label).hover();
        await page.mouse.down();
        await page.mouse.move(target.x, target.y, { steps: 5 });
        await page.mouse.up();
      },
    },
    /** An automated scan for WCAG 2.1 A and AA of what is on the screen. */
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      expect(
        violations.map(
          ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' ')}`,
        ),
      ).toEqual([]);
    },
    /** Saves a screenshot where SCREENSHOT_DIR names a folder, and otherwise does nothing. */
    async screenshot(name: string) {
      if (!process.env.SCREENSHOT_DIR) return;
      await page.waitForTimeout(1200);
      await page.screenshot({
        path: `${process.env.SCREENSHOT_DIR}/${name}-${page.viewportSize().width}.png`,
      });
    },
  };
}

export type WebApp = ReturnType<typeof driveWeb>;
