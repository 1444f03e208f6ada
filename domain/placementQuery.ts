import { BANDS } from './bands';

export const PLACEMENT_FILTERS = ['all', ...BANDS] as const;
export type PlacementFilter = (typeof PLACEMENT_FILTERS)[number];

/**
 * - `page`: paint order.
 * - `dpi`: ascending `minDpi`, unmeasured last.
 * - `name`: natural order of `resourceName` (Im2 before Im10), ignoring case.
 *
 * Ties are in paint order.
 */
export const PLACEMENT_SORTS = ['page', 'dpi', 'name'] as const;
export type PlacementSort = (typeof PLACEMENT_SORTS)[number];

export interface PlacementQuery {
  filter: PlacementFilter;
  sort: PlacementSort;
  /** Restricts the result to one image (see `getImageKey`). */
  imageKey?: string;
}
