/** Typed access to PDF objects, whose types the file does not guarantee. */
import { strFromU8, strToU8 } from 'fflate';

import { IDENTITY_MATRIX, type Matrix, multiplyMatrices } from '@/domain/matrix';
import type { PageBox } from '@/domain/page';

import { Dict, Name, Ref } from './pdfjs';

/** The largest real number in a PDF (ISO 32000-1, annex C). */
const MAX_REAL = 3.403e38;
const NON_ASCII = /[\x80-\xff]/;

export function isReal(value: unknown): value is number {
  return typeof value === 'number' && Math.abs(value) <= MAX_REAL;
}

export function toPositiveInteger(value: unknown): number | null {
  return typeof value === 'number' && Number.isSafeInteger(value) && value > 0 ? value : null;
}

export function toName(value: unknown): string | null {
  return value instanceof Name ? value.name : null;
}

export function toDict(value: unknown): Dict | null {
  return value instanceof Dict ? value : null;
}

/** Null is the same as an absent entry (ISO 32000, 7.3.7). Some editors write it as `0 0 R`. */
export function isAbsent(value: unknown): boolean {
  return value === undefined || value === null || (value instanceof Ref && value.num === 0);
}

/** True if the entry has a value or refers to a lost object, where a default would be a guess. */
export function isSpecified(dict: Dict, key: string): boolean {
  return !isAbsent(dict.getRaw(key));
}

/** Returns the elements of a value that may be an array, a single element or absent. */
export function toList(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return isAbsent(value) ? [] : [value];
}

/** Reads the bytes of a name as UTF-8. */
export function decodeName(name: string): string {
  return NON_ASCII.test(name) ? strFromU8(strToU8(name, true)) : name;
}

/** Returns "12 0", or an empty string for a direct object. */
export function getObjectRef({ objId }: Dict): string {
  if (!objId) return '';
  return objId.endsWith('R') ? `${objId.slice(0, -1)} 0` : objId.replace('R', ' ');
}

function isMatrix(value: unknown): value is Matrix {
  return Array.isArray(value) && value.length === 6 && value.every(isReal);
}

/** Returns null unless `value` is six numbers within the range of a real. */
export function toMatrix(value: unknown): Matrix | null {
  return isMatrix(value) ? value : null;
}

/** Returns the dictionary's `/Matrix`, or null if it is malformed. */
export function readMatrixEntry(dict: Dict): Matrix | null {
  return isSpecified(dict, 'Matrix') ? toMatrix(dict.getArray('Matrix')) : IDENTITY_MATRIX;
}

/** Multiplies matrices, of which null stands for an unknown one. */
export function concatenateMatrices(first: Matrix | null, second: Matrix | null): Matrix | null {
  return first && second && multiplyMatrices(first, second);
}

/** Normalizes a rectangle, which may name any two opposite corners (ISO 32000, 7.9.5). */
export function toBox(value: unknown): PageBox | null {
  const [x1, y1, x2, y2] = toList(value);
  if (!isReal(x1) || !isReal(y1) || !isReal(x2) || !isReal(y2)) return null;
  return {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
}
