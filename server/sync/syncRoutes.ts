import type { FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { BATCH_MAX_RECORDS, MAX_WAIT_S, RECORD_MAX_BYTES } from '@/config/sync';
import { requireSession, signedIn, userIdOf } from '@/server/accounts/sessions';
import type { Api, ServerContext } from '@/server/context';
import { HttpError, invalidInput } from '@/server/errors';
import { fileRoutes } from '@/server/files/fileRoutes';
import type { KindAndRecord } from '@/types/library';
import { recordSchemas } from '@/types/records';
import {
  batchReplySchema,
  changesPageSchema,
  RECORD_KINDS,
  recordKindSchema,
  serverTimeSchema,
  writeReplySchema,
} from '@/types/sync';
import { CHANGES_CHANNEL, ChangeSignals } from './ChangeSignals';
import { checkRecord } from './checkRecord';
import { schedulePurge } from './purge';
import { CURSOR_PATTERN, readCursor, readPage } from './readChanges';
import { writeRecords, type Writer, type Written } from './writeRecords';

const deviceQuery = z.object({
  device: z.guid().optional().describe('Any id that the caller keeps while it runs.'),
});
const changesQuery = deviceQuery.extend({
  since: z.string().regex(CURSOR_PATTERN, 'Use the cursor of an earlier answer.').default(''),
  wait: z.coerce.number().nonnegative().default(0).describe(`Seconds, ${MAX_WAIT_S} at most.`),
});
const anyRecord = z.record(z.string(), z.unknown());
const batchBody = z.object({
  changes: z
    .array(z.unknown())
    .max(BATCH_MAX_RECORDS)
    .pipe(z.array(z.object({ kind: recordKindSchema, record: anyRecord }))),
});

/** The record's schema documents the body, and checkRecord applies it. */
const leaveRecordUnchecked: FastifySchemaCompiler<unknown> = (route) =>
  validatorCompiler({
    ...route,
    schema: route.httpPart === 'body' ? anyRecord : (route.schema as z.ZodType),
  });

export async function syncRoutes(app: Api, context: ServerContext): Promise<void> {
  app.get(
    '/time',
    { schema: { summary: 'The server’s clock', response: { 200: serverTimeSchema } } },
    async () => ({ now: context.now().toISOString() }),
  );
  await readRoutes(app, context);
  writeRoutes(app, context);
  await app.register(async (scope: Api) => fileRoutes(scope, context));
}

/** The stored JSON goes out as it is; the response schemas only document it. */
const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json) as never;

async function readRoutes(app: Api, context: ServerContext): Promise<void> {
  const { db, listen, closing } = context;
  const signals = new ChangeSignals();
  await listen(CHANGES_CHANNEL, signals);

  const purgeIfDue = schedulePurge(context, (error) => app.log.warn(error));

  app.get(
    '/changes',
    {
      onRequest: signedIn(context),
      schema: {
        summary: 'What changed after a cursor',
        querystring: changesQuery,
        response: { 200: changesPageSchema },
      },
    },
    async (request, reply) => {
      const { since, wait, device } = request.query;
      const userId = userIdOf(request);
      await purgeIfDue();

      const patience = new AbortController();
      const giveUp = () => patience.abort();
      const timer = setTimeout(giveUp, Math.min(wait, MAX_WAIT_S) * 1000);
      closing.addEventListener('abort', giveUp);
      reply.raw.once('close', giveUp);
      if (wait === 0 || closing.aborted) giveUp();

      let cursor = readCursor(since);
      let reads = 0;
      const readOn = async () => {
        // The session may have been ended while the request was held.
        if (reads++ > 0) await requireSession(db, request);
        const page = await readPage(db, userId, cursor, device);
        cursor = page.cursor;
        return page;
      };
      try {
        const page = await signals.readUntil(userId, patience.signal, readOn, (p) => !p.isEmpty);
        return sendJson(reply, page.json);
      } finally {
        clearTimeout(timer);
        closing.removeEventListener('abort', giveUp);
      }
    },
  );
}

function writeRoutes(app: Api, context: ServerContext): void {
  const { db, now } = context;
  const common = { onRequest: signedIn(context), bodyLimit: RECORD_MAX_BYTES };
  const writerOf = (request: FastifyRequest, device?: string): Writer => ({
    userId: userIdOf(request),
    device,
    nowMs: now().getTime(),
  });

  for (const kind of RECORD_KINDS) {
    app.put(
      `/${kind}s/:id`,
      {
        ...common,
        validatorCompiler: leaveRecordUnchecked,
        schema: {
          summary: `Store or delete a ${kind}, unless a later version is there`,
          params: z.object({ id: z.guid().toLowerCase() }),
          querystring: deviceQuery,
          body: recordSchemas[kind],
          response: { 200: writeReplySchema },
        },
      },
      async (request, reply) => {
        const { id } = request.params;
        const { device } = request.query;
        const writer = writerOf(request, device);
        const entry = await checkRecord(kind, { id, ...(request.body as object) }, writer);
        if (entry.record.id !== id) throw invalidInput('id: It differs from the one in the path.');
        const [result] = await writeRecords(db, writer, [entry]);
        if (result instanceof HttpError) throw result;
        return sendJson(reply, resultJson(result!, device));
      },
    );
  }

  app.post(
    '/changes',
    {
      ...common,
      schema: {
        summary: 'Several PUTs in one request, each with a result of its own',
        querystring: deviceQuery,
        body: batchBody,
        response: { 200: batchReplySchema },
      },
    },
    async (request, reply) => {
      const { device } = request.query;
      const writer = writerOf(request, device);
      const checked: (KindAndRecord | HttpError)[] = [];
      for (const { kind, record } of request.body.changes) {
        checked.push(await checkRecord(kind, record, writer).catch(keepRefusal));
      }
      const valid = checked.filter((entry): entry is KindAndRecord => 'kind' in entry);
      const written = valid.length > 0 ? await writeRecords(db, writer, valid) : [];
      const results = checked.map((entry) =>
        resultJson('kind' in entry ? written.shift()! : entry, device),
      );
      return sendJson(reply, `{"results":[${results.join()}]}`);
    },
  );
}

function keepRefusal(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  throw error;
}

function resultJson(result: Written | HttpError, device: string | undefined): string {
  if (result instanceof HttpError) {
    return JSON.stringify({ error: { code: result.code, message: result.message } });
  }
  const { version, body, isAsSent } = result;
  return device && isAsSent ? `{"version":${version}}` : `{"version":${version},"record":${body}}`;
}
