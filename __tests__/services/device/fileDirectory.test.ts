import { existsSync, readdirSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Directory, Paths } from 'expo-file-system';

import { createFileDirectory } from '@/services/device/fileDirectory';
import { providedFiles, resetNativeFileSystem, writeDeviceFile } from '@/test/nativeFileSystem';

jest.mock('expo-file-system', () => require('@/test/nativeFileSystem').loadExpoFileSystem());

const BYTES = Uint8Array.of(10, 11, 12, 13, 14);
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';

const nativeDirectory = new Directory(Paths.document, 'sources');
const directory = createFileDirectory(nativeDirectory);

async function writeFile(name: string, ...chunks: Uint8Array[]): Promise<void> {
  const writer = await directory.createFile(name);
  chunks.forEach(writer.append);
  writer.close();
}

async function readFile(name: string, offset = 0, length?: number): Promise<Uint8Array> {
  const file = await directory.openFile(name);
  try {
    return file.readRange(offset, length ?? file.byteLength);
  } finally {
    file.close();
  }
}

function importUri(uri: string): Promise<void> {
  return directory.importFile({ uri, name: 'job.pdf', sizeBytes: null }, 'copy.pdf');
}

afterEach(resetNativeFileSystem);

describe.each([
  'with space.pdf',
  'no. #4?.pdf',
  '100%.pdf',
  'a%20b.pdf',
  '[final] a|b^c.pdf',
  "R&D + O'Neil (rev 2).pdf",
  'Łódź 目録 🖨.pdf',
  'export-id/Job [final]-audit.csv',
])('the file name %s', (name) => {
  it('is stored under that name', async () => {
    await writeFile(name, BYTES);

    expect(fileURLToPath(directory.getFileUri(name))).toBe(
      fileURLToPath(nativeDirectory.uri) + name,
    );
    expect(await readFile(name)).toEqual(BYTES);
  });

  it('is listed and deleted by that name', async () => {
    await writeFile(name, BYTES);
    expect(await directory.listFiles()).toEqual([
      { name, sizeBytes: 5, modifiedAtMs: expect.closeTo(Date.now(), -5) },
    ]);

    await directory.deleteFile(name);
    expect(readdirSync(fileURLToPath(nativeDirectory.uri))).toEqual([]);
  });
});

describe('createFile', () => {
  it('appends chunks in order', async () => {
    await writeFile('a', BYTES.subarray(0, 2), BYTES.subarray(2));

    expect(await readFile('a')).toEqual(BYTES);
  });

  it('truncates an existing file', async () => {
    await writeFile('a', BYTES);
    await writeFile('a', Uint8Array.of(1));

    expect(await readFile('a')).toEqual(Uint8Array.of(1));
  });
});

describe('openFile', () => {
  beforeEach(() => writeFile('a', BYTES));

  it('reads ranges in any order', async () => {
    const file = await directory.openFile('a');
    const ranges = [file.readRange(3, 2), file.readRange(0, 1)];
    file.close();

    expect(ranges).toEqual([Uint8Array.of(13, 14), Uint8Array.of(10)]);
  });

  it.each([
    [4, 2],
    [-1, 1],
    [0, -1],
    [NaN, 1],
  ])('rejects offset %d with length %d', async (offset, length) => {
    await expect(readFile('a', offset, length)).rejects.toThrow(RangeError);
  });

  it('throws on a short read', async () => {
    const file = await directory.openFile('a');
    truncateSync(fileURLToPath(directory.getFileUri('a')), 2);

    expect(() => file.readRange(0, 5)).toThrow('read 2 of 5 bytes');
    file.close();
  });

  it('rejects a missing file', async () => {
    await expect(directory.openFile('missing')).rejects.toThrow('no such file');
  });
});

describe('importFile', () => {
  it('copies from a content provider', async () => {
    providedFiles.set(CONTENT_URI, { bytes: BYTES });
    await importUri(CONTENT_URI);

    expect(await readFile('copy.pdf')).toEqual(BYTES);
  });

  it('copies from a content provider that streams through a pipe', async () => {
    providedFiles.set(CONTENT_URI, { bytes: BYTES, isPipe: true });
    await importUri(CONTENT_URI);

    expect(await readFile('copy.pdf')).toEqual(BYTES);
  });

  it('rejects when the provider has revoked access', async () => {
    await expect(importUri(CONTENT_URI)).rejects.toThrow('Permission Denial');
  });

  it.each(['tmp/app.dotgate-Inbox/Job #1.pdf', 'Documents/Inbox/Job #1.pdf'])(
    'moves the copy that iOS made at %s',
    async (relativePath) => {
      const uri = writeDeviceFile(relativePath, BYTES);
      await importUri(uri);

      expect(await readFile('copy.pdf')).toEqual(BYTES);
      expect(existsSync(fileURLToPath(uri))).toBe(false);
    },
  );

  it("leaves a user's original in place, even in a directory named Inbox", async () => {
    const uri = writeDeviceFile('../../../../Mobile Documents/Documents/Inbox/job.pdf', BYTES);
    await importUri(uri);

    expect(await readFile('copy.pdf')).toEqual(BYTES);
    expect(existsSync(fileURLToPath(uri))).toBe(true);
  });
});

it('lists no files before the directory exists', async () => {
  expect(await directory.listFiles()).toEqual([]);
});

it('deletes a missing file without an error', async () => {
  await expect(directory.deleteFile('export-id/missing')).resolves.toBeUndefined();
});

it('keeps a subdirectory that holds another file', async () => {
  await writeFile('export-id/a', BYTES);
  await writeFile('export-id/b', BYTES);
  await directory.deleteFile('export-id/a');

  expect(await readFile('export-id/b')).toEqual(BYTES);
});
