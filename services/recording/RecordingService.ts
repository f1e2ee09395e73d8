import type { Fix } from '@/types/geo';

export async function recordFixes(_fixes: Fix[]): Promise<void> {}

export async function startRecorder(): Promise<void> {}
