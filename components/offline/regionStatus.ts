import type { OfflineRegion, RegionHold } from '@/types/offline';
import { bytesText, countText, numberText } from '@/utils/display';

const HOLDS: Record<RegionHold, string> = {
  connection: 'Waiting for a connection',
  wifi: 'Waiting for Wi-Fi',
  plan: 'Paused until your plan is renewed',
  signIn: 'Paused until you sign in',
  provider: 'The provider is busy; trying again',
  permission: 'This layer can no longer be downloaded',
};

const STATES: Record<OfflineRegion['state'], string> = {
  queued: 'Waiting its turn',
  downloading: 'Downloading',
  paused: 'Paused',
  done: 'Ready offline',
  failed: 'Stopped',
};

export function statusText({ state, hold }: OfflineRegion): string {
  return hold ? HOLDS[hold] : STATES[state];
}

export function sizeText({ state, tileCount, settledCount, emptyCount, bytes }: OfflineRegion) {
  const tiles = countText(tileCount, 'tile');
  if (state !== 'done') return `${numberText(settledCount)} of ${tiles} · ${bytesText(bytes)}`;
  const gaps = emptyCount > 0 ? ` (${numberText(emptyCount)} with no map)` : '';
  return `${tiles}${gaps} · ${bytesText(bytes)}`;
}
