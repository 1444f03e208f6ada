import { strToU8, zlibSync } from 'fflate';

export interface ImageOptions {
  width: number;
  height: number;
  /** The image dictionary's entries other than its type and size. */
  entries?: string;
  /** The reader never decodes samples, so the default is a few arbitrary bytes. */
  data?: Uint8Array | string;
}

export interface PageOptions {
  content: Uint8Array | string;
  /** The entries of the page's Resources dictionary. */
  resources?: string;
  /** The page dictionary's other entries. */
  entries?: string;
  isCompressed?: boolean;
}

interface BuildOptions {
  catalogEntries?: string;
  pageTreeEntries?: string;
  trailerEntries?: string;
}

const CATALOG_REF = '1 0 R';
const PAGE_TREE_REF = '2 0 R';
const DEFAULT_IMAGE_ENTRIES = '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode';

/** Encodes a string as Latin-1, so that each character is one byte of PDF syntax. */
function toBytes(data: Uint8Array | string): Uint8Array {
  return typeof data === 'string' ? strToU8(data, true) : data;
}

export function concatenateBytes(parts: readonly (Uint8Array | string)[]): Uint8Array {
  const chunks = parts.map(toBytes);
  const result = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** Writes a PDF from object syntax. Each `add` method returns a reference such as "3 0 R". */
export class PdfBuilder {
  private readonly objects: (Uint8Array | string)[][] = [];
  private readonly pageRefs: string[] = [];

  constructor() {
    this.reserveObject();
    this.reserveObject();
  }

  /** Returns a reference to pass as `ref` later, for objects that refer to each other. */
  reserveObject(): string {
    return `${this.objects.push(['null'])} 0 R`;
  }

  addObject(body: Uint8Array | string, ref = this.reserveObject()): string {
    this.objects[parseInt(ref, 10) - 1] = [body];
    return ref;
  }

  addStream(entries: string, data: Uint8Array | string, ref = this.reserveObject()): string {
    const header = `<< ${entries} /Length ${data.length} >>\nstream\n`;
    this.objects[parseInt(ref, 10) - 1] = [header, data, '\nendstream'];
    return ref;
  }

  addImage({ width, height, entries = DEFAULT_IMAGE_ENTRIES, data = 'samples' }: ImageOptions) {
    return this.addStream(
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ${entries}`,
      data,
    );
  }

  addForm({ content, resources, entries = '' }: PageOptions, ref?: string): string {
    const resourcesEntry = resources === undefined ? '' : `/Resources << ${resources} >>`;
    return this.addStream(
      `/Subtype /Form /BBox [0 0 864 864] ${resourcesEntry} ${entries}`,
      content,
      ref,
    );
  }

  addPage({ content, resources = '', entries = '', isCompressed = false }: PageOptions): string {
    const contentsRef = isCompressed
      ? this.addStream('/Filter /FlateDecode', zlibSync(toBytes(content)))
      : this.addStream('', content);
    return this.addPageDictionary(
      `/Resources << ${resources} >> /Contents ${contentsRef} ${entries}`,
    );
  }

  addPageDictionary(entries: string): string {
    const ref = this.addObject(`<< /Type /Page /Parent ${PAGE_TREE_REF} ${entries} >>`);
    this.pageRefs.push(ref);
    return ref;
  }

  /** Pages inherit an 864 × 864 pt MediaBox. */
  build(options?: BuildOptions): Uint8Array {
    return concatenateBytes(this.buildParts(options));
  }

  /** Returns the file in pieces, for one that is too large to hold in memory twice. */
  buildParts({
    catalogEntries = '',
    pageTreeEntries = '',
    trailerEntries = '',
  }: BuildOptions = {}) {
    this.addObject(`<< /Type /Catalog /Pages ${PAGE_TREE_REF} ${catalogEntries} >>`, CATALOG_REF);
    this.addObject(
      `<< /Type /Pages /MediaBox [0 0 864 864] /Count ${this.pageRefs.length} ` +
        `/Kids [${this.pageRefs.join(' ')}] ${pageTreeEntries} >>`,
      PAGE_TREE_REF,
    );

    const header = '%PDF-1.7\n';
    const parts: (Uint8Array | string)[] = [header];
    const entryCount = this.objects.length + 1;
    let xrefTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
    let offset = header.length;
    this.objects.forEach((body, index) => {
      const objectParts = [`${index + 1} 0 obj\n`, ...body, '\nendobj\n'];
      xrefTable += `${String(offset).padStart(10, '0')} 00000 n \n`;
      offset += objectParts.reduce((length, part) => length + part.length, 0);
      parts.push(...objectParts);
    });
    const trailer = `trailer\n<< /Size ${entryCount} /Root ${CATALOG_REF} ${trailerEntries} >>\n`;
    return [...parts, xrefTable, trailer, `startxref\n${offset}\n%%EOF\n`];
  }
}
