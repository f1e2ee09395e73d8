import { parseLineJson, writeLineJson } from '@/core/lineJson';
import type { Plan } from '@/core/route/plan';
import { runPaced } from '@/services/pacing';
import type { Sql } from '@/types/sql';

export interface RouteDraft {
  plan: Plan;
  /** The `updatedAt` of the saved route that the draft began from. */
  basedOn?: string;
}

const NEW_ROUTE = 'new';
/** A draft belongs to the library that is open, as the route will. */
const OWNER = '(SELECT owner FROM library_state)';

export async function loadDraft(sql: Sql, routeId = NEW_ROUTE): Promise<RouteDraft | null> {
  const query = `SELECT content FROM route_drafts WHERE owner = ${OWNER} AND subject = ?`;
  const [row] = await sql.all<{ content: string }>(query, [routeId]);
  return row ? ((await runPaced(parseLineJson(row.content))) as RouteDraft) : null;
}

export async function storeDraft(
  sql: Sql,
  draft: RouteDraft | null,
  routeId = NEW_ROUTE,
): Promise<void> {
  await (draft
    ? sql.run(`REPLACE INTO route_drafts VALUES (${OWNER}, ?, ?)`, [
        routeId,
        await runPaced(writeLineJson(draft)),
      ])
    : sql.run(`DELETE FROM route_drafts WHERE owner = ${OWNER} AND subject = ?`, [routeId]));
}
