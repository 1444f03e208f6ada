import {
  BYTE_CLASSES,
  ByteClass,
  skipAngleBracketToken,
  skipComment,
  skipKeyword,
  skipLiteralString,
  skipWhitespace,
} from './contentSyntax';
import { Operator, OPERATORS_BY_KEYWORD } from './operators';
import { Cmd, EOF, EvaluatorPreprocessor, Lexer, Stream } from './pdfjs';

/** No operator that the reader interprets has more operands, or a longer name. */
const MAX_OPERAND_COUNT = 40;
const MAX_TOKEN_LENGTH = 4096;
/** Below the length at which pdf.js's lexer throws. */
const MAX_KEYWORD_LENGTH = 64;

export const NO_OPERATOR = 0;

const PERCENT = 0x25;
const SOLIDUS = 0x2f;

/** Operators of one or two bytes, indexed by `firstByte | (secondByte << 8)`. */
const SHORT_OPERATORS = new Int32Array(65_536);
for (const [keyword, operator] of OPERATORS_BY_KEYWORD) {
  const secondByte = keyword.charCodeAt(1) || 0;
  if (keyword.length <= 2) SHORT_OPERATORS[keyword.charCodeAt(0) | (secondByte << 8)] = operator;
}

/**
 * Finds operators with a byte loop, which is many times as fast as parsing every token. pdf.js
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
    // Hermes reads a local variable much faster than a property or an import.
    const { bytes } = this;
    const { whitespace, numeric, regular, stringStart } = ByteClass;
    const byteClasses = BYTE_CLASSES;
    const shortOperators = SHORT_OPERATORS;
    const skipString = skipLiteralString;
    let { position } = this;

    while (position < limit) {
      const byte = bytes[position++] as number;
      const byteClass = byteClasses[byte] as number;
      if (byteClass <= numeric) continue;

      const start = position - 1;
      if (byteClass === stringStart) {
        position = skipString(bytes, position);
        // An unterminated string holds the rest of the stream.
        if (position < 0) position = this.skipMalformedToken(bytes.length);
        else if (position - start > MAX_TOKEN_LENGTH) this.nextOperandStart = position;
        continue;
      }
      if (byteClass !== regular) {
        position = this.skipDelimitedToken(start);
        continue;
      }

      const secondByte = bytes[position] as number;
      let operator = NO_OPERATOR;
      if (byteClasses[secondByte] === whitespace) {
        operator = shortOperators[byte] as number;
      } else if (byteClasses[bytes[++position] as number] === whitespace) {
        operator = shortOperators[byte | (secondByte << 8)] as number;
      }
      if (operator === NO_OPERATOR) {
        operator = this.parseKeyword(start);
        position = this.position;
        if (operator === NO_OPERATOR) continue;
      }
      if ((operator & mask) !== 0) {
        this.operandStart = this.nextOperandStart;
        this.operandEnd = start;
        this.resumeAt(position);
        return operator;
      }
      this.nextOperandStart = position;
    }
    this.position = position;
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

  /**
   * Sets `position` to the keyword's end, which need not be a delimiter ("Qq"). Returns
   * `NO_OPERATOR` for true, false and null.
   */
  private parseKeyword(start: number): number {
    this.seekLexer(start, Math.min(start + MAX_KEYWORD_LENGTH, this.bytes.length));
    const token = this.lexer.getObj();
    this.position = this.stream.pos - (this.lexer.currentChar < 0 ? 0 : 1);
    if (!(token instanceof Cmd)) return NO_OPERATOR;

    const operator = OPERATORS_BY_KEYWORD.get(token.cmd);
    if (operator === undefined && this.compatibilityDepth === 0) this.hasSyntaxError = true;
    if (this.lastNamePosition < this.nextOperandStart) {
      if (operator === Operator.setFillPattern) return Operator.setFillColor;
      if (operator === Operator.setStrokePattern) return Operator.setStrokeColor;
    }
    return operator ?? Operator.other;
  }

  private skipDelimitedToken(start: number): number {
    const { bytes } = this;
    const byte = bytes[start];
    if (byte === PERCENT) {
      const commentEnd = skipComment(bytes, start);
      if (skipWhitespace(bytes, this.nextOperandStart) === start) {
        this.nextOperandStart = commentEnd;
      }
      return commentEnd;
    }
    if (byte === SOLIDUS) this.lastNamePosition = start;
    const end =
      byte === SOLIDUS ? skipKeyword(bytes, start + 1) : skipAngleBracketToken(bytes, start);
    if (end < 0) return this.skipMalformedToken(start + 1);
    if (end - start > MAX_TOKEN_LENGTH) this.nextOperandStart = end;
    return end;
  }

  private skipMalformedToken(end: number): number {
    this.hasSyntaxError = true;
    this.nextOperandStart = end;
    return end;
  }
}
