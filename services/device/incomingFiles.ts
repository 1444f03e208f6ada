import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';

import type { ExternalFile, IncomingFileSource } from '@/services/platform';

import { clearInbox, isInboxUri } from './inbox';

/** Implemented in modules/opened-file/, for Android builds. Absent on iOS and in Expo Go. */
export interface OpenedFileModule {
  /** Rejects if the provider refuses the query. */
  getDisplayName(uri: string): Promise<string | null>;
  /** Returns true once for each activity that a file launched. */
  claimLaunchIntent(): boolean;
}

const FALLBACK_FILE_NAME = 'Shared file.pdf';

/** Excludes Expo Go's own links, and `file:` URIs that could name the app's private files. */
function isIncomingUri(uri: string): boolean {
  return uri.startsWith('content://') || isInboxUri(uri);
}

export function createIncomingFileSource(
  nativeModule = requireOptionalNativeModule<OpenedFileModule>('OpenedFile'),
): IncomingFileSource {
  const receivedUris: string[] = [];
  const undeliveredFiles: ExternalFile[] = [];
  let listener: ((file: ExternalFile) => void) | null = null;

  async function readFileName(uri: string): Promise<string | null> {
    if (isInboxUri(uri)) return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return nativeModule?.getDisplayName(uri) ?? null;
  }

  function deliverFiles(): void {
    if (listener) for (const file of undeliveredFiles.splice(0)) listener(file);
  }

  async function receiveUri(uri: string): Promise<void> {
    if (!isIncomingUri(uri)) return;
    receivedUris.push(uri);
    // A provider that refuses to name a file may still let it be read.
    const name = await readFileName(uri).catch(() => null);
    undeliveredFiles.push({ uri, name: name || FALLBACK_FILE_NAME, sizeBytes: null });
    deliverFiles();
  }

  /** Android has one launch per activity, and JavaScript can outlive an activity. */
  function claimLaunchUri(uri: string): boolean {
    return nativeModule ? nativeModule.claimLaunchIntent() : !receivedUris.includes(uri);
  }

  async function receiveLaunchUri(): Promise<void> {
    const uri = await Linking.getInitialURL();
    if (uri && claimLaunchUri(uri)) await receiveUri(uri);
    await clearInbox(receivedUris);
  }

  // Listens from the start, so that a file is not lost while the app is still opening its storage.
  Linking.addEventListener('url', ({ url }) => void receiveUri(url));

  return {
    subscribe(newListener) {
      listener = newListener;
      deliverFiles();
      receiveLaunchUri().catch((error: unknown) => console.warn('receiveLaunchUri:', error));
      return () => {
        if (listener === newListener) listener = null;
      };
    },
  };
}
