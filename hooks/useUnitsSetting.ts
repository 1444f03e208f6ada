import type { Units } from '@/domain/resolution';
import { saveSettings } from '@/services/storage/settings';
import { useSettingsStore, useUnits } from '@/stores/settingsStore';
import { showError } from '@/stores/toastStore';

import { useServices } from './useServices';

/** The displayed units change only once they are stored. */
export function useUnitsSetting() {
  const { keyValueStore } = useServices();

  function changeUnits(units: Units): void {
    saveSettings(keyValueStore, { units }).then(
      () => useSettingsStore.setState({ units }),
      (error: unknown) => showError('The units were not changed.', error),
    );
  }

  return { units: useUnits(), changeUnits };
}
