import {
  MAX_FORM_DEPTH,
  MAX_FORM_INVOCATION_COUNT,
  MAX_PAGE_CONTENT_BYTES,
  MAX_PLACEMENT_COUNT,
  MAX_REPAIR_BYTES,
  MAX_SAVED_STATE_COUNT,
  PdfReadError,
  type ReaderLimit,
} from './pdfReader';

const MAXIMUMS: Record<ReaderLimit, number> = {
  formDepth: MAX_FORM_DEPTH,
  savedStateCount: MAX_SAVED_STATE_COUNT,
  pageContentBytes: MAX_PAGE_CONTENT_BYTES,
  formInvocationCount: MAX_FORM_INVOCATION_COUNT,
  placementCount: MAX_PLACEMENT_COUNT,
  repairBytes: MAX_REPAIR_BYTES,
};

export function checkLimit(limit: ReaderLimit, value: number): void {
  if (value <= MAXIMUMS[limit]) return;
  throw new PdfReadError(
    { code: 'limitExceeded', limit },
    `${limit} ${value} exceeds the maximum of ${MAXIMUMS[limit]}`,
  );
}

/** A running total that throws `limitExceeded` once it passes its limit. */
export class LimitCounter {
  total = 0;

  constructor(readonly limit: ReaderLimit) {}

  add(amount: number): void {
    this.total += amount;
    checkLimit(this.limit, this.total);
  }
}
