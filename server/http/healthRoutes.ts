import { sql } from 'kysely';
import type { Api, ServerContext } from '@/server/context';
import { HttpError } from '@/server/errors';
import { healthSchema } from '@/types/api';

export async function healthRoutes(app: Api, { db, settings }: ServerContext): Promise<void> {
  app.get(
    '/health',
    { schema: { summary: 'Whether the server is ready', response: { 200: healthSchema } } },
    async (request) => {
      await sql`select 1`.execute(db).catch((error) => {
        request.log.warn({ err: error }, 'The database does not answer');
        throw new HttpError(503, 'not_ready', 'The server cannot reach its database.');
      });
      return { localBilling: settings.localBilling, demo: settings.demo };
    },
  );
}
