import { setImmediate as letOthersRun } from 'node:timers/promises';
import tinycolor from 'tinycolor2';
import type { z } from 'zod';
import { LINE_MAX_POINTS } from '@/config/limits';
import { faultOf } from '@/core/sync/recordRules';
import { invalidInput } from '@/server/errors';
import type { KindAndRecord } from '@/types/library';
import { recordSchemas, type RecordKind } from '@/types/records';
import type { Writer } from './writeRecords';

/** Long lists are checked a slice at a time, to stop at the first fault and let other requests by. */
const SLICE_ITEMS = 5000;

/** The record as it will be stored, owned by the writer. Throws a 400 that names the field. */
export async function checkRecord(
  kind: RecordKind,
  sent: Record<string, unknown>,
  { userId, nowMs }: Writer,
): Promise<KindAndRecord> {
  const schema: z.ZodObject = recordSchemas[kind];
  const fields: Record<string, unknown> = { ...sent, userId };
  if (typeof sent.id === 'string') fields.id = sent.id.toLowerCase();
  if (typeof sent.color === 'string') fields.color = sixDigitColor(sent.color);
  // The data model gives a track no `updatedAt`, so one that comes without counts from its arrival.
  if (kind === 'track') fields.updatedAt ??= new Date(nowMs).toISOString();

  const longLists: Record<string, unknown[]> = {};
  for (const [field, fieldSchema] of Object.entries(schema.shape)) {
    // Null says "absent" too, for the fields that the app itself leaves out.
    if (fields[field] === null && !fieldSchema.safeParse(null).success) delete fields[field];
    const list = fields[field];
    if (!Array.isArray(list) || list.length <= SLICE_ITEMS) continue;
    longLists[field] = await checkLongList(field, fieldSchema, list);
    fields[field] = list.slice(0, 1);
  }

  const { data, error } = schema.safeParse(fields);
  if (error) throw invalidInput(`${error.issues[0]!.path.join('.')}: ${error.issues[0]!.message}`);
  const checked = { kind, record: { ...data, ...longLists } } as KindAndRecord;
  const fault = faultOf(checked);
  if (fault) throw invalidInput(fault);
  return checked;
}

async function checkLongList(field: string, schema: z.ZodType, list: unknown[]) {
  if (list.length > LINE_MAX_POINTS) {
    throw invalidInput(`${field}: Use at most ${LINE_MAX_POINTS} items.`);
  }
  const checked: unknown[] = [];
  for (let start = 0; start < list.length; start += SLICE_ITEMS) {
    const { data, error } = schema.safeParse(list.slice(start, start + SLICE_ITEMS));
    if (error) {
      const { path, message } = error.issues[0]!;
      const place = path.map((step, depth) => (depth === 0 ? start + Number(step) : step));
      throw invalidInput(`${[field, ...place].join('.')}: ${message}`);
    }
    checked.push(...(data as unknown[]));
    await letOthersRun();
  }
  return checked;
}

/** `#f00` and `red` are colours too. Anything else is left for the schema to refuse. */
function sixDigitColor(text: string): string {
  const color = tinycolor(text.length <= 32 ? text : '');
  return color.isValid() && color.toHexString() !== text.toLowerCase() ? color.toHexString() : text;
}
