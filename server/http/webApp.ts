import { existsSync } from 'node:fs';
import path from 'node:path';
import serveStatic from '@fastify/static';
import type { Api, ServerContext } from '@/server/context';
import { notFound } from '@/server/errors';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built app, and its page for any address that a browser navigates to. */
export async function webApp(app: Api, { settings: { webDir } }: ServerContext): Promise<void> {
  const isBuilt = existsSync(path.join(webDir, 'index.html'));
  if (isBuilt) {
    await app.register(serveStatic, {
      root: webDir,
      cacheControl: false,
      setHeaders: (response, file) =>
        void response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  } else {
    app.log.warn(`No web app is built in ${webDir}, so only the API is served.`);
  }

  app.setNotFoundHandler(async ({ method, headers }, reply) => {
    const isPage = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (!isBuilt || !isPage) throw notFound();
    return reply.code(200).sendFile('index.html');
  });
}
