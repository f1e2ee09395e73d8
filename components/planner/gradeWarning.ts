import type { Activity } from '@/config/choices';
import { TRAIL_GRADES, type TrailGrade } from '@/types/routeLegs';

const ALPINE_LEVEL = 4;

const levelOf = (grade?: TrailGrade) => (grade ? TRAIL_GRADES.indexOf(grade) + 1 : 0);

export const isAlpine = (grade?: TrailGrade) => levelOf(grade) >= ALPINE_LEVEL;

/** What to tell someone whose route reaches this grade, if anything. */
export function gradeWarning(grade: TrailGrade | undefined, activity: Activity): string | null {
  const level = levelOf(grade);
  if (isAlpine(grade)) {
    return `Alpine terrain (T${level}) on the red legs: expect exposure and scrambling.`;
  }
  if (activity === 'bike' && level >= 2)
    return `Mountain path (T${level}): expect to push or carry.`;
  return level === 3 ? 'Includes demanding paths (T3).' : null;
}
