import { type ImageOptions, PdfBuilder } from './pdfBuilder';

export interface PlacedImage extends Partial<ImageOptions> {
  /** The placed width and height. With the default 1500 px, 360 pt gives 300 DPI. */
  sizePt: number;
  /** PDF name syntax without the slash. The default is "Im" and the index on the page. */
  name?: string;
}

/** Returns a PDF with one page per argument. Equal `PlacedImage` objects share one XObject. */
export function createImagePdf(...pages: PlacedImage[][]): Uint8Array {
  const builder = new PdfBuilder();
  const refByImage = new Map<PlacedImage, string>();

  for (const images of pages) {
    let resources = '';
    let content = '';
    images.forEach((image, index) => {
      const { sizePt, name = `Im${index}`, ...options } = image;
      const ref =
        refByImage.get(image) ??
        builder.addImage({ width: 1500, height: 1500, data: `samples ${name}`, ...options });
      refByImage.set(image, ref);
      resources += `/${name} ${ref} `;
      content += `q ${sizePt} 0 0 ${sizePt} ${index} 0 cm /${name} Do Q\n`;
    });
    builder.addPage({ resources: `/XObject << ${resources}>>`, content });
  }
  return builder.build();
}
