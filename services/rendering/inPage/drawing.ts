import { toByteArray } from 'base64-js';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Size } from '@/domain/pageProjection';
import type { PageRegion } from '@/services/rendering/pageRenderer';

const JPEG_QUALITY = 0.88;
/** Bounds the scale of a tiny region, at which pdf.js's pattern and mask canvases would be huge. */
const MAX_PAGE_EDGE_PIXELS = 32_768;

/** Returns the factor that gives `region` of `pageSize` a longer edge of `maxEdgePixels`. */
export function getRegionScale(pageSize: Size, region: PageRegion, maxEdgePixels: number): number {
  return Math.min(
    maxEdgePixels / Math.max(region.width * pageSize.width, region.height * pageSize.height),
    MAX_PAGE_EDGE_PIXELS / Math.max(pageSize.width, pageSize.height),
  );
}

/**
 * Returns a canvas for `region` of a page, and the transform from page coordinates (0 to
 * `pageSize`) that makes the region fill it exactly.
 */
function createRegionCanvas(pageSize: Size, region: PageRegion, maxEdgePixels: number) {
  const scale = getRegionScale(pageSize, region, maxEdgePixels);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(region.width * pageSize.width * scale));
  canvas.height = Math.max(1, Math.round(region.height * pageSize.height * scale));
  const fullWidth = canvas.width / region.width;
  const fullHeight = canvas.height / region.height;
  const transform: [number, number, number, number, number, number] = [
    fullWidth / pageSize.width,
    0,
    0,
    fullHeight / pageSize.height,
    -region.x * fullWidth,
    -region.y * fullHeight,
  ];
  return { canvas, transform };
}

/** Returns base64. `toBlob` waits for idle time, which a hidden page may never get. */
function encodeAndRelease(canvas: HTMLCanvasElement): string {
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  // WebKit limits total canvas memory, and frees it late otherwise.
  canvas.width = canvas.height = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** Renders `region` of `page` with pdf.js, and returns a base64 JPEG. */
export async function drawPage(
  page: PDFPageProxy,
  region: PageRegion,
  maxEdgePixels: number,
): Promise<string> {
  const scale = getRegionScale(page.getViewport({ scale: 1 }), region, maxEdgePixels);
  const viewport = page.getViewport({ scale });
  const { canvas, transform } = createRegionCanvas(viewport, region, maxEdgePixels);
  // The print intent selects the layers and annotations that are measured. It also needs no
  // animation frames, which a hidden WebView does not get.
  await page.render({ canvas, viewport, transform, intent: 'print' }).promise;
  return encodeAndRelease(canvas);
}

/**
 * Keeps the decoded images of `page` in memory until the returned function is called. pdf.js frees
 * them when the page's last print render ends, so this starts one and leaves it paused.
 */
export function retainPage(page: PDFPageProxy): () => void {
  const task = page.render({
    canvas: document.createElement('canvas'),
    viewport: page.getViewport({ scale: 1 }),
    intent: 'print',
  });
  task.onContinue = () => undefined;
  // It rejects when cancelled. Any other failure also rejects the page's real render.
  task.promise.catch(() => undefined);
  return () => task.cancel();
}

export function decodeJpeg(jpegBase64: string): Promise<ImageBitmap> {
  const bytes = new Uint8Array(toByteArray(jpegBase64));
  return createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
}

/** Copies `region` of an already rendered page, and returns a base64 JPEG. */
export function cropRaster(raster: ImageBitmap, region: PageRegion, maxEdgePixels: number): string {
  const { canvas, transform } = createRegionCanvas(raster, region, maxEdgePixels);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('cropRaster: getContext("2d") returned null');
  context.imageSmoothingQuality = 'high';
  context.setTransform(...transform);
  context.drawImage(raster, 0, 0);
  return encodeAndRelease(canvas);
}
