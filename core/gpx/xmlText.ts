import { shorten } from '@/core/text';

/** Drops what XML cannot hold: control characters and halves of surrogate pairs. */
export function xmlSafe(text: string): string {
  return text.replace(/[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, '');
}

/** One line within the limit, or null where nothing is left. */
export function nameFrom(text: string, maxChars: number): string | null {
  return shorten(xmlSafe(text).replace(/\s+/g, ' ').trim(), maxChars) || null;
}
