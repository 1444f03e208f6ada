import { Buffer } from 'buffer';

import { encode } from 'jpeg-js';

// jpeg-js returns a Node `Buffer`, which a browser lacks.
globalThis.Buffer ??= Buffer;

const JPEG_QUALITY = 82;

/** A color as 0xRRGGBB. */
export type Color = number;

/** The color that a shader accumulates for one pixel. */
export class Pixel {
  red = 0;
  green = 0;
  blue = 0;

  /** `opacity` is clamped to the range 0 to 1. */
  paint(color: Color, opacity = 1): void {
    if (opacity <= 0) return;
    const weight = Math.min(opacity, 1);
    this.red += ((color >> 16) - this.red) * weight;
    this.green += (((color >> 8) & 0xff) - this.green) * weight;
    this.blue += ((color & 0xff) - this.blue) * weight;
  }

  multiply(brightness: number): void {
    this.red *= brightness;
    this.green *= brightness;
    this.blue *= brightness;
  }
}

export type Shader = (pixel: Pixel, column: number, row: number) => void;

/** Creates the shader that draws one picture at the given pixel size. */
export type Picture = (width: number, height: number) => Shader;

/** Returns 0 at `start`, 1 at `end`, and an eased value in between. */
export function computeSmoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

function renderJpeg(picture: Picture, width: number, height: number): Uint8Array {
  const shader = picture(width, height);
  const data = new Uint8ClampedArray(width * height * 4);
  const pixel = new Pixel();
  for (let row = 0, offset = 0; row < height; row++) {
    for (let column = 0; column < width; column++, offset += 4) {
      shader(pixel, column, row);
      data[offset] = pixel.red;
      data[offset + 1] = pixel.green;
      data[offset + 2] = pixel.blue;
    }
  }
  return encode({ width, height, data }, JPEG_QUALITY).data;
}

const jpegCache = new Map<Picture, Map<string, Uint8Array>>();

/** Renders each picture once per size. The same arguments return the same array. */
export function getJpeg(picture: Picture, width: number, height: number): Uint8Array {
  const jpegsBySize = jpegCache.get(picture) ?? new Map<string, Uint8Array>();
  const sizeKey = `${width}x${height}`;
  const jpeg = jpegsBySize.get(sizeKey) ?? renderJpeg(picture, width, height);
  jpegCache.set(picture, jpegsBySize.set(sizeKey, jpeg));
  return jpeg;
}
