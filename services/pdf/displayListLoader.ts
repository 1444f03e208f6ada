import type { SlicedTask } from '@/utils/timeSlices';

import { decodeContent } from './decodeContent';
import {
  type DisplayList,
  INHERITED_PAINT_STATE,
  type PaintState,
  PLAIN_PAINT_STATE,
} from './displayList';
import { DisplayListRecorder, type RecorderContext } from './displayListRecorder';
import { LimitCounter } from './limits';
import type { PdfDocument } from './pdfDocument';
import type { Dict } from './pdfjs';
import { toDict } from './pdfObjects';
import { ResourceReader, type ResourceScope } from './resourceReader';
import { type Form, PARSE_FAILURE, type Type3Font } from './resourceTypes';
import { scanContentStream } from './scanContentStream';

interface LoadedContent {
  items: DisplayList;
  scope: ResourceScope;
}

function isSameScope(first: ResourceScope, second: ResourceScope): boolean {
  return first.length === second.length && first.every((dict, index) => dict === second[index]);
}

/** Decodes and records content streams. Forms and glyphs are recorded once for the document. */
export class DisplayListLoader {
  readonly resources: ResourceReader;
  private readonly context: RecorderContext;
  private readonly forms = new Map<Form, LoadedContent>();
  private readonly glyphs = new Map<Type3Font, LoadedContent>();
  private readonly type3FontFlags = new Map<Dict, boolean>();
  private pageBytes = new LimitCounter('pageContentBytes');

  constructor(private readonly document: PdfDocument) {
    this.resources = new ResourceReader(document);
    this.context = {
      document,
      resources: this.resources,
      recordedRows: new LimitCounter('placementCount'),
      recordedInvocations: new LimitCounter('formInvocationCount'),
    };
  }

  /** Starts a page: the forms that are loaded next count toward its content limit. */
  loadPage(streams: readonly unknown[], scope: ResourceScope): SlicedTask<DisplayList> {
    this.pageBytes = new LimitCounter('pageContentBytes');
    return this.recordContent(streams, scope, PLAIN_PAINT_STATE);
  }

  /** `outerScope` applies to a form that has no resources of its own. */
  findLoadedForm(form: Form, outerScope: ResourceScope): LoadedContent | undefined {
    const content = this.forms.get(form);
    if (content === undefined || form.resources !== null) return content;
    return isSameScope(content.scope, outerScope) ? content : undefined;
  }

  *loadForm(form: Form, outerScope: ResourceScope): SlicedTask<LoadedContent> {
    const scope = form.resources === null ? outerScope : [form.resources];
    const items = yield* this.recordContent([form.stream], scope, INHERITED_PAINT_STATE);
    const content = { items, scope };
    this.forms.set(form, content);
    return content;
  }

  /** Returns what the font's glyphs paint, up to the first image. */
  *loadGlyphs(font: Type3Font, outerScope: ResourceScope): SlicedTask<LoadedContent> {
    const { resources, glyphProcedures } = font;
    const scope = resources === null ? outerScope : [resources];
    const loaded = this.glyphs.get(font);
    if (loaded !== undefined && isSameScope(loaded.scope, scope)) return loaded;

    let items: DisplayList = [];
    for (const glyphName of glyphProcedures.getKeys()) {
      const glyph = [glyphProcedures.getRaw(glyphName)];
      const glyphItems = yield* this.recordContent(glyph, scope, PLAIN_PAINT_STATE);
      if (glyphItems.length > 0) items = items.concat(glyphItems);
      if (glyphItems.some((item) => item.kind === 'image')) break;
    }
    const content = { items, scope };
    this.glyphs.set(font, content);
    return content;
  }

  private *recordContent(
    streams: readonly unknown[],
    scope: ResourceScope,
    paintState: PaintState,
  ): SlicedTask<DisplayList> {
    const { bytes, failureCount } = yield* decodeContent(this.document, streams, this.pageBytes);
    const hasType3Font = yield* this.detectType3Font(scope);
    const recorder = new DisplayListRecorder(this.context, scope, paintState, hasType3Font);
    const isValid = yield* scanContentStream(bytes, recorder);

    // A stream that ends early also breaks the syntax, which is not a second failure.
    const rowCount = Math.max(failureCount, isValid ? 0 : 1);
    for (let index = 0; index < rowCount; index++)
      recorder.items.push({ ...PARSE_FAILURE, name: '' });
    return recorder.items;
  }

  /** Without a Type 3 font in the resources, the scanner can skip all text operators. */
  private *detectType3Font(scope: ResourceScope): SlicedTask<boolean> {
    for (const resources of scope) {
      const fonts = this.document.readOrElse(() => toDict(resources.get('Font')), null);
      if (fonts === null) continue;
      let hasType3Font = this.type3FontFlags.get(fonts);
      if (hasType3Font === undefined) {
        hasType3Font = false;
        for (const name of fonts.getKeys()) {
          hasType3Font ||= this.resources.getType3Font(fonts.getRaw(name)) !== null;
          yield;
        }
        this.type3FontFlags.set(fonts, hasType3Font);
      }
      if (hasType3Font) return true;
    }
    return false;
  }
}
