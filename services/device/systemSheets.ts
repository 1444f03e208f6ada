import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FilePicker, FileSharer } from '@/services/platform';

/** Returns a rejection handler that turns the native error `code` into null. */
function ignoreErrorCode(code: string): (error: unknown) => null {
  return (error) => {
    if (error instanceof Object && 'code' in error && error.code === code) return null;
    throw error;
  };
}

/** A call while the picker is already open resolves like a cancellation. */
export const filePicker: FilePicker = {
  async pickPdf() {
    // With `copyToCacheDirectory` the module would copy the whole file on the main thread.
    const options = { type: 'application/pdf', copyToCacheDirectory: false };
    const result = await getDocumentAsync(options).catch(
      ignoreErrorCode('ERR_PICKING_IN_PROGRESS'),
    );
    const asset = result?.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};

/** On Android, a call while the share sheet is already open resolves like a cancellation. */
export const fileSharer: FileSharer = {
  async shareFile({ uri, mimeType }) {
    // Only Android reads `mimeType`. iOS derives the type from the file's extension.
    await shareAsync(uri, { mimeType }).catch(ignoreErrorCode('ERR_SHARING_IN_PROGRESS'));
  },
};
