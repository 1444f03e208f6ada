import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The bundled `workerEntry.ts`. The build script defines it. */
declare const WORKER_SOURCE: string;

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

const RANGE_CHUNK_BYTES = 16_384;

class RangeTransport extends PDFDataRangeTransport {
  private isAborted = false;

  constructor(
    byteLength: number,
    private readonly readRange: ReadRange,
  ) {
    super(byteLength, null);
  }

  // There is no error path: the app destroys the page if a read fails.
  override requestDataRange(begin: number, end: number): void {
    void this.readRange(begin, end - begin).then((bytes) => {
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
  readRange: ReadRange,
): PDFDocumentLoadingTask {
  return getDocument({
    worker,
    range: new RangeTransport(byteLength, readRange),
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
