import { z } from 'zod';
import { isFarFuture } from '@/core/sync/recordRules';
import type { RoutePoint } from '@/types/records';
import type { GpxLosses } from './content';
import { attributeOf, textOf, type XmlElement } from './xml';

// Outside these, a height is a device's way of saying "unknown", such as -32768.
const LOWEST_M = -1000;
const HIGHEST_M = 20_000;

const DECIMAL = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;
const GROUPED_OR_DECIMAL = /^[-+]?[1-9]\d?,\d{3}$/;
const STORED_TIME = z.regexes.datetime({ offset: true });
const LOOSE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)? ?(?:Z|UTC|([-+]\d\d):?(\d\d)?)?$/i;
const MAX_TIME_CHARS = 40;

/** Some apps write the decimal comma of the phone's language. */
function readNumber(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** A time with no zone is UTC, as GPX defines it. */
function readTime(text: string): string | undefined {
  if (text.length > MAX_TIME_CHARS) return undefined;
  if (STORED_TIME.test(text)) return text;
  const parts = LOOSE_TIME.exec(text);
  if (!parts) return undefined;
  const [, date, minutes, seconds = ':00', zoneHours, zoneMinutes = '00'] = parts;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const time = `${date}T${minutes}${seconds.replace(',', '.')}${zone}`;
  return STORED_TIME.test(time) ? time : undefined;
}

/** Consecutive points of one kind, with a count of what was unusable in them. */
export class PointRun implements GpxLosses {
  readonly points: RoutePoint[] = [];
  skippedPoints = 0;
  skippedHeights = 0;
  skippedTimes = 0;

  /** Returns whether the point was kept. */
  add(lat: number, lon: number, ele: number | undefined, time: string | undefined): boolean {
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
      this.skippedPoints++;
      return false;
    }
    const point: RoutePoint = { lat, lon };
    if (ele !== undefined) {
      if (ele >= LOWEST_M && ele <= HIGHEST_M) point.ele = ele;
      else this.skippedHeights++;
    }
    if (time) {
      const t = readTime(time);
      if (t && !isFarFuture(t)) point.t = t;
      else this.skippedTimes++;
    }
    this.points.push(point);
    return true;
  }

  addElement(element: XmlElement): boolean {
    const lat = attributeOf(element, 'lat')?.trim() ?? '';
    const lon = attributeOf(element, 'lon')?.trim() ?? '';
    const ele = textOf(element, 'ele');
    // "1,234" is a metre or a kilometre, unless the coordinates show which comma this is.
    const isAmbiguous = GROUPED_OR_DECIMAL.test(ele) && !`${lat}${lon}`.includes(',');
    const eleM = isAmbiguous ? NaN : readNumber(ele);
    return this.add(
      readNumber(lat),
      readNumber(lon),
      ele ? eleM : undefined,
      textOf(element, 'time'),
    );
  }
}
