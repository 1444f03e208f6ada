import { create } from 'zustand';

import type { Settings } from '@/services/storage/settings';

/** The stored settings, loaded at start-up. */
export const useSettingsStore = create<Settings>(() => ({ units: 'in' }));

export function useUnits(): Settings['units'] {
  return useSettingsStore((settings) => settings.units);
}
