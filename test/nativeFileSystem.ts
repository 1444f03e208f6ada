/**
 * The native half of expo-file-system, modeled on its Swift and Kotlin source, over a temporary
 * directory. Where the platforms differ it has the stricter behavior.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

interface ProvidedFile {
  bytes: Uint8Array;
  /** A pipe reports size 0, so Android's channel copy transfers nothing. */
  isPipe?: boolean;
}

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const ROOT_PATH = fs.mkdtempSync(path.join(os.tmpdir(), 'dotgate-device-'));
export const CONTAINER_PATH = path.join(ROOT_PATH, 'Containers/Data/Application/0A1B');

/** Android's content providers, by `content://` URI. */
export const providedFiles = new Map<string, ProvidedFile>();

export function resetNativeFileSystem(): void {
  providedFiles.clear();
  fs.rmSync(ROOT_PATH, { recursive: true, force: true });
}

/** Writes a file at `relativePath` from the app's container, and returns its URI. */
export function writeDeviceFile(relativePath: string, bytes: Uint8Array): string {
  const filePath = path.join(CONTAINER_PATH, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, bytes);
  return toUri(filePath);
}

function toUri(filePath: string): string {
  return pathToFileURL(filePath).href.replace(/[[\]|^]/g, encodeURIComponent);
}

/** Like `java.net.URI.create`, rejects the characters that RFC 2396 excludes from a path. */
function toPath(uri: string): string {
  if (/[ "<>[\\\]^`{|}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

class FileSystemPath {
  constructor(protected location: string) {}

  get uri() {
    return this.location;
  }

  get exists() {
    return fs.existsSync(toPath(this.uri));
  }

  validatePath() {}

  delete() {
    fs.rmSync(toPath(this.uri), { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return this.exists ? fs.statSync(toPath(this.uri)).size : null;
  }

  get lastModified() {
    return Math.floor(fs.statSync(toPath(this.uri)).mtimeMs);
  }

  create({ intermediates, overwrite }: CreateOptions) {
    if (intermediates) fs.mkdirSync(path.dirname(toPath(this.uri)), { recursive: true });
    fs.writeFileSync(toPath(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(toPath(this.uri), bytes);
  }

  async bytes() {
    if (this.uri.startsWith('file:')) return new Uint8Array(fs.readFileSync(toPath(this.uri)));
    const file = providedFiles.get(this.uri);
    if (!file) throw new Error(`java.lang.SecurityException: Permission Denial: ${this.uri}`);
    return file.bytes;
  }

  async copy(destination: FileSystemFile) {
    const bytes = providedFiles.get(this.uri)?.isPipe ? '' : await this.bytes();
    fs.writeFileSync(toPath(destination.uri), bytes, { flag: 'wx' });
  }

  async move(destination: FileSystemFile) {
    fs.renameSync(toPath(this.uri), toPath(destination.uri));
    this.location = destination.uri;
  }

  open(mode: string) {
    const descriptor = fs.openSync(toPath(this.uri), mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const readCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += readCount;
        return bytes.subarray(0, readCount);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends FileSystemPath {
  override get uri() {
    return this.location.replace(/\/?$/, '/');
  }

  create({ intermediates, idempotent }: CreateOptions) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    if (!this.exists) fs.mkdirSync(toPath(this.uri), { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(toPath(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: toUri(path.join(toPath(this.uri), entry.name)),
    }));
  }
}

/** The factory for `jest.mock('expo-file-system', …)`: its real JavaScript on the classes above. */
export function loadExpoFileSystem(): unknown {
  const spy = jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule');
  spy.mockReturnValue({
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    documentDirectory: toUri(path.join(CONTAINER_PATH, 'Documents/')),
    cacheDirectory: toUri(path.join(CONTAINER_PATH, 'Library/Caches/')),
  });
  const expoFileSystem = jest.requireActual('expo-file-system');
  spy.mockRestore();
  return expoFileSystem;
}
