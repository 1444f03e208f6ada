import { readdirSync } from 'node:fs';

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createAuditDraft, saveAuditDraft } from '@/services/audits/importAudit';
import { openStorage } from '@/services/audits/openStorage';
import { createDeviceServices } from '@/services/device/deviceServices';
import {
  CONTAINER_PATH,
  providedFiles,
  resetNativeFileSystem,
  writeDeviceFile,
} from '@/test/nativeFileSystem';
import { PdfBuilder } from '@/test/pdfBuilder';
import { createSqlJsDatabase, type SqlJsDatabase } from '@/test/sqlJsConnection';

jest.mock('expo-file-system', () => require('@/test/nativeFileSystem').loadExpoFileSystem());
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { execute, query, close } = await mockDatabase.openConnection();
    return { execAsync: execute, getAllAsync: query, closeAsync: close };
  },
}));
jest.mock('react-native-webview', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PICKED_FILE = { uri: 'content://provider/document/7', name: 'Job.pdf', sizeBytes: null };

let mockDatabase: SqlJsDatabase;

function createPdf(): Uint8Array {
  const builder = new PdfBuilder();
  const imageRef = builder.addImage({ width: 1500, height: 1500 });
  builder.addPage({
    content: '800 0 0 800 0 0 cm /Im1 Do',
    resources: `/XObject << /Im1 ${imageRef} >>`,
  });
  return builder.build();
}

async function importPickedFile(): Promise<string> {
  const services = createDeviceServices();
  await openStorage(services);
  return saveAuditDraft(services, await createAuditDraft(services, PICKED_FILE), {
    jobName: 'Job',
  });
}

beforeEach(() => {
  providedFiles.set(PICKED_FILE.uri, { bytes: createPdf() });
  mockDatabase = createSqlJsDatabase();
});

afterEach(resetNativeFileSystem);

it('imports a PDF and finds its audit after a restart', async () => {
  const auditId = await importPickedFile();
  const restartedServices = createDeviceServices();
  await openStorage(restartedServices);

  expect(await restartedServices.auditRepository.getAudit(auditId)).toMatchObject({
    gateState: 'blocked',
    minEffectiveDpi: 135,
  });
});

it('keeps the private copy in the document directory, which is excluded from backup', async () => {
  await importPickedFile();

  expect(readdirSync(`${CONTAINER_PATH}/Documents/sources`)).toHaveLength(1);
});

it.each([
  ['Android stream copy', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
  ['Android file handle', "Unable to write to a file handle: 'No space left on device'"],
  ['iOS copy', '“a.pdf” couldn’t be copied to “sources” because there isn’t enough space.'],
  ['iOS write', 'You can’t save the file “a.pdf” because the volume “User” is out of space.'],
])('reports a full disk from the %s error', async (_, reason) => {
  const services = createDeviceServices();
  const error = new Error(
    `Call to function 'FileSystemFile.copy' has been rejected.\n→ Caused by: ${reason}`,
  );
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(error);

  await expect(createAuditDraft(services, PICKED_FILE)).rejects.toMatchObject({ code: 'diskFull' });
});

it('reads the report font from the local copy of its asset', async () => {
  const localUri = writeDeviceFile('Library/Caches/ExponentAsset-1.ttf', Uint8Array.of(0, 1, 0, 0));
  const asset = Object.assign(new Asset({ name: 'Inter', type: 'ttf', uri: '' }), {
    localUri,
    downloaded: true,
  });
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce(asset);

  expect(await createDeviceServices().loadReportFont()).toEqual(Uint8Array.of(0, 1, 0, 0));
});
