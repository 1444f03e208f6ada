import type { SlicedTask } from '@/utils/timeSlices';

import { ContentScanner, NO_OPERATOR } from './contentScanner';
import { Operator } from './operators';

const BYTES_PER_STEP = 16_384;
const OPERATORS_PER_STEP = 16;

export interface OperatorHandler {
  /** The operators that matter in the handler's current state. */
  readonly operatorMask: number;
  /** For `inlineImage`, the handler moves the scanner past the image. */
  handleOperator(operator: number, scanner: ContentScanner): void;
}

/** Passes the operators that matter to `handler`. Returns false if the syntax is invalid. */
export function* scanContentStream(
  bytes: Uint8Array,
  handler: OperatorHandler,
): SlicedTask<boolean> {
  const scanner = new ContentScanner(bytes);
  const compatibilityMask = Operator.beginCompatibility | Operator.endCompatibility;
  while (scanner.position < bytes.length) {
    const limit = Math.min(scanner.position + BYTES_PER_STEP, bytes.length);
    for (let count = 0; count < OPERATORS_PER_STEP; count++) {
      const operator = scanner.findOperator(handler.operatorMask | compatibilityMask, limit);
      if (operator === NO_OPERATOR) break;
      if (operator === Operator.beginCompatibility) scanner.changeCompatibilityDepth(1);
      else if (operator === Operator.endCompatibility) scanner.changeCompatibilityDepth(-1);
      else handler.handleOperator(operator, scanner);
    }
    yield;
  }
  return !scanner.hasSyntaxError && !scanner.hasTrailingOperands();
}
