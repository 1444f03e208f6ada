import { PAGE_ROTATIONS, type PageBox, type PageGeometry } from '@/domain/page';

import { findAttributeOwner, type PageNode } from './pageTree';
import { isReal, isSpecified, toBox } from './pdfObjects';

/** Viewers assume US Letter for a page without a valid MediaBox. */
const DEFAULT_BOX: PageBox = { left: 0, bottom: 0, right: 612, top: 792 };

export function createDefaultGeometry(pageIndex: number): PageGeometry {
  return { pageIndex, box: DEFAULT_BOX, rotation: 0 };
}

/** Returns the points per user space unit, or null if `/UserUnit` is malformed. */
export function readUserUnit(page: PageNode): number | null {
  if (!isSpecified(page.dict, 'UserUnit')) return 1;
  const userUnit = page.dict.get('UserUnit');
  return isReal(userUnit) && userUnit > 0 ? userUnit : null;
}

function hasArea(box: PageBox | null): box is PageBox {
  return box !== null && box.right > box.left && box.top > box.bottom;
}

function readVisibleBox(page: PageNode): PageBox {
  const declaredMediaBox = toBox(findAttributeOwner(page, 'MediaBox').getArray('MediaBox'));
  const mediaBox = hasArea(declaredMediaBox) ? declaredMediaBox : DEFAULT_BOX;
  const cropBox = toBox(findAttributeOwner(page, 'CropBox').getArray('CropBox')) ?? mediaBox;
  const intersection = {
    left: Math.max(mediaBox.left, cropBox.left),
    bottom: Math.max(mediaBox.bottom, cropBox.bottom),
    right: Math.min(mediaBox.right, cropBox.right),
    top: Math.min(mediaBox.top, cropBox.top),
  };
  return hasArea(intersection) ? intersection : mediaBox;
}

export function readPageGeometry(page: PageNode, pageIndex: number): PageGeometry {
  const { left, bottom, right, top } = readVisibleBox(page);
  const scale = readUserUnit(page) ?? 1;
  const degrees = findAttributeOwner(page, 'Rotate').get('Rotate');
  const normalizedDegrees = isReal(degrees) ? ((degrees % 360) + 360) % 360 : 0;
  return {
    pageIndex,
    box: { left: left * scale, bottom: bottom * scale, right: right * scale, top: top * scale },
    rotation: PAGE_ROTATIONS.find((rotation) => rotation === normalizedDegrees) ?? 0,
  };
}
