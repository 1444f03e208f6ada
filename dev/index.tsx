import { App } from '@/App';
import type { ExternalFiles } from '@/test/memoryFileDirectory';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browserServices';
import { importSamples } from './samples/importSamples';

async function startPreview(): Promise<void> {
  const externalFiles: ExternalFiles = new Map();
  const services = await createBrowserServices(externalFiles);
  if (new URLSearchParams(location.search).has('samples')) {
    await importSamples(services, externalFiles);
  }
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
