import { Directory, File, FileMode } from 'expo-file-system';

import type { FileDirectory, FileEntry, OpenFile } from '@/services/platform';

import { isInboxUri } from './inbox';

function openForReading(file: File): OpenFile {
  const handle = file.open(FileMode.ReadOnly);
  const byteLength = file.size;
  return {
    byteLength,
    readRange(offset, length) {
      // On iOS a negative offset terminates the process, and a read past the end is only short.
      if (!(offset >= 0 && length >= 0 && offset + length <= byteLength)) {
        throw new RangeError(
          `readRange: offset ${offset} + length ${length} is outside byteLength ${byteLength}`,
        );
      }
      handle.offset = offset;
      const bytes = handle.readBytes(length);
      if (bytes.length !== length) {
        throw new Error(`readRange: read ${bytes.length} of ${length} bytes at offset ${offset}`);
      }
      return bytes;
    },
    close: () => handle.close(),
  };
}

async function copyFile(source: File, destination: File): Promise<void> {
  await source.copy(destination);
  // Android copies nothing, and reports success, if the provider streams the file through a pipe.
  if (destination.size === 0) destination.write(await source.bytes());
}

function listEntries(directory: Directory, namePrefix = ''): FileEntry[] {
  return directory.list().flatMap((entry) => {
    const name = namePrefix + entry.name;
    if (entry instanceof Directory) return listEntries(entry, `${name}/`);
    return { name, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
  });
}

/** `directory` is created on the first write, and again if the system has purged it. */
export function createFileDirectory(directory: Directory): FileDirectory {
  // `new File(directory, name)` leaves "[", "]" and "|" unencoded, which Android's URI rejects.
  const getFileUri = (name: string) =>
    directory.uri + name.split('/').map(encodeURIComponent).join('/');

  return {
    async importFile({ uri }, name) {
      directory.create({ intermediates: true, idempotent: true });
      const source = new File(uri);
      const destination = new File(getFileUri(name));
      await (isInboxUri(uri) ? source.move(destination) : copyFile(source, destination));
    },
    async createFile(name) {
      const file = new File(getFileUri(name));
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    async openFile(name) {
      return openForReading(new File(getFileUri(name)));
    },
    async listFiles() {
      return directory.exists ? listEntries(directory) : [];
    },
    async deleteFile(name) {
      const file = new File(getFileUri(name));
      if (file.exists) file.delete();
      if (!name.includes('/')) return;
      const subdirectory = new Directory(getFileUri(name.slice(0, name.lastIndexOf('/'))));
      if (subdirectory.exists && subdirectory.list().length === 0) subdirectory.delete();
    },
    getFileUri,
  };
}
