import type { FileDirectory } from '@/services/platform';
import { CancellationError, throwIfCancelled } from '@/utils/timeSlices';

import { BridgeClient } from './bridgeClient';
import type { OpenChannel } from './bridgeProtocol';
import { type CacheDirectory, ImageCache } from './imageCache';
import { type PageRenderer, RenderError, toRenderError } from './pageRenderer';
import { RenderQueue } from './renderQueue';

interface PageRendererDependencies {
  openChannel: OpenChannel;
  sourceFiles: Pick<FileDirectory, 'openFile'>;
  cacheFiles: CacheDirectory;
}

export function createPageRenderer({
  openChannel,
  sourceFiles,
  cacheFiles,
}: PageRendererDependencies): PageRenderer {
  const client = new BridgeClient(openChannel, sourceFiles);
  const cache = new ImageCache(cacheFiles);
  const queue = new RenderQueue(async (request, signal) => {
    const stopClient = () => client.stop(new CancellationError());
    signal.addEventListener('abort', stopClient);
    const jpegBytes = await client
      .renderJpeg(request)
      .finally(() => signal.removeEventListener('abort', stopClient));
    throwIfCancelled(signal);
    return cache.saveImage(request, jpegBytes);
  });

  return {
    async renderPage(request, signal) {
      try {
        const image = (await cache.findImage(request)) ?? (await queue.enqueue(request, signal));
        throwIfCancelled(signal);
        return image;
      } catch (error) {
        throw error instanceof CancellationError ? error : toRenderError(error);
      }
    },

    async pruneCache(storedFileNames) {
      const retainedNames = new Set(storedFileNames);
      const isDeleted = (storedFileName: string) => !retainedNames.has(storedFileName);
      const error = new RenderError('sourceMissing', 'pruneCache: the source file was deleted');
      queue.rejectJobs((request) => isDeleted(request.storedFileName), error);
      // An open handle would keep the deleted file's disk space in use.
      if (client.storedFileName !== undefined && isDeleted(client.storedFileName)) {
        client.stop(error);
      }
      await cache.deleteImages(isDeleted);
    },
  };
}
