import type { PlacementFacts } from '@/domain/placement';
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import type { PdfAnalysis, ReadOptions } from '@/services/pdf/pdfReader';

import { createMemoryByteSource } from './memoryByteSource';
import { type ImageOptions, type PageOptions, PdfBuilder } from './pdfBuilder';

/** Paints /Im0 at 5 × 5 in, which is 300 DPI for the default image. */
export const PAINT_IMAGE = 'q 360 0 0 360 36 36 cm /Im0 Do Q';

export function analyzeBytes(bytes: Uint8Array, options?: ReadOptions): Promise<PdfAnalysis> {
  return lazyPdfReader.analyzePdf(createMemoryByteSource(bytes), options);
}

export async function listRows(bytes: Uint8Array): Promise<PlacementFacts[]> {
  return (await analyzeBytes(bytes)).placements;
}

/** Returns each row's DPI, or its reason if it is unmeasured. */
export async function listOutcomes(bytes: Uint8Array): Promise<(number | string | null)[]> {
  return (await listRows(bytes)).map((row) => row.unmeasuredReason ?? row.minDpi);
}

/** Adds an image, 1500 × 1500 px by default, and returns resources that name it /Im0. */
export function addImageResources(builder: PdfBuilder, image: Partial<ImageOptions> = {}): string {
  return `/XObject << /Im0 ${builder.addImage({ width: 1500, height: 1500, ...image })} >>`;
}

/** Builds one page from the options that `createPage` returns. */
export function buildPage(createPage: (builder: PdfBuilder) => PageOptions): Uint8Array {
  const builder = new PdfBuilder();
  builder.addPage(createPage(builder));
  return builder.build();
}

/** Builds one page whose resources name an image /Im0. */
export function buildImagePage(
  content: Uint8Array | string = PAINT_IMAGE,
  image: Partial<ImageOptions> = {},
  pageEntries = '',
): Uint8Array {
  return buildPage((builder) => ({
    content,
    resources: addImageResources(builder, image),
    entries: pageEntries,
  }));
}

/** Builds one page whose content stream has the given dictionary entries and encoded data. */
export function buildEncodedPage(entries: string, data: Uint8Array | string): Uint8Array {
  const builder = new PdfBuilder();
  const resources = addImageResources(builder);
  builder.addPageDictionary(
    `/Resources << ${resources} >> /Contents ${builder.addStream(entries, data)}`,
  );
  return builder.build();
}

export const SHADING = '<< /ShadingType 2 /ColorSpace /DeviceGray /Coords [0 0 1 1] >>';

export function addTilingPattern(builder: PdfBuilder, cell: PageOptions): string {
  const { content, resources = '', entries = '' } = cell;
  return builder.addStream(`/PatternType 1 /Resources << ${resources} >> ${entries}`, content);
}

export function addType3Font(builder: PdfBuilder, glyph: string, resources = ''): string {
  const glyphs = `/CharProcs << /space ${builder.addStream('', '8 0 d0')} /a ${builder.addStream('', `8 0 d0 ${glyph}`)} >>`;
  return builder.addObject(`<< /Subtype /Type3 ${glyphs} /Resources << ${resources} >> >>`);
}

/** Returns an ExtGState dictionary whose soft mask group has the given content. */
export function addSoftMaskState(builder: PdfBuilder, group: PageOptions): string {
  return `<< /SMask << /S /Luminosity /G ${builder.addForm(group)} >> >>`;
}
