import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  OUTDOOR_COLORS,
  PATTERN_SIZE,
  PATTERNS,
  SYMBOL_SIZE,
  SYMBOL_STYLES,
} from '@/config/outdoorStyle';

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
  for (const [name, { d, color, width }] of Object.entries(PATTERNS)) {
    write(name, PATTERN_SIZE, [
      `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`,
    ]);
  }
}
