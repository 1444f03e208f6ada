import type { FileDirectory } from '@/services/platform';

import { type PageImage, type PageImageRequest, WHOLE_PAGE } from './pageRenderer';

export const MAX_CACHE_BYTES = 64_000_000;
/** Bounds the time that listing the directory takes. */
export const MAX_CACHE_FILE_COUNT = 1000;

export type CacheDirectory = Omit<FileDirectory, 'importFile'>;

const NAME_SEPARATOR = '_';

/** Requests for the same image have the same name. */
export function getCacheFileName(request: PageImageRequest): string {
  const { storedFileName, pageIndex, maxEdgePixels, region = WHOLE_PAGE } = request;
  const bounds = [region.x, region.y, region.width, region.height].map((fraction) =>
    Math.round(fraction * 1e6),
  );
  return `${storedFileName}${NAME_SEPARATOR}${[pageIndex, maxEdgePixels, ...bounds].join('-')}.jpg`;
}

function getStoredFileName(cacheFileName: string): string {
  return cacheFileName.slice(0, cacheFileName.lastIndexOf(NAME_SEPARATOR));
}

/** Rendered images on disk. The least recently used are evicted first. */
export class ImageCache {
  /** File sizes by name, least recently used first. */
  private index: Promise<Map<string, number>> | undefined;

  constructor(private readonly directory: CacheDirectory) {}

  /** Checks the file itself, because the system can clear a cache directory at any time. */
  async findImage(request: PageImageRequest): Promise<PageImage | null> {
    const name = getCacheFileName(request);
    const index = await this.loadIndex();
    if (!index.delete(name)) return null;
    const file = await this.directory.openFile(name).catch(() => null);
    if (file === null) return null;
    const { byteLength } = file;
    file.close();
    index.set(name, byteLength);
    // An empty file is left by a process that was killed before it wrote.
    return byteLength > 0 ? this.createImage(name) : null;
  }

  async saveImage(request: PageImageRequest, jpegBytes: Uint8Array): Promise<PageImage> {
    const name = getCacheFileName(request);
    const index = await this.loadIndex();
    await this.evictFor(jpegBytes.length, index);
    try {
      await this.writeFile(name, jpegBytes);
    } catch (error) {
      await this.directory.deleteFile(name);
      throw error;
    }
    index.set(name, jpegBytes.length);
    return this.createImage(name);
  }

  async deleteImages(isDeleted: (storedFileName: string) => boolean): Promise<void> {
    const index = await this.loadIndex();
    for (const name of [...index.keys()]) {
      if (!isDeleted(getStoredFileName(name))) continue;
      await this.directory.deleteFile(name);
      index.delete(name);
    }
  }

  private loadIndex(): Promise<Map<string, number>> {
    this.index ??= this.directory.listFiles().then(
      (files) => {
        files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
        return new Map(files.map(({ name, sizeBytes }) => [name, sizeBytes]));
      },
      (error: unknown) => {
        this.index = undefined;
        throw error;
      },
    );
    return this.index;
  }

  private async evictFor(newByteCount: number, index: Map<string, number>): Promise<void> {
    let totalByteCount = [...index.values()].reduce((sum, size) => sum + size, newByteCount);
    for (const [name, sizeBytes] of index) {
      if (totalByteCount <= MAX_CACHE_BYTES && index.size < MAX_CACHE_FILE_COUNT) return;
      index.delete(name);
      totalByteCount -= sizeBytes;
      await this.directory.deleteFile(name);
    }
  }

  private async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    const writer = await this.directory.createFile(name);
    try {
      writer.append(bytes);
    } finally {
      writer.close();
    }
  }

  private createImage(name: string): PageImage {
    return {
      uri: this.directory.getFileUri(name),
      readBytes: async () => {
        const file = await this.directory.openFile(name);
        try {
          return file.readRange(0, file.byteLength);
        } finally {
          file.close();
        }
      },
    };
  }
}
