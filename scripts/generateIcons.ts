/** Draws the app icons and splash images into assets/images/: `npm run generate:icons`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { BRAND_GRADIENT } from '@/constants/theme';

/** The color stops of a diagonal gradient. */
type Gradient = readonly string[];

interface IconStyle {
  /** `size` is the mark's height as a fraction of the image's. */
  mark?: { size: number; gradient: Gradient };
  /** Transparent if omitted. */
  background?: Gradient;
}

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

const WHITE = ['#FFFFFF'];
const GRADIENT_ON_BLACK = ['#818CF8', '#A78BFA', '#F472B6'];
/** An Android launcher shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARK_SIZE = 0.37;

const ICONS: Record<string, IconStyle> = {
  icon: { mark: { size: 0.58, gradient: WHITE }, background: BRAND_GRADIENT },
  'icon-dark': { mark: { size: 0.58, gradient: GRADIENT_ON_BLACK } },
  'icon-tinted': { mark: { size: 0.58, gradient: WHITE }, background: ['#000000'] },
  'adaptive-background': { background: BRAND_GRADIENT },
  'adaptive-foreground': { mark: { size: ADAPTIVE_MARK_SIZE, gradient: WHITE } },
  'splash-light': { mark: { size: 0.6, gradient: BRAND_GRADIENT } },
  'splash-dark': { mark: { size: 0.6, gradient: GRADIENT_ON_BLACK } },
};

const DOT_PITCH = 1 / 7;
/** Moves the mark left, since the bowl is visually heavier than the dots. */
const MARK_OFFSET = 0.035;
const OUTER_ROW_INDEX = 3;
/** In units of `DOT_PITCH`, for each column from the bowl to the left. */
const DOT_RADII = [0.5, 0.42, 0.31, 0.2];

/**
 * The mark is a "D" whose stem is a halftone ramp and whose bowl is solid. Returns the signed
 * distance from its edge, negative inside. The mark is 1 high, with the bowl's center at the origin.
 */
function computeMarkDistance(x: number, y: number): number {
  const bowlDistance = Math.max(Math.hypot(x, y) - 0.5, -x);
  const rowIndex = Math.min(OUTER_ROW_INDEX, Math.round(Math.abs(y) / DOT_PITCH));
  const dotDistances = DOT_RADII.map(
    (radius, columnIndex) =>
      Math.hypot(x + columnIndex * DOT_PITCH, Math.abs(y) - rowIndex * DOT_PITCH) -
      radius * DOT_PITCH,
  );
  return Math.min(bowlDistance, ...dotDistances);
}

/** Returns the RGB bytes of `gradient` at `fraction`, which is clamped to the range 0 to 1. */
function sampleGradient(gradient: Gradient, fraction: number): number[] {
  const position = Math.min(1, Math.max(0, fraction)) * (gradient.length - 1);
  const [start = [], end = start] = gradient
    .slice(Math.floor(position))
    .map((color) => [...Buffer.from(color.slice(1), 'hex')]);
  return mixColors(start, end, position % 1);
}

function mixColors(start: number[], end: number[], fraction: number): number[] {
  return start.map((value, channel) =>
    Math.round(value + ((end[channel] ?? 0) - value) * fraction),
  );
}

/** Returns the RGBA bytes at an offset in pixels from the image's center. */
function computePixel({ mark, background }: IconStyle, x: number, y: number): number[] {
  const backgroundColor =
    background && sampleGradient(background, 0.5 + (x + y) / (1.8 * IMAGE_SIZE));
  if (!mark) return [...(backgroundColor ?? [0, 0, 0]), 255];

  const markPixels = mark.size * IMAGE_SIZE;
  const markColor = sampleGradient(mark.gradient, 0.5 + (x + y) / (1.5 * markPixels));
  const distance = computeMarkDistance(x / markPixels + MARK_OFFSET, y / markPixels) * markPixels;
  const coverage = Math.min(1, Math.max(0, 0.5 - distance));
  return backgroundColor
    ? [...mixColors(backgroundColor, markColor, coverage), 255]
    : [...markColor, Math.round(coverage * 255)];
}

function renderIcon(style: IconStyle): Buffer {
  const png = new PNG({ width: IMAGE_SIZE, height: IMAGE_SIZE });
  const center = (IMAGE_SIZE - 1) / 2;
  for (let row = 0; row < IMAGE_SIZE; row++) {
    for (let column = 0; column < IMAGE_SIZE; column++) {
      png.data.set(
        computePixel(style, column - center, row - center),
        (row * IMAGE_SIZE + column) * 4,
      );
    }
  }
  // The App Store rejects an opaque icon that has an alpha channel.
  return PNG.sync.write(png, { colorType: style.background ? 2 : 6 });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, style] of Object.entries(ICONS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderIcon(style));
}
