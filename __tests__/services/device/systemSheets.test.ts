import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { filePicker, fileSharer } from '@/services/device/systemSheets';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ASSET = { uri: 'content://provider/document/7', name: '100% #1.pdf', lastModified: 0 };
const EXPORT_FILE = { uri: 'file:///cache/Job%20%231-audit.csv', mimeType: 'text/csv' } as const;

/** Expo derives `code` from the name of the native exception class. */
function createNativeError(code: string): Error {
  return Object.assign(new Error('Call to function has been rejected.'), { code });
}

describe('pickPdf', () => {
  it('asks for a PDF, without a copy on the main thread', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await filePicker.pickPdf();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: 'application/pdf',
      copyToCacheDirectory: false,
    });
  });

  it.each([
    [2048, 2048],
    [undefined, null],
  ])('returns the file with size %s as sizeBytes %s', async (size, sizeBytes) => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size }] });

    expect(await filePicker.pickPdf()).toEqual({ uri: ASSET.uri, name: ASSET.name, sizeBytes });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickPdf()).toBeNull();
  });

  it('returns null for an empty selection', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [] });

    expect(await filePicker.pickPdf()).toBeNull();
  });

  it('returns null while the picker is already open', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

    expect(await filePicker.pickPdf()).toBeNull();
  });

  it('rejects with any other error', async () => {
    const error = createNativeError('ERR_FAILED_TO_READ_DOCUMENT');
    jest.mocked(getDocumentAsync).mockRejectedValue(error);

    await expect(filePicker.pickPdf()).rejects.toBe(error);
  });
});

describe('shareFile', () => {
  it('passes the encoded URI and the MIME type', async () => {
    jest.mocked(shareAsync).mockResolvedValue();
    await fileSharer.shareFile(EXPORT_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(EXPORT_FILE.uri, { mimeType: 'text/csv' });
  });

  it('resolves while the share sheet is already open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(createNativeError('ERR_SHARING_IN_PROGRESS'));

    await expect(fileSharer.shareFile(EXPORT_FILE)).resolves.toBeUndefined();
  });

  it('rejects with any other error', async () => {
    const error = createNativeError('ERR_SHARING_FAILED');
    jest.mocked(shareAsync).mockRejectedValue(error);

    await expect(fileSharer.shareFile(EXPORT_FILE)).rejects.toBe(error);
  });
});
