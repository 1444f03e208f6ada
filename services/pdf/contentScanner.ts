import type { SlicedTask } from '@/utils/timeSlices';

import {
  BYTE_CLASSES,
  GREATER_THAN,
  LEFT_PARENTHESIS,
  LESS_THAN,
  MALFORMED,
  NUMERIC,
  REGULAR,
  skipComment,
  skipHexString,
  skipLiteralString,
  skipRegularBytes,
  skipWhitespace,
  WHITESPACE,
} from './contentSyntax';
import { Operator, OPERATORS_BY_KEYWORD } from './operators';
import { Cmd, EOF, EvaluatorPreprocessor, Lexer, Stream } from './pdfjs';

const BYTES_PER_STEP = 16_384;
const OPERATORS_PER_STEP = 16;
/** No operator that the reader interprets has more operands, or a longer name. */
const MAX_OPERAND_COUNT = 40;
const MAX_TOKEN_LENGTH = 4096;
const NO_OPERATOR = 0;

const PERCENT = 0x25;
const SOLIDUS = 0x2f;
const LEFT_BRACKET = 0x5b;
const RIGHT_BRACKET = 0x5d;

/** Operators of one or two bytes, indexed by `firstByte | (secondByte << 8)`. */
const SHORT_OPERATORS = new Int32Array(65_536);
for (const [keyword, operator] of OPERATORS_BY_KEYWORD) {
  const secondByte = keyword.charCodeAt(1) || 0;
  if (keyword.length <= 2) SHORT_OPERATORS[keyword.charCodeAt(0) | (secondByte << 8)] = operator;
}

/**
 * Finds operators with a byte loop, which is about 20 times as fast as parsing every token. pdf.js
 * parses the operands on request, and every keyword that is not a plain short operator.
 */
export class ContentScanner {
  position = 0;
  /** The operands of the operator that was found last. */
  operandStart = 0;
  operandEnd = 0;
  hasSyntaxError = false;
  private nextOperandStart = 0;
  private lastNamePosition = -1;
  private compatibilityDepth = 0;
  private readonly stream: Stream;
  private readonly lexer: Lexer;

  constructor(readonly bytes: Uint8Array) {
    this.stream = new Stream(bytes);
    this.lexer = new Lexer(this.stream, EvaluatorPreprocessor.opMap);
  }

  /** Returns the next operator in `mask`, or `NO_OPERATOR` if none starts before `limit`. */
  findOperator(mask: number, limit: number): number {
    // Hermes reads a local variable much faster than a property or a module constant.
    const { bytes } = this;
    const byteClasses = BYTE_CLASSES;
    const shortOperators = SHORT_OPERATORS;
    const lastSkippedClass = NUMERIC;
    let { position, nextOperandStart } = this;

    while (position < limit) {
      const byte = bytes[position] ?? 0;
      const byteClass = byteClasses[byte] ?? 0;
      if (byteClass <= lastSkippedClass) {
        position++;
        continue;
      }
      if (byteClass !== REGULAR) {
        this.nextOperandStart = nextOperandStart;
        position = this.skipDelimitedToken(position);
        nextOperandStart = this.nextOperandStart;
        continue;
      }

      const start = position;
      const secondByte = bytes[start + 1] ?? 0;
      let operator: number;
      if (byteClasses[secondByte] === WHITESPACE) {
        position = start + 1;
        operator = shortOperators[byte] ?? NO_OPERATOR;
      } else {
        position = skipRegularBytes(bytes, start + 1);
        const key = position === start + 2 ? byte | (secondByte << 8) : byte;
        operator = position <= start + 2 ? (shortOperators[key] ?? NO_OPERATOR) : NO_OPERATOR;
      }
      if (operator === NO_OPERATOR) {
        operator = this.parseKeyword(start, nextOperandStart);
        position = this.position;
        if (operator === NO_OPERATOR) continue;
      }
      if ((operator & mask) !== 0) {
        this.operandStart = nextOperandStart;
        this.operandEnd = start;
        this.resumeAt(position);
        return operator;
      }
      nextOperandStart = position;
    }
    this.position = position;
    this.nextOperandStart = nextOperandStart;
    return NO_OPERATOR;
  }

