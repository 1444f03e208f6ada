import type { Matrix } from '@/domain/matrix';

import {
  type PaintSlot,
  type PaintSource,
  type PaintState,
  PLAIN_PAINT_STATE,
} from './displayList';
import type { ResourceScope } from './resourceReader';

/** A pattern, soft mask group or font, whose images are listed once however often they repeat. */
export type Container =
  | { reason: 'patternImage' | 'softMaskGroup'; listedImages: Set<unknown> }
  | { reason: 'bitmapFont'; hasImage: boolean };

/** One running content stream. */
export interface Frame {
  /** Maps the stream's initial coordinate space to page space. */
  matrix: Matrix | null;
  scope: ResourceScope;
  isHidden: boolean;
  container: Container | null;
  /** The paint state that the stream inherits, and the frame that set it. */
  paintState: PaintState;
  parent: Frame | null;
}

/**
 * Returns the frame for a pattern cell or a soft mask group.
 * A font outranks a pattern, which outranks a group.
 */
export function enterContainer(frame: Frame, reason: 'patternImage' | 'softMaskGroup'): Frame {
  const outer = frame.container;
  const container: Container =
    outer?.reason === 'bitmapFont'
      ? outer
      : {
          reason: outer?.reason === 'patternImage' ? outer.reason : reason,
          listedImages: new Set(),
        };
  return { ...frame, container, paintState: PLAIN_PAINT_STATE };
}

/** Returns the source that `frame` inherits in `slot`, with the frame that selected it. */
export function findInheritedSource(
  frame: Frame,
  slot: PaintSlot,
): { source: PaintSource; frame: Frame } | null {
  const source = frame.paintState[slot];
  if (source === null || frame.parent === null) return null;
  return source === 'inherited'
    ? findInheritedSource(frame.parent, slot)
    : { source, frame: frame.parent };
}
