import type { Settings } from '@/server/settings';

export function tileHosts(_settings: Settings): string[] {
  return [];
}