  /** Returns the tokens in a range of operands, or none if they are malformed. */
  readOperands(start = this.operandStart, end = this.operandEnd): unknown[] {
    const operands: unknown[] = [];
    try {
      this.seekLexer(start, end);
      for (let token = this.lexer.getObj(); token !== EOF; token = this.lexer.getObj()) {
        if (operands.push(token) > MAX_OPERAND_COUNT) return [];
      }
      return operands;
    } catch {
      return [];
    }
  }

  resumeAt(position: number): void {
    this.position = this.nextOperandStart = position;
  }

  /** Unknown operators are allowed between `BX` and `EX` (ISO 32000, 7.8.2). */
  changeCompatibilityDepth(change: number): void {
    this.compatibilityDepth = Math.max(0, this.compatibilityDepth + change);
  }

  /** Operands without an operator at the end are the mark of a truncated stream. */
  hasTrailingOperands(): boolean {
    return skipWhitespace(this.bytes, this.nextOperandStart) < this.bytes.length;
  }

  private seekLexer(start: number, end: number): void {
    this.stream.pos = start;
    this.stream.end = end;
    this.lexer.nextChar();
  }

  /** Sets `position` to the keyword's end. Returns `NO_OPERATOR` for true, false and null. */
  private parseKeyword(start: number, operandStart: number): number {
    // pdf.js splits operators that lack a separator ("Qq"), and throws on a long keyword.
    this.seekLexer(start, Math.min(start + 64, this.bytes.length));
    const token = this.lexer.getObj();
    this.position = this.stream.pos - (this.lexer.currentChar < 0 ? 0 : 1);
    if (!(token instanceof Cmd)) return NO_OPERATOR;

    const operator = OPERATORS_BY_KEYWORD.get(token.cmd);
    if (operator === undefined && this.compatibilityDepth === 0) this.hasSyntaxError = true;
    if (this.lastNamePosition < operandStart) {
      if (operator === Operator.setFillPattern) return Operator.setFillColor;
      if (operator === Operator.setStrokePattern) return Operator.setStrokeColor;
    }
    return operator ?? Operator.other;
  }

  private skipDelimitedToken(start: number): number {
    const { bytes } = this;
    const byte = bytes[start];
    let end = MALFORMED;
    if (byte === LEFT_PARENTHESIS) {
      end = skipLiteralString(bytes, start + 1);
      // An unterminated string holds the rest of the stream.
      if (end === MALFORMED) return this.skipMalformedToken(bytes.length);
    } else if (byte === SOLIDUS) {
      this.lastNamePosition = start;
      end = skipRegularBytes(bytes, start + 1);
    } else if (byte === LEFT_BRACKET || byte === RIGHT_BRACKET) {
      return start + 1;
    } else if (byte === LESS_THAN || byte === GREATER_THAN) {
      if (bytes[start + 1] === byte) return start + 2;
      if (byte === LESS_THAN) end = skipHexString(bytes, start + 1);
    } else if (byte === PERCENT) {
      end = skipComment(bytes, start);
      if (skipWhitespace(bytes, this.nextOperandStart) === start) this.nextOperandStart = end;
      return end;
    }
    if (end === MALFORMED) return this.skipMalformedToken(start + 1);
    // Keeps a huge token, such as inline metadata, away from pdf.js's lexer.
    if (end - start > MAX_TOKEN_LENGTH) this.nextOperandStart = end;
    return end;
  }

  private skipMalformedToken(end: number): number {
    this.hasSyntaxError = true;
    this.nextOperandStart = end;
    return end;
  }
}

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
