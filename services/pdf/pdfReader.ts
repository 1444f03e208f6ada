import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import type { ByteSource } from '@/services/platform';
import type { CancellationSignal } from '@/utils/timeSlices';

export const MAX_FORM_DEPTH = 64;
export const MAX_SAVED_STATE_COUNT = 10_000;
export const MAX_PAGE_CONTENT_BYTES = 256_000_000;
export const MAX_FORM_INVOCATION_COUNT = 2_000_000;
export const MAX_PLACEMENT_COUNT = 250_000;
export const MAX_REPAIR_BYTES = 256_000_000;

export type ReaderLimit =
  | 'formDepth'
  | 'savedStateCount'
  | 'pageContentBytes'
  | 'formInvocationCount'
  | 'placementCount'
  | 'repairBytes';

export type PdfReadFailure =
  | { code: 'notPdf' | 'corrupt' | 'passwordProtected' | 'encrypted' }
  | { code: 'limitExceeded'; limit: ReaderLimit };

export class PdfReadError extends Error {
  override readonly name = 'PdfReadError';

  constructor(
    readonly failure: PdfReadFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface PdfAnalysis {
  /** One entry for every page, in order. */
  pages: PageGeometry[];
  /** In page order and then paint order. */
  placements: PlacementFacts[];
}

export interface ReadProgress {
  pageCount: number;
  completedPageCount: number;
  placementCount: number;
  /** The page that was just measured. Null in the first report, which precedes page 1. */
  lastPage: { geometry: PageGeometry; placements: PlacementFacts[] } | null;
}

export interface ReadOptions {
  signal?: CancellationSignal;
  /** Called once the page count is known, and after each page. */
  onProgress?: (progress: ReadProgress) => void;
}

export interface PdfReader {
  /** Rejects with `PdfReadError`, `CancellationError`, or the error that `source` threw. */
  analyzePdf(source: ByteSource, options?: ReadOptions): Promise<PdfAnalysis>;
}
