import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { RangeReader } from './rangeReader';

/** The bundled `workerEntry.ts`. The build script defines it. */
declare const WORKER_SOURCE: string;

/** Small, because opening a file with a flat page tree reads one chunk for every page. */
const RANGE_CHUNK_BYTES = 8192;

class RangeTransport extends PDFDataRangeTransport {
  private isAborted = false;

  constructor(
    byteLength: number,
    private readonly reader: RangeReader,
  ) {
    super(byteLength, null);
  }

  // There is no error path: the app destroys the page if a read fails.
  override requestDataRange(begin: number, end: number): void {
    void this.reader.readRange(begin, end - begin).then((bytes) => {
      if (!this.isAborted) this.onDataRange(begin, bytes);
    });
  }

  override abort(): void {
    this.isAborted = true;
  }
}

export function startWorker(): PDFWorker {
  const sourceUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  return PDFWorker.create({ port: new Worker(sourceUrl), verbosity: VerbosityLevel.ERRORS });
}

export function openDocument(
  worker: PDFWorker,
  byteLength: number,
  reader: RangeReader,
): PDFDocumentLoadingTask {
  return getDocument({
    worker,
    range: new RangeTransport(byteLength, reader),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableStream: true,
    disableAutoFetch: true,
    useSystemFonts: false,
    // These paths are keys of the worker's bundled resources.
    useWorkerFetch: true,
    cMapUrl: 'cmaps/',
    iccUrl: 'iccs/',
    standardFontDataUrl: 'standard_fonts/',
    wasmUrl: 'wasm/',
    verbosity: VerbosityLevel.ERRORS,
  });
}
