import { Strip } from '@/components/ui/Strip';
import type { Activity } from '@/config/choices';
import { TRAIL_GRADES, type TrailGrade } from '@/types/routeLegs';

const ALPINE_LEVEL = 4;

const levelOf = (grade?: TrailGrade) => (grade ? TRAIL_GRADES.indexOf(grade) + 1 : 0);

export const isAlpine = (grade?: TrailGrade) => levelOf(grade) >= ALPINE_LEVEL;

interface TerrainStripProps {
  route: { activity: Activity; legs?: readonly { grade?: TrailGrade }[] };
  /** The map beside it shows alpine legs in red. */
  hasRedLegs?: boolean;
}

/** Warns of the hardest ground on a route, where that is more than its activity leads one to expect. */
export function TerrainStrip({ route: { activity, legs = [] }, hasRedLegs }: TerrainStripProps) {
  const level = legs.reduce((hardest, { grade }) => Math.max(hardest, levelOf(grade)), 0);
  if (level >= ALPINE_LEVEL) {
    const where = hasRedLegs ? ' on the red legs' : '';
    const message = `Alpine terrain (T${level})${where}: expect exposure and scrambling.`;
    return <Strip tone="danger" message={message} />;
  }
  if (activity === 'bike' && level >= 2)
    return <Strip tone="warning" message={`Mountain path (T${level}): expect to push or carry.`} />;
  return level === 3 && <Strip tone="warning" message="Includes demanding paths (T3)." />;
}
