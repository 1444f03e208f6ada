import { PdfBuilder } from './pdfBuilder';
import {
  addImageResources,
  addSoftMaskState,
  addTilingPattern,
  addType3Font,
  PAINT_IMAGE,
  SHADING,
} from './readerFixtures';

/** The DPI or the unmeasured reason of each row of `buildFeaturePdf`. */
export const FEATURE_PDF_OUTCOMES = [
  300,
  150,
  'inlineImage',
  'shading',
  'patternImage',
  'bitmapFont',
  'softMaskGroup',
  'missingResource',
  750,
  30,
];

/** Builds two pages that use every kind of resource that the reader follows. */
export function buildFeaturePdf(isCompressed: boolean): Uint8Array {
  const builder = new PdfBuilder();
  const layer = builder.addObject('<< /Type /OCG /Usage << /Print << /PrintState /OFF >> >> >>');
  const membership = builder.addObject(`<< /Type /OCMD /VE [/And ${layer} [/Or ${layer}]] >>`);
  const profile = builder.addStream('/N 4', 'profile');
  const mask = builder.addImage({ width: 64, height: 64 });
  const entries = `/ColorSpace [/Indexed [/ICCBased ${profile}] 1 <00>] /BitsPerComponent 8 /SMask ${mask}`;
  const image = builder.addImage({ width: 1500, height: 1500, entries });
  const painting = { content: PAINT_IMAGE, resources: `/XObject << /Im0 ${image} >>` };
  const form = builder.addForm({ ...painting, entries: '/Matrix [0 2 -2 0 800 0]' });
  const appearance = builder.addForm(painting);

  builder.addPage({
    isCompressed,
    content: [
      'q 360 0 0 360 36 36 cm /Zdj#C4#99cie Do Q /OC /Layer BDC /Fm0 Do EMC',
      'q 72 0 0 72 0 0 cm BI /W 2 /H 2 /BPC 8 /CS /G ID abcd EI Q /Sh0 sh',
      '/Pattern cs /P0 scn 0 0 9 9 re f 0 g BT /T0 9 Tf [(a\\)) 3 <61>] TJ ET % comment',
      'q /GS0 gs 0 0 m 9 9 l S Q /Missing Do',
    ].join('\n'),
    resources: [
      `/XObject << /Zdj#C4#99cie ${image} /Fm0 ${form} >> /Properties << /Layer ${membership} >>`,
      `/Shading << /Sh0 ${SHADING} >> /Pattern << /P0 ${addTilingPattern(builder, painting)} >>`,
      `/Font << /T0 ${addType3Font(builder, 'BI /W 8 /H 1 /IM true /F /AHx ID 55> EI')} >>`,
      `/ExtGState << /GS0 ${addSoftMaskState(builder, painting)} >>`,
    ].join('\n'),
    entries: `/Annots [<< /F 4 /Rect [0 0 345.6 345.6] /AS /On /AP << /N << /On ${appearance} >> >> >>]`,
  });
  builder.addPage({
    isCompressed,
    content: PAINT_IMAGE,
    resources: addImageResources(builder),
    entries: '/UserUnit 10 /Rotate 90 /CropBox [10 10 500 500]',
  });
  return builder.build({ catalogEntries: `/OCProperties << /D << /OFF [${layer}] >> >>` });
}
