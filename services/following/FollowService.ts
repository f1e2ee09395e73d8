import type { Fix } from '@/types/geo';

export async function followFixes(_fixes: Fix[]): Promise<void> {}

export async function startFollower(): Promise<void> {}
