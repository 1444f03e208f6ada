import { test as base } from '@playwright/test';
import { decode } from 'jpeg-js';

import type { Point } from '@/domain/matrix';
import type { OpenChannel } from '@/services/rendering/bridgeProtocol';
import { createPageRenderer } from '@/services/rendering/createPageRenderer';
import type { PageImageRequest } from '@/services/rendering/pageRenderer';
import { createMemoryFileDirectory, type MemoryFile } from '@/test/memoryFileDirectory';

import { createChannelOpener, type WebViewPlatform } from './rendererChannel';

export interface DecodedImage {
  width: number;
  height: number;
  /** `point` is in fractions of the image. */
  getColor(point: Point): number[];
  getColorName(point: Point): string;
}

type RenderPdf = (
  pdfBytes: Uint8Array,
  request?: Partial<Omit<PageImageRequest, 'storedFileName'>>,
) => Promise<DecodedImage>;

const COLORS_BY_NAME = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
/** Allows for JPEG compression. */
const CHANNEL_TOLERANCE = 24;

export function isColorNear(actual: readonly number[], expected: readonly number[]): boolean {
  return actual.every(
    (value, index) => Math.abs(value - (expected[index] ?? 0)) <= CHANNEL_TOLERANCE,
  );
}

function decodeImage(jpegBytes: Uint8Array): DecodedImage {
  const { width, height, data } = decode(jpegBytes, { useTArray: true });
  function getColor({ x, y }: Point): number[] {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(offset, offset + 3)];
  }
  function getColorName(point: Point): string {
    const color = getColor(point);
    const match = Object.entries(COLORS_BY_NAME).find(([, named]) => isColorNear(color, named));
    return color.length === 3 && match ? match[0] : `rgb(${color.join()})`;
  }
  return { width, height, getColor, getColorName };
}

/** Runs the production renderer against the generated page in Chromium. */
async function provideRenderer(
  openChannel: OpenChannel,
  provide: (renderPdf: RenderPdf) => Promise<void>,
): Promise<void> {
  const files = new Map<string, MemoryFile>();
  const namesByBytes = new Map<Uint8Array, string>();
  const renderer = createPageRenderer({
    openChannel,
    sourceFiles: createMemoryFileDirectory({ files }),
    cacheFiles: createMemoryFileDirectory(),
  });

  await provide(async (bytes, request) => {
    const storedFileName = namesByBytes.get(bytes) ?? `${files.size}.pdf`;
    namesByBytes.set(bytes, storedFileName);
    files.set(storedFileName, { bytes, modifiedAtMs: 0 });
    const defaults = { storedFileName, pageIndex: 1, maxEdgePixels: 640 };
    const image = await renderer.renderPage({ ...defaults, ...request });
    return decodeImage(await image.readBytes());
  });
  await renderer.pruneCache([]);
}

export const test = base.extend<
  { platform: WebViewPlatform; renderPdf: RenderPdf },
  { renderInSharedPage: RenderPdf }
>({
  platform: ['android', { option: true }],
  renderPdf: ({ context, platform }, provide) =>
    provideRenderer(createChannelOpener(context, platform), provide),
  // Saves starting a page for each test.
  renderInSharedPage: [
    async ({ browser }, provide) =>
      provideRenderer(createChannelOpener(await browser.newContext()), provide),
    { scope: 'worker' },
  ],
});
