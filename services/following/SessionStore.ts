import type { Activity } from '@/config/choices';
import { Course } from '@/core/follow/Course';
import type { Following, FollowSession } from '@/core/follow/session';
import { parseLineJson, writeLineJson } from '@/core/lineJson';
import type { Steps } from '@/core/steps';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { runPaced } from '@/services/pacing';
import type { Line } from '@/types/geo';

/** Without times and accuracies, which are half of a recorded track's size. */
const lineJson = ({ points, segmentStarts }: Line) =>
  writeLineJson({ points: points.map(({ lat, lon, ele }) => ({ lat, lon, ele })), segmentStarts });

function* readCourse(json: string, activity: Activity): Steps<Course> {
  const course = new Course((yield* parseLineJson(json)) as Line, activity);
  yield 1;
  // Built here, or it would be in the middle of drawing the screen.
  void course.index;
  return course;
}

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
    this.storedCourse = await runPaced(readCourse(row.line, session.activity));
    return { course: this.storedCourse, session };
  }

  async save({ course, session }: Following): Promise<void> {
    const line = course !== this.storedCourse && (await runPaced(lineJson(course.line)));
    await this.database.transaction(async (sql) => {
      if (line) await sql.run('REPLACE INTO follow_line VALUES (1, ?)', [line]);
      await sql.run('REPLACE INTO follow_session VALUES (1, ?)', [JSON.stringify(session)]);
    });
    this.storedCourse = course;
  }

  async clear(): Promise<void> {
    this.storedCourse = undefined;
    await this.database.exec('DELETE FROM follow_session; DELETE FROM follow_line');
  }
}
