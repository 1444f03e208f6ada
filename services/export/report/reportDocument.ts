import { strToU8, zlibSync } from 'fflate';
import {
  PageSizes,
  type PDFDict,
  type PDFDocument,
  PDFName,
  PDFPageLeaf,
  type PDFRef,
} from 'pdf-lib/cjs';

import { SHORT_CAVEAT } from '@/constants/resultText';
import type { ExportJob } from '@/services/export/exportJob';
import { formatNumber } from '@/utils/formatNumbers';

import { Canvas, traceRectangle } from './canvas';
import { RULE_COLOR, TEXT_STYLES } from './reportStyle';
import { Typesetter } from './typesetter';

const PAGE_SIZES_BY_UNITS = { in: PageSizes.Letter, mm: PageSizes.A4 };
const MARGIN = 40;
const FOOTER_HEIGHT = 10;
const SECTION_GAP = 16;

/** The report's pages, filled from top to bottom. A finished page is kept only compressed. */
export class ReportDocument {
  readonly typesetter: Typesetter;
  readonly left = MARGIN;
  readonly right: number;
  readonly width: number;
  canvas: Canvas;
  /** The top of the free space on the current page. */
  y = MARGIN;

  private readonly pageSize: [number, number];
  private readonly contentRefs: PDFRef[] = [];
  private readonly resources: Record<'Font' | 'XObject' | 'Shading', PDFDict>;

  constructor(
    readonly pdf: PDFDocument,
    private readonly job: ExportJob,
  ) {
    this.typesetter = new Typesetter(pdf, job.loadReportFont);
    this.pageSize = PAGE_SIZES_BY_UNITS[job.units];
    this.right = this.pageSize[0] - MARGIN;
    this.width = this.right - this.left;
    this.canvas = new Canvas(this.pageSize[1]);
    const createDict = () => pdf.context.obj({});
    this.resources = { Font: createDict(), XObject: createDict(), Shading: createDict() };
  }

  /** Makes `ref` available to every page as `name`. */
  addResource(category: keyof typeof this.resources, name: string, ref: PDFRef): void {
    this.resources[category].set(PDFName.of(name), ref);
  }

  /** Starts a new page unless `height` fits on this one. Returns true if it did. */
  breakPageFor(height: number): boolean {
    if (this.y + height <= this.pageSize[1] - MARGIN - FOOTER_HEIGHT) return false;
    this.finishPage();
    this.canvas = new Canvas(this.pageSize[1]);
    this.y = MARGIN;
    return true;
  }

  /** Starts on a new page, or on this one if `minHeight` fits and this is not the cover. */
  startSection(title: string, introduction: string, minHeight = Infinity): void {
    this.y += SECTION_GAP;
    this.breakPageFor(this.contentRefs.length === 0 ? Infinity : minHeight);
    const { typesetter, canvas, left, width } = this;
    const lines = [
      typesetter.createLine(title, TEXT_STYLES.sectionTitle),
      ...(introduction ? typesetter.wrapText(introduction, TEXT_STYLES.secondary, width) : []),
    ];
    this.y = canvas.drawLines(lines, left, this.y) + 10;
  }

  /** Draws a horizontal line between the margins. */
  drawRule(color: string): void {
    const bounds = { x: this.left, y: this.y, width: this.width, height: 0.5 };
    this.canvas.drawPath(traceRectangle(bounds), { fill: color });
  }

  /** Adds the pages to `pdf`, now that the footers can state how many there are. */
  async finishDocument(): Promise<void> {
    this.finishPage();
    const { context, catalog } = this.pdf;
    for (const { fontName, font } of this.typesetter.listFonts()) {
      this.addResource('Font', fontName, font.ref);
    }
    const resourcesRef = context.register(context.obj(this.resources));
    const mediaBox = context.obj([0, 0, ...this.pageSize]);
    const pageTree = catalog.Pages();
    const pageTreeRef = context.getObjectRef(pageTree);
    if (!pageTreeRef) throw new Error('finishDocument: the page tree is not an indirect object');

    // `PDFDocument.addPage` visits every earlier page, which is quadratic.
    for (const [offset, contentRef] of this.contentRefs.entries()) {
      const footerRef = context.register(context.stream(this.createFooter(offset + 1).toString()));
      const page = PDFPageLeaf.withContextAndParent(context, pageTreeRef);
      page.set(PDFName.Resources, resourcesRef);
      page.set(PDFName.MediaBox, mediaBox);
      page.set(PDFName.Contents, context.obj([contentRef, footerRef]));
      pageTree.pushLeafNode(context.register(page));
      await this.job.checkpoint();
    }
  }

  private finishPage(): void {
    const { context } = this.pdf;
    const bytes = zlibSync(strToU8(this.canvas.toString(), true), { level: 1 });
    this.contentRefs.push(context.register(context.stream(bytes, { Filter: 'FlateDecode' })));
  }

  private createFooter(pageIndex: number): Canvas {
    const { typesetter, left, right, width } = this;
    const canvas = new Canvas(this.pageSize[1]);
    const top = this.pageSize[1] - MARGIN;
    const style = TEXT_STYLES.smallSecondary;
    const pageLabel = `Page ${formatNumber(pageIndex)} of ${formatNumber(this.contentRefs.length)}`;
    canvas.drawPath(traceRectangle({ x: left, y: top - 6, width, height: 0.5 }), {
      fill: RULE_COLOR,
    });
    canvas.drawLines(typesetter.wrapText(this.job.audit.jobName, style, width / 3, 1), left, top);
    canvas.drawLines([typesetter.createLine(SHORT_CAVEAT, style)], left + width / 2, top, 'center');
    canvas.drawLines(
      [typesetter.createLine(pageLabel, TEXT_STYLES.smallBold)],
      right,
      top,
      'right',
    );
    return canvas;
  }
}
