import { MOVING_SPEED_MPS } from '@/config/limits';
import { ClimbCounter } from '@/core/geo/ClimbCounter';
import { haversineM } from '@/core/geo/sphere';
import type { TrackFigures, TrackPoint } from '@/types/recording';

/** Speed is judged over this much ground, since over one step it is mostly noise. */
const STRETCH_M = 15;
/** A step this slow is a stop by itself, whatever the stretch round it. */
const STILL_MPS = 0.15;

/** The figures of a track, updated point by point. */
export class TrackTotals {
  private distanceM = 0;
  private movingS = 0;
  private stretchM = 0;
  private stretchS = 0;
  private last: TrackPoint | undefined;
  private climb = new ClimbCounter();

  add(point: TrackPoint): void {
    if (point.startsSegment || !this.last) {
      this.endStretch();
      this.climb.startSegment();
    } else {
      this.addStep(haversineM(this.last, point), (point.t - this.last.t) / 1000);
    }
    this.climb.add(point.ele);
    this.last = point;
  }

  /** The figures if the track ended with `tail`, which is not added. */
  figuresWith(tail: readonly TrackPoint[]): TrackFigures {
    const climb = Object.assign(new ClimbCounter(), this.climb);
    const copy: TrackTotals = Object.assign(new TrackTotals(), this, { climb });
    for (const point of tail) copy.add(point);
    copy.endStretch();
    const { ascentM, descentM } = climb;
    return { distanceM: copy.distanceM, ascentM, descentM, movingTimeS: Math.round(copy.movingS) };
  }

  private addStep(stepM: number, stepS: number): void {
    this.distanceM += stepM;
    if (stepM < STILL_MPS * stepS) return;
    this.stretchM += stepM;
    this.stretchS += stepS;
    if (this.stretchM >= STRETCH_M) this.endStretch();
  }

  private endStretch(): void {
    if (this.stretchM >= MOVING_SPEED_MPS * this.stretchS) this.movingS += this.stretchS;
    this.stretchM = 0;
    this.stretchS = 0;
  }
}
