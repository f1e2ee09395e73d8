import { LINE_NAME_MAX_CHARS } from '@/config/limits';
import type { GpxLine } from './content';
import { nameFrom } from './xmlText';

/** Most file systems allow 255 bytes, and a character takes at most three. */
const STEM_MAX_CHARS = 80;

/** A line that its file does not name is called after the file. */
export function importedName(line: GpxLine, fileName: string): string {
  const stem = fileName.replace(/(\.(gpx|xml|txt))+$/i, '');
  return line.name ?? nameFrom(stem, LINE_NAME_MAX_CHARS) ?? 'Imported route';
}

/** A name that every system accepts, and that reads the same as a path or inside a URL. */
export function gpxFileName(name: string): string {
  const stem = name.replace(/[<>:"/\\|?*%#[\]{}^`\x7f]/g, ' ').replace(/^[\s.]+|[\s.]+$/g, '');
  return `${nameFrom(stem, STEM_MAX_CHARS) ?? 'Track'}.gpx`;
}
