import { ImageCache, MAX_CACHE_BYTES, MAX_CACHE_FILE_COUNT } from '@/services/rendering/imageCache';
import type { PageImageRequest } from '@/services/rendering/pageRenderer';
import { createMemoryFileDirectory, type MemoryFile } from '@/test/memoryFileDirectory';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

function createRequest(pageIndex: number, overrides?: Partial<PageImageRequest>) {
  return { storedFileName: 'a.pdf', pageIndex, maxEdgePixels: 64, ...overrides };
}

function createCache() {
  const files = new Map<string, MemoryFile>();
  const directory = createMemoryFileDirectory({ files });
  return { files, directory, cache: new ImageCache(directory) };
}

test('finds a saved image after a restart', async () => {
  const { cache, directory } = createCache();
  await cache.saveImage(createRequest(1), JPEG_BYTES);
  const image = await new ImageCache(directory).findImage(createRequest(1));
  expect(await image?.readBytes()).toEqual(JPEG_BYTES);
});

test.each<Partial<PageImageRequest>>([
  { storedFileName: 'b.pdf' },
  { pageIndex: 2 },
  { maxEdgePixels: 128 },
  { region: { x: 0, y: 0, width: 0.5, height: 1 } },
])('misses a request that differs in %j', async (difference) => {
  const { cache } = createCache();
  await cache.saveImage(createRequest(1), JPEG_BYTES);
  expect(await cache.findImage(createRequest(1, difference))).toBeNull();
});

test('misses an image whose file the system has deleted', async () => {
  const { cache, files } = createCache();
  await cache.saveImage(createRequest(1), JPEG_BYTES);
  files.clear();
  expect(await cache.findImage(createRequest(1))).toBeNull();
});

test('misses an image whose file is empty', async () => {
  const { cache } = createCache();
  await cache.saveImage(createRequest(1), new Uint8Array());
  expect(await cache.findImage(createRequest(1))).toBeNull();
});

test('evicts the least recently used image past the size limit', async () => {
  const { cache } = createCache();
  const largeBytes = new Uint8Array(MAX_CACHE_BYTES * 0.4);
  await cache.saveImage(createRequest(1), largeBytes);
  await cache.saveImage(createRequest(2), largeBytes);
  await cache.findImage(createRequest(1));
  await cache.saveImage(createRequest(3), largeBytes);
  const images = await Promise.all([1, 2, 3].map((index) => cache.findImage(createRequest(index))));
  expect(images.map((image) => image !== null)).toEqual([true, false, true]);
});

test('limits the number of files', async () => {
  const { cache, files } = createCache();
  for (let pageIndex = 1; pageIndex <= MAX_CACHE_FILE_COUNT + 5; pageIndex += 1) {
    await cache.saveImage(createRequest(pageIndex), JPEG_BYTES);
  }
  expect(files.size).toBe(MAX_CACHE_FILE_COUNT);
});

test('leaves no file after a failed write', async () => {
  const { directory, files } = createCache();
  const cache = new ImageCache({
    ...directory,
    createFile: async (name) => ({
      ...(await directory.createFile(name)),
      append() {
        throw new Error('ENOSPC');
      },
    }),
  });
  await expect(cache.saveImage(createRequest(1), JPEG_BYTES)).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});
