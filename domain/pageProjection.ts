import { type Matrix, multiplyMatrices, type Point, transformUnitSquare } from './matrix';
import type { PageGeometry } from './page';

export interface Size {
  width: number;
  height: number;
}

/** Returns the page's size in points after `/Rotate`. */
export function getDisplaySize({ box, rotation }: PageGeometry): Size {
  const width = box.right - box.left;
  const height = box.top - box.bottom;
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps page space to display space: points from the rotated page's top left, y pointing down. */
function getDisplayMatrix({ box, rotation }: PageGeometry): Matrix {
  switch (rotation) {
    case 0:
      return [1, 0, 0, -1, -box.left, box.top];
    case 90:
      return [0, 1, 1, 0, -box.bottom, -box.left];
    case 180:
      return [-1, 0, 0, 1, box.right, -box.bottom];
    case 270:
      return [0, -1, -1, 0, box.top, box.right];
  }
}

/** Returns the four corners of a placement in display space. */
export function projectOutline(matrix: Matrix, page: PageGeometry): [Point, Point, Point, Point] {
  return transformUnitSquare(multiplyMatrices(matrix, getDisplayMatrix(page)));
}
