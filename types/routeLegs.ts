import { z } from 'zod';

/** OpenStreetMap's `sac_scale` values, which are the Swiss Alpine Club's T1 to T6. */
export const TRAIL_GRADES = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
] as const;
export const trailGradeSchema = z.enum(TRAIL_GRADES);
export type TrailGrade = z.infer<typeof trailGradeSchema>;

export const legModeSchema = z.enum(['freehand', 'trail']);
export type LegMode = z.infer<typeof legModeSchema>;

/** How the stretch ending at `endIndex` was drawn, so that a saved route can be edited again. */
export const routeLegSchema = z.object({
  endIndex: z.int().nonnegative(),
  mode: legModeSchema,
  grade: trailGradeSchema.optional(),
  /** The leg was meant to follow trails, but is straight. */
  isUnsnapped: z.boolean().optional(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;
