import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import type { LatLon } from '@/types/geo';
import type { WebApp } from './driveWeb';

/** The commonest colour in a small square of the screen. */
export async function colorAt(app: WebApp, position: LatLon, sidePx = 16) {
  const { x, y } = await app.map.pixelOf(position);
  const clip = { x: x - sidePx / 2, y: y - sidePx / 2, width: sidePx, height: sidePx };
  const { data } = PNG.sync.read(await app.page.screenshot({ clip }));
  const colors = Array.from({ length: data.length / 4 }, (_, at) =>
    data.subarray(at * 4, at * 4 + 3).join(),
  );
  const count = (color: string) => colors.filter((other) => other === color).length;
  return [...new Set(colors)]
    .sort((a, b) => count(b) - count(a))[0]
    .split(',')
    .map(Number);
}

export const expectColor = (app: WebApp, position: LatLon, rgb: number[], sidePx?: number) =>
  expect
    .poll(() => colorAt(app, position, sidePx))
    .toEqual(rgb.map((value) => expect.closeTo(value, -0.7)));
