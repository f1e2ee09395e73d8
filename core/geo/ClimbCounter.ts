import { ASCENT_HYSTERESIS_M } from '@/config/limits';

/**
 * Ascent and descent with hysteresis between turning points: a change of direction counts once
 * it exceeds the threshold, and from then on every metre in that direction counts.
 */
export class ClimbCounter {
  ascentM = 0;
  descentM = 0;
  private direction: -1 | 0 | 1 = 0;
  private lowM = Infinity;
  private highM = -Infinity;

  add(eleM: number | null | undefined): void {
    if (eleM == null) return;
    if (eleM - this.lowM > (this.direction === 1 ? 0 : ASCENT_HYSTERESIS_M)) {
      this.ascentM += eleM - this.lowM;
      this.reach(eleM, 1);
    } else if (this.highM - eleM > (this.direction === -1 ? 0 : ASCENT_HYSTERESIS_M)) {
      this.descentM += this.highM - eleM;
      this.reach(eleM, -1);
    } else if (this.direction === 0) {
      if (eleM < this.lowM) this.lowM = eleM;
      if (eleM > this.highM) this.highM = eleM;
    }
  }

  /** The height gained or lost before the next point does not count. */
  startSegment(): void {
    this.direction = 0;
    this.lowM = Infinity;
    this.highM = -Infinity;
  }

  private reach(eleM: number, direction: -1 | 1): void {
    this.direction = direction;
    this.lowM = eleM;
    this.highM = eleM;
  }
}
