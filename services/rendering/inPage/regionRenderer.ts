import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Size } from '@/domain/pageProjection';
import type { RenderCommand } from '@/services/rendering/bridgeProtocol';
import { type PageRegion, WHOLE_PAGE } from '@/services/rendering/pageRenderer';

import { cropRaster, decodeJpeg, drawPage, getRegionScale, retainPage } from './drawing';
import { openDocument, startWorker } from './pdfDocument';
import type { RangeReader } from './rangeReader';

const RASTER_EDGE_PIXELS = 1536;
const MAX_RASTER_COUNT = 64;
/** An image up to this size is always cropped from the raster, even if that enlarges it. */
const MAX_THUMBNAIL_EDGE_PIXELS = 256;

/**
 * Decoding a page's images takes most of a render, whatever the region. So a page is rendered once
 * to a raster, and every image that needs no more detail is cropped from that.
 */
export class RegionRenderer {
  private readonly worker = startWorker();
  private document: { id: number; task: PDFDocumentLoadingTask } | undefined;
  private retained: { page: PDFPageProxy; release(): void } | undefined;
  /** Base64 JPEGs by file and page, least recently used first. */
  private readonly rasters = new Map<string, string>();

  /** Resolves to a base64 JPEG. */
  async renderRegion(command: RenderCommand, reader: RangeReader): Promise<string> {
    const { region, maxEdgePixels } = command;
    const page = await this.loadPage(command, reader);
    if (!isWithinRasterDetail(command, page.getViewport({ scale: 1 }))) {
      return this.drawRetainedPage(page, region, maxEdgePixels);
    }
    const raster = await decodeJpeg(await this.loadRaster(command, page));
    const jpegBase64 = cropRaster(raster, region, maxEdgePixels);
    raster.close();
    return jpegBase64;
  }

  private async loadPage(command: RenderCommand, reader: RangeReader): Promise<PDFPageProxy> {
    if (this.document?.id !== command.documentId) {
      this.retained?.release();
      this.retained = undefined;
      await this.document?.task.destroy();
      const task = openDocument(this.worker, command.byteLength, reader);
      this.document = { id: command.documentId, task };
    }
    return (await this.document.task.promise).getPage(command.pageIndex);
  }

  /** Retains the last page drawn, so that zooming into it decodes no image again. */
  private drawRetainedPage(page: PDFPageProxy, region: PageRegion, maxEdgePixels: number) {
    if (this.retained?.page !== page) {
      this.retained?.release();
      this.retained = { page, release: retainPage(page) };
    }
    return drawPage(page, region, maxEdgePixels);
  }

  private async loadRaster(command: RenderCommand, page: PDFPageProxy): Promise<string> {
    const key = `${command.fileKey}/${command.pageIndex}`;
    const raster =
      this.rasters.get(key) ?? (await this.drawRetainedPage(page, WHOLE_PAGE, RASTER_EDGE_PIXELS));
    this.rasters.delete(key);
    this.rasters.set(key, raster);
    const [oldestKey = key] = this.rasters.keys();
    if (this.rasters.size > MAX_RASTER_COUNT) this.rasters.delete(oldestKey);
    return raster;
  }
}

function isWithinRasterDetail({ region, maxEdgePixels }: RenderCommand, pageSize: Size): boolean {
  return (
    maxEdgePixels <= MAX_THUMBNAIL_EDGE_PIXELS ||
    getRegionScale(pageSize, region, maxEdgePixels) <=
      getRegionScale(pageSize, WHOLE_PAGE, RASTER_EDGE_PIXELS)
  );
}
