import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OUTDOOR_COLORS, SYMBOL_SIZE, SYMBOL_STYLES } from '@/config/outdoorStyle';

/** Divides a tile's side, so that the pattern runs on from block to block. */
const STIPPLE_SIZE = 32;
const STIPPLE_DOTS = [
  [3, 4],
  [12, 2],
  [21, 6],
  [29, 3],
  [7, 12],
  [16, 11],
  [26, 14],
  [2, 20],
  [11, 21],
  [20, 19],
  [29, 24],
  [6, 28],
  [15, 29],
  [23, 27],
];

export const symbolFile = (folder: string, name: string) => join(folder, `${name}.svg`);

/** Mapnik takes its symbols from files only. */
export function writeSymbolFiles(folder: string) {
  const write = (name: string, size: number, parts: string[]) =>
    writeFileSync(
      symbolFile(folder, name),
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">
        <rect width="${size}" height="${size}" fill="none"/>${parts.join('')}</svg>`,
    );
  for (const [kind, { shapes }] of Object.entries(SYMBOL_STYLES)) {
    write(kind, SYMBOL_SIZE, [
      `<path d="${shapes[0]!.d}" fill="none" stroke="${OUTDOOR_COLORS.halo}" stroke-width="2" stroke-linejoin="round"/>`,
      ...shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`),
    ]);
  }
  write(
    'stipple',
    STIPPLE_SIZE,
    STIPPLE_DOTS.map(
      ([x, y], index) =>
        `<circle cx="${x}" cy="${y}" r="${index % 3 ? 0.55 : 0.8}" fill="${OUTDOOR_COLORS.stipple}"/>`,
    ),
  );
}
