import { z } from 'zod';

/** How the stretch ending at `endIndex` was drawn, so that a saved route can be edited again. */
export const routeLegSchema = z.object({
  endIndex: z.int().nonnegative(),
  mode: z.enum(['freehand', 'trail']),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;
