import { HttpError } from '@/server/errors';

/** The app's downloads wait, and ask for the tile again. */
export const unavailable = (message: string) =>
  new HttpError(503, 'map_busy', message, { 'retry-after': '5' });
