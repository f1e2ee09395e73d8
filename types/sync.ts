import { z } from 'zod';
import { FILE_NAME_MAX_CHARS } from '@/config/sync';
import type { KindAndRecord, RecordRef } from './library';
import { recordSchemas, timeSchema, type RecordKind } from './records';

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];
export const recordKindSchema = z.enum(RECORD_KINDS);

/** Counts an account's writes in the order that the server committed them. */
const versionSchema = z.int().nonnegative();

/** The server checked every point when it stored the record, so a device need not walk them again. */
const storedRecordSchema = z.looseObject({
  id: z.guid(),
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullish(),
});

export const changesPageSchema = z.object({
  changes: z.array(
    z.object({ kind: recordKindSchema, record: storedRecordSchema, version: versionSchema }),
  ),
  purged: z
    .array(
      z.object({
        kind: recordKindSchema,
        id: z.guid(),
        updatedAt: timeSchema,
        version: versionSchema,
      }),
    )
    .describe('Records deleted over 30 days ago, of which only the id is left.'),
  cursor: z.string(),
  more: z.boolean(),
  restart: z
    .boolean()
    .describe('The server went back to a backup: this is the first page again. Upload everything.'),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

export type Change = KindAndRecord & { version: number };

export const writeReplySchema = z.object({
  version: versionSchema,
  record: storedRecordSchema
    .optional()
    .describe('The version that won. A `device` is not sent back what it has just sent.'),
});
export type WriteReply = z.infer<typeof writeReplySchema>;

const refusalSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const batchReplySchema = z.object({
  results: z.array(z.union([writeReplySchema, refusalSchema])),
});
export type WriteResult = z.infer<typeof batchReplySchema>['results'][number];

export const serverTimeSchema = z.object({ now: timeSchema });

export const fileNameSchema = z.string().trim().min(1).max(FILE_NAME_MAX_CHARS);
export const storedFileSchema = z.object({
  id: z.guid(),
  name: z.string(),
  size: z.int(),
  createdAt: timeSchema,
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** `refused` is the only kind that faults the record, and so the only one not worth repeating. */
export type FailureKind = 'signIn' | 'paywall' | 'refused' | 'unreachable';

export interface SyncProgress {
  /** Records and files still to upload, the refused ones aside. */
  waitingCount: number;
  refused: (RecordRef & { name: string; reason: string })[];
  isCaughtUp: boolean;
  /** When the device last had all the server's news, by its own clock. */
  syncedMs: number | null;
  failure: { kind: FailureKind; message: string } | null;
}
