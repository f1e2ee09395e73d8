import { create } from 'zustand';
import type { Following } from '@/core/follow/session';

interface FollowState {
  following: Following | null;
  /** Why progress is not reaching the disk. Guidance goes on without it. */
  saveError: string | null;
  canNotify: boolean;
}

export const useFollowStore = create<FollowState>(() => ({
  following: null,
  saveError: null,
  canNotify: true,
}));
