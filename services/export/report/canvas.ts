import type { Point } from '@/domain/matrix';

import type { TextLine } from './typesetter';

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** Colors are "#RRGGBB". */
export interface PaintStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
export type Alignment = keyof typeof ALIGNMENT_FRACTIONS;

export const LINE_HEIGHT = 1.35;
/** Helvetica's capital height, as a fraction of the font size. */
const CAP_HEIGHT = 0.72;
/** The distance of a Bézier control point from a corner, as a fraction of the radius. */
const CORNER_CONTROL_OFFSET = 0.4477;
/** The largest coordinate that every PDF reader accepts. */
const MAX_COORDINATE = 32_767;
/** The Unicode font has one weight, so bold text is also stroked, at this fraction of its size. */
const BOLD_STROKE_WIDTH = 0.035;

function formatOperand(value: number): string {
  return String(Math.round(Math.max(-MAX_COORDINATE, Math.min(MAX_COORDINATE, value)) * 100) / 100);
}

function formatOperator(operator: string, ...operands: number[]): string {
  return `${operands.map(formatOperand).join(' ')} ${operator} `;
}

export function parseColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

const colorOperands = new Map<string, string>();

function formatColor(color: string): string {
  let operands = colorOperands.get(color);
  if (operands === undefined) {
    operands = parseColor(color)
      .map((component) => component.toFixed(3))
      .join(' ');
    colorOperands.set(color, operands);
  }
  return operands;
}

export function tracePolyline(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => formatOperator(index === 0 ? 'm' : 'l', x, y)).join('');
}

export function tracePolygon(points: readonly Point[]): string {
  return `${tracePolyline(points)}h `;
}

export function traceRectangle({ x, y, width, height }: Rectangle, radius = 0): string {
  if (radius === 0) return formatOperator('re', x, y, width, height);
  const right = x + width;
  const bottom = y + height;
  const offset = radius * CORNER_CONTROL_OFFSET;
  return [
    formatOperator('m', x + radius, y),
    formatOperator('l', right - radius, y),
    formatOperator('c', right - offset, y, right, y + offset, right, y + radius),
    formatOperator('l', right, bottom - radius),
    formatOperator('c', right, bottom - offset, right - offset, bottom, right - radius, bottom),
    formatOperator('l', x + radius, bottom),
    formatOperator('c', x + offset, bottom, x, bottom - offset, x, bottom - radius),
    formatOperator('l', x, y + radius),
    formatOperator('c', x, y + offset, x + offset, y, x + radius, y),
    'h ',
  ].join('');
}

export function traceCircle({ x, y }: Point, radius: number): string {
  return traceRectangle(
    { x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 },
    radius,
  );
}

export function measureHeight(lines: readonly TextLine[]): number {
  return lines.reduce((height, { style }) => height + style.size * LINE_HEIGHT, 0);
}

/**
 * Writes a content stream in points from the top left. pdf-lib's drawing methods keep an object
 * per operand until the document is saved, which a report of thousands of pages cannot afford.
 */
export class Canvas {
  private readonly operators: string[];
  /** The fill color and font that are in effect, or null if they must be set again. */
  private textState: string | null = null;

  constructor(height: number) {
    this.operators = [`q 1 0 0 -1 0 ${height} cm 1 J 1 j`];
  }

  toString(): string {
    return `${this.operators.join('\n')}\nQ`;
  }

  drawPath(path: string, { fill, stroke, strokeWidth = 0.75 }: PaintStyle): void {
    const fillState = fill ? `${formatColor(fill)} rg ` : '';
    const strokeState = stroke ? `${formatColor(stroke)} RG ${strokeWidth} w ` : '';
    const strokeOperator = fill ? 'B' : 'S';
    this.operators.push(`${fillState}${strokeState}${path}${stroke ? strokeOperator : 'f'}`);
    this.textState = null;
  }

  withClip(path: string, draw: () => void): void {
    this.operators.push(`q ${path}W n`);
    draw();
    this.operators.push('Q');
    this.textState = null;
  }

  /** Maps the unit square of an image or form XObject to `bounds`. */
  drawXObject(name: string, { x, y, width, height }: Rectangle): void {
    this.operators.push(
      `q ${formatOperator('cm', width, 0, 0, -height, x, y + height)}/${name} Do Q`,
    );
  }

  /** Maps the unit square of a shading to `bounds`. The shading fills the clip. */
  drawShading(name: string, { x, y, width, height }: Rectangle): void {
    this.operators.push(`q ${formatOperator('cm', width, 0, 0, height, x, y)}/${name} sh Q`);
  }

  /** `x` is the left edge of the text, and its capitals are centered on `centerY`. */
  drawText({ style, fontName, codes }: TextLine, x: number, centerY: number): void {
    const color = formatColor(style.color);
    const state = `${color} rg /${fontName} ${style.size} Tf`;
    if (state !== this.textState) this.operators.push(state);
    this.textState = state;

    const origin = `${formatOperand(x)} ${formatOperand(centerY + (style.size * CAP_HEIGHT) / 2)}`;
    const text = `BT 1 0 0 -1 ${origin} Tm(${codes})Tj ET`;
    this.operators.push(
      fontName === 'Unicode' && style.isBold
        ? `q ${color} RG ${formatOperator('w', style.size * BOLD_STROKE_WIDTH)}2 Tr ${text} Q`
        : text,
    );
  }

  /** Stacks `lines` from `top`, aligned on `x`. Returns the y coordinate below them. */
  drawLines(
    lines: readonly TextLine[],
    x: number,
    top: number,
    alignment: Alignment = 'left',
  ): number {
    let y = top;
    for (const line of lines) {
      const lineHeight = line.style.size * LINE_HEIGHT;
      this.drawText(line, x - line.width * ALIGNMENT_FRACTIONS[alignment], y + lineHeight / 2);
      y += lineHeight;
    }
    return y;
  }
}
