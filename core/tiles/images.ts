export type ImageType = 'image/png' | 'image/jpeg' | 'image/webp';

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

function isWholePng(bytes: Uint8Array, view: DataView): boolean {
  let hasPixels = false;
  for (let chunk = 8; chunk + 12 <= bytes.length; chunk += 12 + view.getUint32(chunk)) {
    if (hasText(bytes, chunk + 4, 'IEND')) return hasPixels;
    hasPixels ||= hasText(bytes, chunk + 4, 'IDAT');
  }
  return false;
}

function isWholeJpeg(bytes: Uint8Array, view: DataView): boolean {
  // The end marker is looked for after the scan starts, since an embedded thumbnail has one too.
  let segment = 2;
  while (segment + 4 <= bytes.length && bytes[segment] === 0xff && bytes[segment + 1] !== 0xda) {
    segment += bytes[segment + 1] === 0xff ? 1 : 2 + view.getUint16(segment + 2);
  }
  if (!hasText(bytes, segment, '\xff\xda')) return false;
  for (let end = bytes.length - 2; end > segment; end--) {
    if (bytes[end] === 0xff && bytes[end + 1] === 0xd9) return true;
  }
  return false;
}

/** Null for anything else, or for an image cut short: Android's map crashes on such a file. */
export function wholeImageType(bytes: Uint8Array): ImageType | null {
  if (bytes.length < 20) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (hasText(bytes, 0, '\x89PNG\r\n\x1a\n')) return isWholePng(bytes, view) ? 'image/png' : null;
  if (hasText(bytes, 0, '\xff\xd8')) return isWholeJpeg(bytes, view) ? 'image/jpeg' : null;
  const isWebp = hasText(bytes, 0, 'RIFF') && hasText(bytes, 8, 'WEBPVP8');
  return isWebp && view.getUint32(4, true) + 8 <= bytes.length ? 'image/webp' : null;
}
