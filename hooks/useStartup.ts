import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { openStorage } from '@/services/audits/openStorage';
import { loadSettings } from '@/services/storage/settings';
import { useSettingsStore } from '@/stores/settingsStore';

import { useServices } from './useServices';

/** Opens storage and loads the settings, and hides the splash screen when that settles. */
export function useStartup() {
  const services = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await openStorage(services);
      const settings = await loadSettings(services.keyValueStore);
      useSettingsStore.setState(settings);
      return settings;
    },
  });

  useEffect(() => {
    if (!startup.isPending) SplashScreen.hide();
  }, [startup.isPending]);

  return startup;
}
