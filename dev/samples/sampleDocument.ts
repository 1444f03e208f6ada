import { POINTS_PER_INCH } from '@/domain/resolution';
import { PdfBuilder } from '@/test/pdfBuilder';

import { type Color, getJpeg, type Picture } from './raster';

/** `[x, y, width, height]` in points, from the top left of the page. */
export type Frame = readonly [number, number, number, number];

export interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: Color;
}

const FONTS = {
  sans: 'Helvetica',
  bold: 'Helvetica-Bold',
  serif: 'Times-Roman',
  italic: 'Times-Italic',
};
const FONT_RESOURCES = Object.entries(FONTS)
  .map(([name, baseFont]) => `/${name} << /Type /Font /Subtype /Type1 /BaseFont /${baseFont} >>`)
  .join(' ');
/** In ems. Lines wrap by character count, since the standard fonts come without metrics. */
const AVERAGE_CHARACTER_WIDTH = 0.47;

function formatNumbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(4))).join(' ');
}

function formatColor(color: Color): string {
  return formatNumbers((color >> 16) / 255, ((color >> 8) & 0xff) / 255, (color & 0xff) / 255);
}

/** Lays out a PDF page by page. Images are named Im1, Im2… in order of first use. */
export class SampleDocument {
  private readonly builder = new PdfBuilder();
  private readonly images = new Map<Uint8Array, { name: string; ref: string }>();
  private operators: string[] = [];
  private imageResources = new Set<string>();
  private shadingResources: string[] = [];

  constructor(
    private readonly pageWidth: number,
    private readonly pageHeight: number,
  ) {}

  fillRectangle(frame: Frame, color: Color): void {
    this.operators.push(`${formatColor(color)} rg ${this.formatRectangle(frame)} f`);
  }

  /** Paints an axial shading from left to right. */
  fillGradient(frame: Frame, startColor: Color, endColor: Color): void {
    const [x, , width] = frame;
    const name = `/Sh${this.shadingResources.length}`;
    const colors = `/C0 [${formatColor(startColor)}] /C1 [${formatColor(endColor)}]`;
    this.shadingResources.push(
      `${name} << /ShadingType 2 /ColorSpace /DeviceRGB /Coords [${x} 0 ${x + width} 0] ` +
        `/Function << /FunctionType 2 /Domain [0 1] /N 1 ${colors} >> >>`,
    );
    this.operators.push(`q ${this.formatRectangle(frame)} W n ${name} sh Q`);
  }

  /** `text` is ASCII without parentheses or backslashes. */
  drawText(text: string, x: number, baselineY: number, { font, size, color }: TextStyle): void {
    const position = formatNumbers(x, this.pageHeight - baselineY);
    this.operators.push(
      `BT ${formatColor(color)} rg /${font} ${size} Tf ${position} Td (${text}) Tj ET`,
    );
  }

  /** Drops the lines that do not fit in `frame`. */
  drawParagraph(text: string, [x, y, width, height]: Frame, style: TextStyle): void {
    const maxLineLength = Math.floor(width / (style.size * AVERAGE_CHARACTER_WIDTH));
    const lines = text.match(new RegExp(`\\S.{0,${maxLineLength - 1}}(?=\\s|$)`, 'g')) ?? [];
    const lineHeight = style.size * 1.5;
    lines.slice(0, Math.floor(height / lineHeight)).forEach((line, index) => {
      this.drawText(line, x, y + style.size + index * lineHeight, style);
    });
  }

  /** Renders `picture` with the pixels that give `dpi` in `frame`, rotated about its center. */
  drawPicture(picture: Picture, frame: Frame, dpi: number, rotationDegrees = 0): void {
    const [x, y, width, height] = frame;
    const countPixels = (lengthPt: number) => Math.ceil((lengthPt * dpi) / POINTS_PER_INCH);
    const { name, ref } = this.addImage(picture, countPixels(width), countPixels(height));
    const cos = Math.cos((rotationDegrees * Math.PI) / 180);
    const sin = Math.sin((rotationDegrees * Math.PI) / 180);
    const centerY = this.pageHeight - y - height / 2;
    this.imageResources.add(`${name} ${ref}`);
    this.operators.push(
      `q ${formatNumbers(cos, sin, -sin, cos, x + width / 2, centerY)} cm`,
      `${formatNumbers(width, 0, 0, height, -width / 2, -height / 2)} cm ${name} Do Q`,
    );
  }

  finishPage(): void {
    this.builder.addPage({
      content: this.operators.join('\n'),
      resources:
        `/Font << ${FONT_RESOURCES} >> /XObject << ${[...this.imageResources].join(' ')} >> ` +
        `/Shading << ${this.shadingResources.join(' ')} >>`,
      entries: `/MediaBox [0 0 ${this.pageWidth} ${this.pageHeight}]`,
      isCompressed: true,
    });
    this.operators = [];
    this.imageResources = new Set();
    this.shadingResources = [];
  }

  build(): Uint8Array {
    return this.builder.build();
  }

  private addImage(picture: Picture, width: number, height: number) {
    const data = getJpeg(picture, width, height);
    const image = this.images.get(data) ?? {
      name: `/Im${this.images.size + 1}`,
      ref: this.builder.addImage({ width, height, data }),
    };
    this.images.set(data, image);
    return image;
  }

  private formatRectangle([x, y, width, height]: Frame): string {
    return `${formatNumbers(x, this.pageHeight - y - height, width, height)} re`;
  }
}
