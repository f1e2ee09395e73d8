import { getDocumentAsync } from 'expo-document-picker';
import type { IncomingFile, IncomingFileListener } from '@/types/files';

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  sizeBytes: () => file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

export async function pickFiles(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return (assets ?? []).map(({ file }) => incoming(file!));
}

/** Reports files dropped anywhere on the window. */
export async function watchIncomingFiles({
  onFiles,
  onHover,
}: IncomingFileListener): Promise<void> {
  // The browser sends an enter and a leave for every element that the pointer crosses.
  let depth = 0;
  const on = (
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    handle: (files: FileList) => void,
  ) =>
    window.addEventListener(type, (event) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      handle(event.dataTransfer.files);
      onHover(depth > 0);
    });
  on('dragenter', () => depth++);
  on('dragover', () => (depth = Math.max(1, depth)));
  on('dragleave', () => depth--);
  on('drop', (files) => {
    depth = 0;
    onFiles(Array.from(files, incoming));
  });
}
