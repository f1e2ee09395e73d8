import { DESCRIPTION_MAX_CHARS, MARKER_NAME_MAX_CHARS } from '@/config/limits';
import { shorten } from '@/core/text';
import type { GpxWaypoint } from './content';
import { PointRun } from './PointRun';
import { iconOfSymbol } from './vocabulary';
import { textOf, type XmlElement } from './xml';
import { nameFrom, xmlSafe } from './xmlText';

export class WaypointRun extends PointRun {
  readonly waypoints: GpxWaypoint[] = [];

  override addElement(element: XmlElement): boolean {
    if (!super.addElement(element)) return false;
    const { lat, lon, ele } = this.points.at(-1)!;
    const description = textOf(element, 'desc') || textOf(element, 'cmt');
    this.waypoints.push({
      lat,
      lon,
      ele,
      name: nameFrom(textOf(element, 'name'), MARKER_NAME_MAX_CHARS),
      description: shorten(xmlSafe(description), DESCRIPTION_MAX_CHARS),
      icon: iconOfSymbol(`${textOf(element, 'sym')} ${textOf(element, 'type')}`.trim()),
    });
    return true;
  }
}
