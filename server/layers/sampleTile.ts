import { PNG } from 'pngjs';
import { TILE_SIZE_PX } from '@/core/geo/mercator';

const WORD = [
  '.###  .##.  #...#  ###.  #...  ####',
  '#...  #..#  ##.##  #..#  #...  #...',
  '.##.  ####  #.#.#  ###.  #...  ###.',
  '...#  #..#  #...#  #...  #...  #...',
  '###.  #..#  #...#  #...  ####  ####',
];
const DOT_PX = 4;
const INK = [138, 75, 0];
const PAPER = [255, 244, 229];
const HATCHING = [250, 228, 198];

/** Hatching with the word SAMPLE, which nobody can take for a map. */
export function drawSampleTile(): Buffer {
  const png = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  const left = (TILE_SIZE_PX - WORD[0]!.length * DOT_PX) / 2;
  const top = (TILE_SIZE_PX - WORD.length * DOT_PX) / 2;
  for (let y = 0; y < TILE_SIZE_PX; y++) {
    for (let x = 0; x < TILE_SIZE_PX; x++) {
      const dot = WORD[Math.floor((y - top) / DOT_PX)]?.[Math.floor((x - left) / DOT_PX)];
      const color = dot === '#' ? INK : (x + y) % 32 < 4 ? HATCHING : PAPER;
      png.data.set([...color, 255], (y * TILE_SIZE_PX + x) * 4);
    }
  }
  return PNG.sync.write(png);
}
