import type { Steps } from '@/core/steps';

const PART_BYTES = 500_000;

/** Chromium copies any other body in one go on the main thread, which freezes the page for a long track. */
export function* requestBody(content: string | Uint8Array): Steps<BodyInit> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const parts: Blob[] = [];
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    yield start / bytes.length;
    parts.push(new Blob([bytes.subarray(start, start + PART_BYTES) as BlobPart]));
  }
  return new Blob(parts);
}
