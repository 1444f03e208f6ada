/**
 * What one content stream paints, in its own coordinate space. A form's list is recorded once
 * and replayed for each invocation. A null matrix is unknown, because its operands are malformed.
 */
import type { Matrix } from '@/domain/matrix';

import type { ImageFacts } from './imageFacts';
import type { Failure, Form, Shading, TilingPattern, Type3Font } from './resourceTypes';

/** A resource that has rows once for each page on which something is painted with it. */
export interface PaintSource {
  resource: TilingPattern | Shading | Type3Font | Failure;
  name: string;
}

/** Returns a value that is equal for each use of one resource. */
export function getUseKey({ resource, name }: PaintSource): unknown {
  return resource.kind === 'failure' ? `/${name}` : resource;
}

export const PAINT_SLOTS = ['fill', 'stroke', 'font'] as const;
export type PaintSlot = (typeof PAINT_SLOTS)[number];

/** Null is a plain color or font. A form starts with `inherited` in each slot. */
export type PaintState = Record<PaintSlot, PaintSource | 'inherited' | null>;

export const PLAIN_PAINT_STATE: PaintState = { fill: null, stroke: null, font: null };
export const INHERITED_PAINT_STATE: PaintState = {
  fill: 'inherited',
  stroke: 'inherited',
  font: 'inherited',
};

interface PlacedItem {
  name: string;
  matrix: Matrix | null;
  isHidden: boolean;
}

export type ImageItem = PlacedItem & { kind: 'image'; image: ImageFacts };
type FormItem = PlacedItem & { kind: 'form'; form: Form; paintState: PaintState };
export type SoftMaskItem = PlacedItem & { kind: 'softMask'; form: Form };

export type DisplayItem =
  | ImageItem
  | FormItem
  | SoftMaskItem
  | { kind: 'paint'; source: PaintSource; isHidden: boolean }
  | { kind: 'inheritedPaint'; slot: PaintSlot; isHidden: boolean }
  | (Failure & { name: string });

export type DisplayList = readonly DisplayItem[];
