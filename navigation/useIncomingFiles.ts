import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ExternalFile } from '@/services/platform';
import { showConfirmation } from '@/stores/toastStore';

import type { AuditsStackParams, TabParams } from './routes';

const ANALYSIS_ROUTE: keyof AuditsStackParams = 'Analysis';

/** Analyzes each PDF that another app hands over. One that arrives during an import is queued. */
export function useIncomingFiles(navigation: NavigationContainerRefWithCurrent<TabParams>): void {
  const { incomingFiles } = useServices();

  useEffect(() => {
    const queuedFiles: ExternalFile[] = [];
    // The navigation state reports the new route only after the next render.
    let isAnalysisOpening = false;

    function isImporting(): boolean {
      const routeName: string | undefined = navigation.getCurrentRoute()?.name;
      if (routeName === ANALYSIS_ROUTE) isAnalysisOpening = false;
      return isAnalysisOpening || routeName === ANALYSIS_ROUTE;
    }

    function openNextFile(): void {
      if (!navigation.isReady() || isImporting()) return;
      const file = queuedFiles.shift();
      if (file === undefined) return;
      isAnalysisOpening = true;
      navigation.navigate('Audits', { screen: 'Analysis', params: { file }, initial: false });
    }

    const unsubscribeFunctions = [
      navigation.addListener('ready', openNextFile),
      navigation.addListener('state', openNextFile),
      incomingFiles.subscribe((file) => {
        queuedFiles.push(file);
        openNextFile();
        if (navigation.isReady() && queuedFiles.includes(file)) {
          showConfirmation(`${file.name} will open after this file.`);
        }
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [incomingFiles, navigation]);
}
