import type { Fix } from '@/types/geo';
import { noiseScale } from './noise';

/** GPS heights drift by about this much over minutes, which no smoothing can tell from a slope. */
const DRIFT_M = 10;

export interface HeightState {
  /** The height last passed on. */
  levelM: number | null;
  /** The height at which the present rise or fall began. */
  turnM: number;
  /** 0 until the first rise or fall. */
  direction: number;
}

export const NO_HEIGHT: HeightState = { levelM: null, turnM: 0, direction: 0 };

/**
 * Holds the height level until it has turned by more than drift, then catches up at twice the
 * rate. A swing of twice the drift or more thus keeps its full size, and a summit its height.
 */
export function steadyHeights({ levelM, turnM, direction }: HeightState, incoming: Fix[]) {
  const passed = incoming.map((fix) => {
    if (fix.ele == null) return fix;
    levelM ??= fix.ele;
    const driftM = DRIFT_M * Math.sqrt(noiseScale(fix));
    const changeM = fix.ele - levelM;
    if (changeM * direction <= 0 && Math.abs(changeM) > driftM) {
      direction = Math.sign(changeM);
      turnM = levelM;
    }
    const swingM = (fix.ele - turnM) * direction;
    const keptM = Math.min(swingM, 2 * (swingM - driftM));
    if (keptM > (levelM - turnM) * direction) levelM = turnM + keptM * direction;
    return { ...fix, ele: levelM };
  });
  return { state: { levelM, turnM, direction }, passed };
}
