import type { Activity } from '@/config/choices';
import type { LineKind } from '@/types/records';
import type { Course } from './Course';
import type { Progress } from './progress';

export interface FollowSession {
  kind: LineKind;
  /** The route or track followed. */
  routeId: string;
  name: string;
  activity: Activity;
  isReversed: boolean;
  startedAtMs: number;
  progress: Progress;
}

/** The course is the session's own copy of the line, so an edit elsewhere cannot shift it. */
export interface Following {
  course: Course;
  session: FollowSession;
}
