import { randomUUID } from 'node:crypto';
import contentDisposition from 'content-disposition';
import { sql } from 'kysely';
import { z } from 'zod';
import { ACCOUNT_MAX_FILE_BYTES, FILE_MAX_BYTES } from '@/config/sync';
import { storableText } from '@/core/sync/recordRules';
import { signedIn, userIdOf } from '@/server/accounts/sessions';
import type { Api, ServerContext } from '@/server/context';
import type { Db } from '@/server/database/types';
import { HttpError, notFound } from '@/server/errors';
import { fileNameSchema, storedFileSchema, type StoredFile } from '@/types/sync';
import { readUpload } from './readUpload';

const GPX_TYPE = 'application/gpx+xml';
/** Each file counts for at least this, which also bounds how many an account can list. */
const LEAST_COUNTED_BYTES = 64 * 1024;
const DESCRIBED = ['id', 'name', 'size', 'created_at'] as const;

const params = z.object({ id: z.guid() });
const uploadQuery = z.object({
  id: z.guid().optional().describe('Chosen by the caller, it makes a repeated upload harmless.'),
  name: z.string().overwrite(storableText).pipe(fileNameSchema).optional(),
});

export async function fileRoutes(app: Api, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const onRequest = signedIn(context);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/files',
    {
      onRequest,
      bodyLimit: FILE_MAX_BYTES,
      schema: {
        summary: 'Store a GPX file, sent as the body or as the file of a multipart form',
        querystring: uploadQuery,
        response: { 201: storedFileSchema },
      },
    },
    async (request, reply) => {
      const { content, name: ownName } = await readUpload(request);
      const { id = randomUUID(), name = ownName } = request.query;
      const file = { user_id: userIdOf(request), id, name, created_at: now(), content };
      return reply.code(201).send(await storeFile(db, file));
    },
  );

  app.get(
    '/files',
    {
      onRequest,
      schema: {
        summary: 'The account’s files, newest first',
        response: { 200: z.object({ files: z.array(storedFileSchema) }) },
      },
    },
    async (request) => {
      const rows = await filesOf(db, userIdOf(request))
        .select(DESCRIBED)
        .orderBy('created_at', 'desc')
        .execute();
      return { files: rows.map(describe) };
    },
  );

  app.get(
    '/files/:id',
    { onRequest, schema: { summary: 'Download a file, byte for byte', params } },
    async (request, reply) => {
      const file = await filesOf(db, userIdOf(request))
        .select(['name', 'content'])
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      if (!file) throw notFound('There is no such file in your account.');
      // Always a download: XML that a browser showed could run scripts as the app.
      return reply
        .type(GPX_TYPE)
        .header('content-disposition', contentDisposition(file.name))
        .send(file.content);
    },
  );

  app.delete(
    '/files/:id',
    { onRequest, schema: { summary: 'Delete a file', params } },
    async (request, reply) => {
      await db
        .deleteFrom('files')
        .where((where) => where.and({ user_id: userIdOf(request), id: request.params.id }))
        .execute();
      return reply.code(204).send();
    },
  );
}

const filesOf = (db: Db, userId: string) => db.selectFrom('files').where('user_id', '=', userId);

function describe(row: { id: string; name: string; size: number; created_at: Date }): StoredFile {
  return { id: row.id, name: row.name, size: row.size, createdAt: row.created_at.toISOString() };
}

function storeFile(
  db: Db,
  file: { user_id: string; id: string; name: string; created_at: Date; content: Buffer },
): Promise<StoredFile> {
  return db.transaction().execute(async (tx) => {
    // Uploads of one account take turns, so that two cannot both take the last of its room.
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', file.user_id)
      .forNoKeyUpdate()
      .execute();
    const owned = filesOf(tx, file.user_id);
    const known = await owned.select(DESCRIBED).where('id', '=', file.id).executeTakeFirst();
    if (known) return describe(known);

    const { used } = await owned
      .select(sql<number | null>`sum(greatest(size, ${sql.lit(LEAST_COUNTED_BYTES)}))`.as('used'))
      .executeTakeFirstOrThrow();
    const row = { ...file, size: file.content.length };
    if ((used ?? 0) + row.size > ACCOUNT_MAX_FILE_BYTES) {
      throw new HttpError(413, 'account_full', 'Your account has no room for more files.');
    }
    await tx.insertInto('files').values(row).execute();
    return describe(row);
  });
}
