import { DESCRIPTION_MAX_CHARS, MARKER_NAME_MAX_CHARS } from '@/config/limits';
import { shorten } from '@/core/text';
import type { Place } from '@/types/place';
import { markerSchema } from '@/types/records';
import { checkedPosition, PositionError } from './PositionError';
import { decimalText, degreesText } from './positionText';

const OWN_LINK = /\/place\/?#(\S*)/g;

/** Android takes the label from the brackets; other readers stop at the question mark. */
export function geoUri({ lat, lon, name }: Place): string {
  const pair = `${degreesText(lat)},${degreesText(lon)}`;
  if (!name) return `geo:${pair}`;
  // Unlike encodeURIComponent, this escapes brackets too.
  const label = new URLSearchParams({ q: name }).toString().slice(2).replace(/\+/g, '%20');
  return `geo:${pair}?q=${pair}(${label})`;
}

/** The place travels in the fragment, which a browser never sends to the server. */
export function placeLink(place: Place, appUrl: string): string {
  const { lat, lon, ele, name, description, icon, color } = place;
  const fields = Object.entries({
    name,
    description,
    icon,
    color: color?.slice(1),
    ele: ele?.toFixed(0),
    // Last, because chat apps leave trailing punctuation out of a link.
    at: `${degreesText(lat)},${degreesText(lon)}`,
  }).filter((field): field is [string, string] => Boolean(field[1]));
  // The closing mark shows that the last digits were not cut off on the way.
  return `${appUrl}/place#${new URLSearchParams([...fields, ['v', '1']])}`;
}

export function shareMessage(place: Place, appUrl: string): string {
  return [place.name, decimalText(place), geoUri(place), placeLink(place, appUrl)]
    .filter(Boolean)
    .join('\n');
}

export function markerName(text: string | null | undefined): string | undefined {
  return shorten(text?.trim() ?? '', MARKER_NAME_MAX_CHARS) || undefined;
}

/** Reads the last of our links in a text: a name that imitates one comes before the real one. */
export function readOwnLink(text: string): Place | null {
  const fragment = [...text.matchAll(OWN_LINK)].at(-1)?.[1];
  if (fragment === undefined) return null;
  const fields = new URLSearchParams(fragment);
  const [, lat, lon] = /^(-?[\d.]+),(-?[\d.]+)$/.exec(fields.get('at') ?? '') ?? [];
  if (!lat || !fields.has('v'))
    throw new PositionError('That link is cut short. Ask for it again.');
  const ele = fields.get('ele') ?? '';
  return {
    ...checkedPosition(Number(lat), Number(lon)),
    ele: /^-?\d{1,5}$/.test(ele) ? Number(ele) : undefined,
    name: markerName(fields.get('name')),
    description: shorten(fields.get('description') ?? '', DESCRIPTION_MAX_CHARS) || undefined,
    icon: markerSchema.shape.icon.safeParse(fields.get('icon')).data,
    color: markerSchema.shape.color.safeParse(`#${fields.get('color')}`).data,
  };
}
