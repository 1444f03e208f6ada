import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { ExternalFiles } from '@/test/memoryFileDirectory';

import { createBrowserServices } from './browserServices';
import { injectFault } from './faults';
import { exposeRenderActivity } from './renderActivity';
import { importSamples } from './samples/importSamples';

async function startPreview(): Promise<void> {
  const externalFiles: ExternalFiles = new Map();
  const services = await createBrowserServices(externalFiles);
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('samples')) await importSamples(services, externalFiles);
  const pageRenderer = exposeRenderActivity(services.pageRenderer);
  const appServices = injectFault({ ...services, pageRenderer }, parameters.get('fault'));
  registerRootComponent(() => <App services={appServices} />);
}

void startPreview();
