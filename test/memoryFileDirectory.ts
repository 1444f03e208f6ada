import type { ExternalFile, FileDirectory } from '@/services/platform';

import { createMemoryByteSource } from './memoryByteSource';

/** The files outside the app, by URI. */
export type ExternalFiles = Map<string, Uint8Array>;

export interface MemoryFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

interface MemoryFileDirectoryOptions {
  baseUri?: string;
  /** The directory's contents by name. Pass the same map again to simulate a restart. */
  files?: Map<string, MemoryFile>;
  externalFiles?: ExternalFiles;
}

export function registerExternalFile(
  externalFiles: ExternalFiles,
  name: string,
  bytes: Uint8Array,
): ExternalFile {
  const uri = `external:///${externalFiles.size}/${encodeURIComponent(name)}`;
  externalFiles.set(uri, bytes);
  return { uri, name, sizeBytes: bytes.length };
}

function getContents<Contents>(files: Map<string, Contents>, key: string): Contents {
  const contents = files.get(key);
  if (!contents) throw new Error(`ENOENT: no such file: ${key}`);
  return contents;
}

export function createMemoryFileDirectory({
  baseUri = 'memory:///',
  files = new Map(),
  externalFiles = new Map(),
}: MemoryFileDirectoryOptions = {}): FileDirectory {
  function storeFile(name: string, bytes: Uint8Array): MemoryFile {
    const file = { bytes, modifiedAtMs: Date.now() };
    files.set(name, file);
    return file;
  }

  return {
    async importFile({ uri }, name) {
      storeFile(name, new Uint8Array(getContents(externalFiles, uri)));
    },
    async createFile(name) {
      let buffer = new Uint8Array();
      const file = storeFile(name, buffer);
      return {
        append(bytes) {
          const byteLength = file.bytes.length + bytes.length;
          if (byteLength > buffer.length) {
            buffer = new Uint8Array(byteLength * 2);
            buffer.set(file.bytes);
          }
          buffer.set(bytes, file.bytes.length);
          file.bytes = buffer.subarray(0, byteLength);
        },
        close() {
          file.bytes = file.bytes.slice();
        },
      };
    },
    async openFile(name) {
      return createMemoryByteSource(getContents(files, name).bytes);
    },
    async listFiles() {
      return [...files].map(([name, { bytes, modifiedAtMs }]) => ({
        name,
        sizeBytes: bytes.length,
        modifiedAtMs,
      }));
    },
    async deleteFile(name) {
      files.delete(name);
    },
    getFileUri: (name) => baseUri + name.split('/').map(encodeURIComponent).join('/'),
  };
}
