import type { Steps } from '@/core/steps';

const PART_LENGTH = 500_000;

/** Chromium copies any other body in one go on the main thread, which freezes the page for a long track. */
export function* requestBody(content: string | Uint8Array): Steps<BodyInit> {
  const parts: Blob[] = [];
  for (let start = 0, end; start < content.length; start = end) {
    end = start + PART_LENGTH;
    // Half an emoji would be sent as a replacement character.
    if (typeof content === 'string' && content.codePointAt(end - 1)! > 0xffff) end++;
    parts.push(new Blob([content.slice(start, end) as BlobPart]));
    yield start / content.length;
  }
  return new Blob(parts);
}
