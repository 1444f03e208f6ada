import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import type { SlicedTask } from '@/utils/timeSlices';

import { readAnnotation } from './annotations';
import type { DisplayItem } from './displayList';
import { createDefaultGeometry, readPageGeometry, readUserUnit } from './pageGeometry';
import { PagePainter, type PainterContext } from './pagePainter';
import { findAttributeOwner, type PageNode } from './pageTree';
import type { PdfDocument } from './pdfDocument';
import type { Dict } from './pdfjs';
import { isAbsent, isSpecified, toDict } from './pdfObjects';
import { PARSE_FAILURE } from './resourceTypes';

const UNREADABLE_ITEM: DisplayItem = { ...PARSE_FAILURE, name: '' };

function listContentStreams(page: Dict): unknown[] {
  const contents = page.get('Contents');
  if (Array.isArray(contents)) return contents.filter((element) => !isAbsent(element));
  return isSpecified(page, 'Contents') ? [contents] : [];
}

function listAnnotations(page: Dict): unknown[] {
  const annotations = page.get('Annots') ?? [];
  if (!Array.isArray(annotations)) throw new Error('Annots is not an array');
  return annotations;
}

function* paintPage(
  document: PdfDocument,
  context: PainterContext,
  page: PageNode,
  geometry: PageGeometry,
): SlicedTask {
  const { loader } = context;
  const resources = toDict(findAttributeOwner(page, 'Resources').get('Resources'));
  const scope = resources === null ? [] : [resources];
  const userUnit = readUserUnit(page);
  const matrix: Matrix | null = userUnit === null ? null : [userUnit, 0, 0, userUnit, 0, 0];
  const painter = new PagePainter(context, geometry, scope, matrix);

  // An unreadable `/Contents` is passed on as one stream that cannot be decoded.
  const streams = document.readOrElse(() => listContentStreams(page.dict), [null]);
  yield* painter.paintOnPage(yield* loader.loadPage(streams, scope));

  for (const annotation of listAnnotations(page.dict)) {
    const read = () => readAnnotation(document.xref, loader.resources, annotation);
    const item = document.readOrElse(read, UNREADABLE_ITEM);
    if (item !== null) yield* painter.paintOnPage([item]);
    yield;
  }
}

/** Adds the page's rows to `context.placements`. `page` is null if its object is unreadable. */
export function* measurePage(
  document: PdfDocument,
  context: PainterContext,
  page: PageNode | null,
  pageIndex: number,
): SlicedTask<PageGeometry> {
  const defaultGeometry = createDefaultGeometry(pageIndex);
  if (page === null) {
    context.placements.addVisualCheck(defaultGeometry, 'contentParseError');
    return defaultGeometry;
  }
  const geometry = document.readOrElse(() => readPageGeometry(page, pageIndex), defaultGeometry);
  try {
    yield* paintPage(document, context, page, geometry);
  } catch (error) {
    document.rethrowIfFatal(error);
    context.placements.addVisualCheck(geometry, 'contentParseError');
  }
  return geometry;
}
