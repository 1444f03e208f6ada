import { IDENTITY_MATRIX, type Matrix } from '@/domain/matrix';

import type { ContentScanner } from './contentScanner';
import { concatenateMatrices, toMatrix } from './pdfObjects';

/** Bounds memory and recursion in content that never restores its state. */
const MAX_UNPARSED_COUNT = 32;

/**
 * The current transformation matrix, as the `cm` operators that form it. Illustrator writes one
 * for nearly every path, so their operands are parsed only when an image depends on them.
 */
export interface TransformChain {
  /** Null once `matrix` is computed. */
  previous: TransformChain | null;
  operandStart: number;
  operandEnd: number;
  unparsedCount: number;
  matrix: Matrix | null;
}

export const IDENTITY_CHAIN: TransformChain = {
  previous: null,
  operandStart: 0,
  operandEnd: 0,
  unparsedCount: 0,
  matrix: IDENTITY_MATRIX,
};

/** Returns null if a `cm` in the chain is malformed. */
export function resolveTransform(chain: TransformChain, scanner: ContentScanner): Matrix | null {
  if (chain.previous !== null) {
    const operands = scanner.readOperands(chain.operandStart, chain.operandEnd);
    chain.matrix = concatenateMatrices(
      toMatrix(operands),
      resolveTransform(chain.previous, scanner),
    );
    chain.previous = null;
    chain.unparsedCount = 0;
  }
  return chain.matrix;
}

/** Appends the `cm` operator that `scanner` has just found. */
export function appendTransform(previous: TransformChain, scanner: ContentScanner): TransformChain {
  if (previous.unparsedCount >= MAX_UNPARSED_COUNT) resolveTransform(previous, scanner);
  const { operandStart, operandEnd } = scanner;
  const unparsedCount = previous.unparsedCount + 1;
  return { previous, operandStart, operandEnd, unparsedCount, matrix: null };
}
