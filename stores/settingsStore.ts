import type { Activity, Units } from '@/config/choices';
import { createPersistedStore } from './persisted';

interface Settings {
  units: Units;
  lastActivity: Activity;
}

export const useSettingsStore = createPersistedStore<Settings>('settings', {
  units: 'metric',
  lastActivity: 'hike',
});
