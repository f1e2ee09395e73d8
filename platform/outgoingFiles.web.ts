import type { OutgoingFile } from '@/types/files';

const DOWNLOAD_START_MS = 60_000;

const browserFile = ({ name, mimeType, bytes }: OutgoingFile) =>
  new File([bytes], name, { type: mimeType });

export async function saveFile(file: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(browserFile(file));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** Downloads the file where the browser has no share sheet, or will not put this type on it. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  const files = [browserFile(file)];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  try {
    await navigator.share({ files });
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!wasCancelled) await saveFile(file);
  }
}
