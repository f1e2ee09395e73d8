import { z } from 'zod';
import { ACTIVITIES, MARKER_ICONS } from '@/config/choices';
import {
  DESCRIPTION_MAX_CHARS,
  LINE_MAX_POINTS,
  LINE_NAME_MAX_CHARS,
  MARKER_NAME_MAX_CHARS,
  POLYGON_MAX_VERTICES,
  POLYGON_MIN_VERTICES,
} from '@/config/limits';
import { latLonSchema, pointSchema } from './geo';
import { routeLegSchema } from './routeLegs';

export const timeSchema = z.iso.datetime({ offset: true });
export const activitySchema = z.enum(ACTIVITIES);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a colour such as #007AFF.');

const name = (maxChars: number) =>
  z.string().trim().min(1, 'Enter a name.').max(maxChars, `Use at most ${maxChars} characters.`);
export const lineNameSchema = name(LINE_NAME_MAX_CHARS);
export const markerNameSchema = name(MARKER_NAME_MAX_CHARS);
export const descriptionSchema = z
  .string()
  .max(DESCRIPTION_MAX_CHARS, `Use at most ${DESCRIPTION_MAX_CHARS} characters.`);

const amount = z.number().nonnegative();
const segmentStarts = z.array(z.int().positive()).max(LINE_MAX_POINTS).default([]);

const synced = z.object({
  id: z.guid(),
  /** Set by the server from the token; absent on what a guest made. */
  userId: z.guid().nullish(),
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullish(),
});

export const routePointSchema = pointSchema.extend({ t: timeSchema.nullish() });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const routeSchema = synced.extend({
  name: lineNameSchema,
  activity: activitySchema,
  points: z.array(routePointSchema).min(1).max(LINE_MAX_POINTS),
  segmentStarts,
  legs: z.array(routeLegSchema).max(LINE_MAX_POINTS).optional(),
  source: z.enum(['drawn', 'imported', 'recorded']),
  distanceM: amount,
  ascentM: amount,
  descentM: amount,
  createdAt: timeSchema,
});
export type Route = z.infer<typeof routeSchema>;

export const sampleSchema = pointSchema.extend({ t: timeSchema, acc: amount });
export type Sample = z.infer<typeof sampleSchema>;

export const trackStateSchema = z.enum([
  'idle',
  'recording',
  'paused',
  'stopped',
  'saved',
  'discarded',
]);
export type TrackState = z.infer<typeof trackStateSchema>;

export const trackSchema = synced.extend({
  name: lineNameSchema,
  activity: activitySchema,
  state: trackStateSchema,
  samples: z.array(sampleSchema).max(LINE_MAX_POINTS),
  segmentStarts,
  startedAt: timeSchema,
  endedAt: timeSchema.nullish(),
  movingTimeS: z.int().nonnegative(),
  /** Time spent recording, pauses left out. */
  elapsedS: z.int().nonnegative().optional(),
  distanceM: amount,
  ascentM: amount,
  descentM: amount.default(0),
});
export type Track = z.infer<typeof trackSchema>;

export const markerSchema = synced.extend({
  ...pointSchema.shape,
  name: markerNameSchema,
  color: colorSchema,
  icon: z.enum(MARKER_ICONS),
  description: descriptionSchema.default(''),
  createdAt: timeSchema,
});
export type Marker = z.infer<typeof markerSchema>;

export const polygonSchema = synced.extend({
  name: lineNameSchema,
  color: colorSchema,
  note: descriptionSchema.nullish(),
  vertices: z.array(latLonSchema).min(POLYGON_MIN_VERTICES).max(POLYGON_MAX_VERTICES),
  areaM2: amount,
  perimeterM: amount,
  createdAt: timeSchema.optional(),
});
export type Polygon = z.infer<typeof polygonSchema>;

export const recordSchemas = {
  route: routeSchema,
  track: trackSchema,
  marker: markerSchema,
  polygon: polygonSchema,
};
export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<K extends RecordKind> = z.infer<(typeof recordSchemas)[K]>;
export type LineKind = 'route' | 'track';
