import { readdirSync, readFileSync } from 'node:fs';
import { endianness } from 'node:os';
import { basename, join } from 'node:path';
import { unzipSync } from 'fflate';

export const VOID = -32768;
/** Samples a side, at 3 and at 1 arc-second. */
const SIZES = [1201, 3601];
const FILE_NAME = /^([NS])(\d\d)([EW])(\d{3})(\..+)?\.hgt(\.zip)?$/i;

/** One degree square of terrain, named for its south-west corner. */
export interface CellFile {
  path: string;
  south: number;
  west: number;
}

export interface Cell extends CellFile {
  size: number;
  /** Metres, north row first. The outer rows and columns lie on the cell's edges. */
  heights: Int16Array;
}

function cellFileAt(path: string): CellFile | null {
  const parts = FILE_NAME.exec(basename(path).toUpperCase());
  if (!parts) return null;
  const south = Number(parts[2]) * (parts[1] === 'S' ? -1 : 1);
  return { path, south, west: Number(parts[4]) * (parts[3] === 'W' ? -1 : 1) };
}

export function cellName({ south, west }: Pick<CellFile, 'south' | 'west'>): string {
  const digits = (degrees: number, count: number) => String(Math.abs(degrees)).padStart(count, '0');
  return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}.hgt`;
}

/** The `.hgt` and `.hgt.zip` files in a folder and beneath it. */
export function listCells(folder: string): CellFile[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .sort()
    .flatMap((name) => cellFileAt(join(folder, name)) ?? []);
}

const bytesFor = (size: number) => size * size * 2;

export function cellSize(path: string, byteCount: number): number {
  const size = SIZES.find((candidate) => bytesFor(candidate) === byteCount);
  if (!size) throw new Error(`${basename(path)} is not a 1 or 3 arc-second terrain file.`);
  return size;
}

/** Turns the file's big-endian order into the machine's, or back, in place. */
export function swapByteOrder(bytes: Buffer): Buffer {
  return endianness() === 'LE' ? bytes.swap16() : bytes;
}

function unzipCell(path: string): Uint8Array {
  try {
    const entries = unzipSync(readFileSync(path), {
      filter: ({ name, originalSize }) =>
        /\.hgt$/i.test(name) && SIZES.map(bytesFor).includes(originalSize),
    });
    return Object.values(entries)[0] ?? new Uint8Array();
  } catch (cause) {
    throw new Error(`${basename(path)} cannot be unzipped.`, { cause });
  }
}

export function readCell(file: CellFile): Cell {
  const bytes = /\.zip$/i.test(file.path) ? unzipCell(file.path) : readFileSync(file.path);
  const size = cellSize(file.path, bytes.length);
  swapByteOrder(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  return { ...file, size, heights: new Int16Array(bytes.buffer, bytes.byteOffset, size * size) };
}
