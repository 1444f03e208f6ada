/** A normalized rectangle in page space: points, with the y axis pointing up. */
export interface PageBox {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

export const PAGE_ROTATIONS = [0, 90, 180, 270] as const;
export type PageRotation = (typeof PAGE_ROTATIONS)[number];

export interface PageGeometry {
  /** 1-based. */
  pageIndex: number;
  /** CropBox intersected with MediaBox, multiplied by `/UserUnit`. */
  box: PageBox;
  /** Clockwise degrees by which the page is turned for display. */
  rotation: PageRotation;
}
