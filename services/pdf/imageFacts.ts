import type { PixelSize } from '@/domain/advisories';

import { type ColorSpace, UNKNOWN_COLOR_SPACE } from './colorSpace';
import { getDataRange } from './fileStream';
import { readFilters } from './filters';
import { computeImageFingerprint } from './imageFingerprint';
import type { PdfDocument } from './pdfDocument';
import { BaseStream, type Dict } from './pdfjs';
import { getObjectRef, toPositiveInteger } from './pdfObjects';

/** What an image's dictionary says, wherever the image is painted. Unknown sizes are 0. */
export interface ImageFacts extends PixelSize {
  objectRef: string;
  bitsPerComponent: number | null;
  colorSpace: string;
  componentCount: number | null;
  filters: string[];
  isInline: boolean;
  isStencilMask: boolean;
  hasSoftMask: boolean;
  /** The size of the `/SMask` or the explicit `/Mask` image. */
  maskSize: PixelSize | null;
  /** True if the image lacks a valid size or has no data. */
  isDamaged: boolean;
  fingerprint: string | null;
}

type ColorSpaceReader = (value: unknown) => ColorSpace;

function readPixelSize(dict: Dict): PixelSize {
  return {
    pixelWidth: toPositiveInteger(dict.get('Width')) ?? 0,
    pixelHeight: toPositiveInteger(dict.get('Height')) ?? 0,
  };
}

/** Reads an inline image's dictionary, whose keys must be spelled out. */
export function readImageDictionary(dict: Dict, readColorSpace: ColorSpaceReader): ImageFacts {
  const { pixelWidth, pixelHeight } = readPixelSize(dict);
  const isStencilMask = dict.get('ImageMask') === true;
  const colorSpace = isStencilMask
    ? UNKNOWN_COLOR_SPACE
    : readColorSpace(dict.getRaw('ColorSpace'));
  return {
    objectRef: getObjectRef(dict),
    pixelWidth,
    pixelHeight,
    bitsPerComponent: isStencilMask ? 1 : toPositiveInteger(dict.get('BitsPerComponent')),
    colorSpace: colorSpace.description,
    componentCount: isStencilMask ? 1 : colorSpace.componentCount,
    filters: readFilters(dict),
    isInline: true,
    isStencilMask,
    hasSoftMask: false,
    maskSize: null,
    isDamaged: pixelWidth === 0 || pixelHeight === 0,
    fingerprint: null,
  };
}

export function readImageXObject(
  document: PdfDocument,
  stream: BaseStream,
  readColorSpace: ColorSpaceReader,
): ImageFacts {
  const { dict } = stream;
  const image = readImageDictionary(dict, readColorSpace);
  const dataRange = getDataRange(stream);
  const softMask = dict.get('SMask');
  const mask = softMask instanceof BaseStream ? softMask : dict.get('Mask');

  image.isInline = false;
  image.hasSoftMask =
    softMask instanceof BaseStream || toPositiveInteger(dict.get('SMaskInData')) !== null;
  image.maskSize = mask instanceof BaseStream ? readPixelSize(mask.dict) : null;
  image.isDamaged ||= dataRange.end <= dataRange.start;
  image.fingerprint = computeImageFingerprint(image, document.bytes, dataRange);
  return image;
}
