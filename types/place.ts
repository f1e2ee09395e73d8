import type { Point } from './geo';
import type { Marker } from './records';

/** A position that is not saved: pressed on the map, found, pasted or received. */
export type Place = Point & Partial<Pick<Marker, 'name' | 'icon' | 'color' | 'description'>>;
