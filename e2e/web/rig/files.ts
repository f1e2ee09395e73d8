import type { WebApp } from './driveWeb';

/** Picks files with the library's "Import GPX" button. */
export async function importGpx(app: WebApp, files: Record<string, string | Buffer>) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Import GPX');
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
