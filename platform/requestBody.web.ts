/** Chromium copies any other body on the main thread, which freezes the page for a long track. */
export function requestBody(content: string | Uint8Array): BodyInit {
  return new Blob([content as BlobPart]);
}
