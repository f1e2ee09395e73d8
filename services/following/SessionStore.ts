import { Course } from '@/core/follow/Course';
import type { Following, FollowSession } from '@/core/follow/session';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import type { Line } from '@/types/geo';

/** Without times and accuracies, which are half of a recorded track's size. */
const lineJson = ({ points, segmentStarts }: Line) =>
  JSON.stringify({ points: points.map(({ lat, lon, ele }) => ({ lat, lon, ele })), segmentStarts });

/** Keeps the one Follow under way on disk. */
export class SessionStore {
  private storedCourse: Course | undefined;

  constructor(private readonly database: QueuedDatabase) {}

  async load(): Promise<Following | null> {
    const [row] = await this.database.all<{ line: string; session: string }>(
      'SELECT line, session FROM follow_line JOIN follow_session USING (slot)',
    );
    if (!row) return null;
    const session = JSON.parse(row.session) as FollowSession;
    this.storedCourse = new Course(JSON.parse(row.line) as Line, session.activity);
    return { course: this.storedCourse, session };
  }

  async save({ course, session }: Following): Promise<void> {
    await this.database.transaction(async (sql) => {
      if (course !== this.storedCourse) {
        await sql.run('REPLACE INTO follow_line VALUES (1, ?)', [lineJson(course.line)]);
      }
      await sql.run('REPLACE INTO follow_session VALUES (1, ?)', [JSON.stringify(session)]);
    });
    this.storedCourse = course;
  }

  async clear(): Promise<void> {
    this.storedCourse = undefined;
    await this.database.exec('DELETE FROM follow_session; DELETE FROM follow_line');
  }
}
