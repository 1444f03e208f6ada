/** A rectangle in fractions (0 to 1) of the displayed page, from its top left. */
export interface PageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const WHOLE_PAGE: PageRegion = { x: 0, y: 0, width: 1, height: 1 };

export interface PageImageRequest {
  storedFileName: string;
  pageIndex: number;
  /** The whole page if omitted. */
  region?: PageRegion;
  /** The length of the image's longer edge. */
  maxEdgePixels: number;
}

/** A JPEG of a page as displayed: cropped to the page box and turned by `/Rotate`. */
export interface PageImage {
  uri: string;
  readBytes(): Promise<Uint8Array>;
}

export type RenderErrorCode =
  'timeout' | 'byteBudgetExceeded' | 'sourceMissing' | 'processTerminated' | 'renderFailed';

export class RenderError extends Error {
  override readonly name = 'RenderError';

  constructor(
    readonly code: RenderErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function toRenderError(cause: unknown): RenderError {
  if (cause instanceof RenderError) return cause;
  return new RenderError('renderFailed', `renderPage: ${String(cause)}`, { cause });
}

export interface PageRenderer {
  /** Rejects with `RenderError`, or with `CancellationError` once `signal` is aborted. */
  renderPage(request: PageImageRequest, signal?: AbortSignal): Promise<PageImage>;
  /** Deletes the cached images of every file that is not in `storedFileNames`. */
  pruneCache(storedFileNames: readonly string[]): Promise<void>;
}
