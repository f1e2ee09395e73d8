import { z } from 'zod';
import { latLonSchema, pointSchema } from './geo';
import { activitySchema } from './records';
import { trailGradeSchema } from './routeLegs';

export const SEARCH_MAX_CHARS = 100;
export const ELEVATION_MAX_POINTS = 5000;
export const SNAP_MAX_OFFSET_M = 300;
/** The longest leg that is snapped, measured as the crow flies. */
export const SNAP_MAX_LEG_M = 100_000;

export const PLACE_KINDS = [
  'city',
  'town',
  'village',
  'hamlet',
  'locality',
  'peak',
  'pass',
  'hut',
  'lake',
  'spring',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const foundPlaceSchema = pointSchema.extend({ name: z.string(), kind: z.enum(PLACE_KINDS) });
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

/** Unlike coercion, this refuses an empty value instead of reading it as 0. */
const numberTextSchema = z.string().trim().min(1).transform(Number);
const latTextSchema = numberTextSchema.pipe(latLonSchema.shape.lat);
const lonTextSchema = numberTextSchema.pipe(latLonSchema.shape.lon);

export const searchQuerySchema = z.object({
  q: z.string().max(SEARCH_MAX_CHARS),
  near: z
    .string()
    .regex(/^([^,]+,[^,]+)?$/, 'Give it as LAT,LON.')
    .transform((text) => (text ? text.split(',') : undefined))
    .pipe(z.tuple([latTextSchema, lonTextSchema]).optional())
    .transform((pair) => pair && { lat: pair[0], lon: pair[1] })
    .optional(),
});
export const searchReplySchema = z.object({ results: z.array(foundPlaceSchema) });

export const snapRequestSchema = z.object({
  activity: activitySchema,
  from: latLonSchema,
  to: latLonSchema,
});
export type SnapRequest = z.infer<typeof snapRequestSchema>;

export const snapReplySchema = z.object({
  points: z.array(pointSchema).min(1),
  distanceM: z.number(),
  /** The hardest grade on the leg; absent where no part of it is graded. */
  grade: trailGradeSchema.optional(),
});
export type SnapReply = z.infer<typeof snapReplySchema>;

export const elevationQuerySchema = z.object({ lat: latTextSchema, lon: lonTextSchema });
export const elevationReplySchema = z.object({ ele: z.number().nullable() });

export const elevationsRequestSchema = z.object({
  points: z.array(latLonSchema).max(ELEVATION_MAX_POINTS),
});
export const elevationsReplySchema = z.object({ ele: z.array(z.number().nullable()) });
