import { useSettingsStore } from '@/stores/settingsStore';

export function useUnits() {
  return useSettingsStore((settings) => settings.units);
}
