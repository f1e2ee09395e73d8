import { create } from 'zustand';
import type { Place } from '@/types/place';

/** What the home map's drawer is about. */
export type Selection =
  /** `isNew` marks one that came from a link or from search, which the camera must go to. */
  | { kind: 'place'; place: Place; isNew: boolean }
  | { kind: 'marker'; id: string; isNew: boolean }
  | { kind: 'self' };

export const usePlaceStore = create<{ selection: Selection | null }>(() => ({ selection: null }));
