import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import type { SlicedTask } from '@/utils/timeSlices';

import {
  type DisplayList,
  getUseKey,
  type ImageItem,
  type PaintSlot,
  type PaintSource,
  type PaintState,
  PLAIN_PAINT_STATE,
} from './displayList';
import type { DisplayListLoader } from './displayListLoader';
import { checkLimit, type LimitCounter } from './limits';
import { concatenateMatrices } from './pdfObjects';
import type { PlacementList } from './placementList';
import type { ResourceScope } from './resourceReader';
import type { Form, Type3Font } from './resourceTypes';

const ITEMS_PER_STEP = 32;

/** A pattern, soft mask group or font, whose images are listed once however often they repeat. */
type Container =
  | { reason: 'patternImage' | 'softMaskGroup'; listedImages: Set<unknown> }
  | { reason: 'bitmapFont'; hasImage: boolean };

/** One running content stream. */
interface Frame {
  /** Maps the stream's initial coordinate space to page space. */
  matrix: Matrix | null;
  scope: ResourceScope;
  isHidden: boolean;
  container: Container | null;
  /** The paint state that the stream inherits, and the frame that set it. */
  paintState: PaintState;
  parent: Frame | null;
}

export interface PainterContext {
  loader: DisplayListLoader;
  placements: PlacementList;
  formInvocations: LimitCounter;
}

/** Replays the display lists of one page into placement rows. */
export class PagePainter {
  private readonly runningContent = new Set<Form | Type3Font>();
  /** For each resource used so far, its rows if every use was on a hidden layer. */
  private readonly hiddenRowsByResource = new Map<unknown, PlacementFacts[]>();
  private itemCount = 0;

  constructor(
    private readonly context: PainterContext,
    private readonly page: PageGeometry,
    private readonly pageScope: ResourceScope,
    private readonly pageMatrix: Matrix | null,
  ) {}

  paintOnPage(items: DisplayList): SlicedTask {
    return this.paintItems(items, {
      matrix: this.pageMatrix,
      scope: this.pageScope,
      isHidden: false,
      container: null,
      paintState: PLAIN_PAINT_STATE,
      parent: null,
    });
  }

  private *paintItems(items: DisplayList, frame: Frame): SlicedTask {
    for (const item of items) {
      if (++this.itemCount % ITEMS_PER_STEP === 0) yield;
      if (item.kind === 'failure') {
        this.context.placements.addVisualCheck(this.page, item.reason, { name: item.name });
        continue;
      }
      const isHidden = frame.isHidden || item.isHidden;
      if (item.kind === 'image') {
        this.paintImage(item, frame, isHidden);
      } else if (item.kind === 'form') {
        const matrix = concatenateMatrices(item.matrix, frame.matrix);
        const { scope, container } = frame;
        const { paintState } = item;
        yield* this.paintForm(item.form, item.name, {
          matrix,
          scope,
          isHidden,
          container,
          paintState,
          parent: frame,
        });
      } else if (item.kind === 'softMask') {
        const matrix = concatenateMatrices(item.matrix, frame.matrix);
        const groupFrame = enterContainer({ ...frame, matrix, isHidden }, 'softMaskGroup');
        yield* this.paintOnce(
          item.form,
          isHidden,
          this.paintForm(item.form, item.name, groupFrame),
        );
      } else if (item.kind === 'paint') {
        yield* this.paintSource(item.source, { ...frame, isHidden });
      } else {
        const inherited = findInheritedSource(frame, item.slot);
        if (inherited !== null)
          yield* this.paintSource(inherited.source, { ...inherited.frame, isHidden });
      }
    }
  }

  private paintImage({ image, name, matrix }: ImageItem, frame: Frame, isHidden: boolean): void {
    const { container } = frame;
    if (container?.reason === 'bitmapFont') {
      container.hasImage = true;
      return;
    }
    if (container?.listedImages.has(image)) return;
    container?.listedImages.add(image);
    this.context.placements.addImage(this.page, {
      image,
      name,
      matrix: concatenateMatrices(matrix, frame.matrix),
      isHidden,
      containerReason: container?.reason ?? null,
    });
  }

  /** Completes `frame`, which the caller creates for this invocation, and runs the form in it. */
  private *paintForm(form: Form, name: string, frame: Frame): SlicedTask {
    const { loader, placements, formInvocations } = this.context;
    if (this.runningContent.has(form)) {
      placements.addVisualCheck(this.page, 'contentParseError', {
        name,
        objectRef: form.objectRef,
      });
      return;
    }
    formInvocations.add(1);
    checkLimit('formDepth', this.runningContent.size + 1);

    const outerScope = form.resources === null ? this.extendScope(frame.scope) : frame.scope;
    const { items, scope } =
      loader.findLoadedForm(form, outerScope) ?? (yield* loader.loadForm(form, outerScope));
    frame.matrix = concatenateMatrices(form.matrix, frame.matrix);
    frame.scope = scope;
    this.runningContent.add(form);
    yield* this.paintItems(items, frame);
    this.runningContent.delete(form);
  }

  /** ISO 32000 gives a form without resources those of the page; viewers try its parent's first. */
  private extendScope(scope: ResourceScope): ResourceScope {
    const [pageResources] = this.pageScope;
    return pageResources === undefined || scope.includes(pageResources)
      ? scope
      : [...scope, pageResources];
  }

  private paintSource(source: PaintSource, frame: Frame): SlicedTask {
    return this.paintOnce(getUseKey(source), frame.isHidden, this.listSource(source, frame));
  }

  private *listSource({ resource, name }: PaintSource, frame: Frame): SlicedTask {
    const { placements } = this.context;
    const { isHidden } = frame;
    if (resource.kind === 'failure') {
      placements.addVisualCheck(this.page, resource.reason, { name });
    } else if (resource.kind === 'shading') {
      placements.addVisualCheck(this.page, 'shading', {
        name,
        objectRef: resource.objectRef,
        isHidden,
      });
    } else if (resource.kind === 'tilingPattern') {
      yield* this.paintForm(resource.cell, name, enterContainer(frame, 'patternImage'));
    } else {
      yield* this.listFont(resource, name, frame);
    }
  }

  private *listFont(font: Type3Font, name: string, frame: Frame): SlicedTask {
    const { loader, placements } = this.context;
    checkLimit('formDepth', this.runningContent.size + 1);
    const { items, scope } = yield* loader.loadGlyphs(font, this.extendScope(frame.scope));
    const container: Container = { reason: 'bitmapFont', hasImage: false };
    this.runningContent.add(font);
    yield* this.paintItems(items, { ...frame, scope, container, paintState: PLAIN_PAINT_STATE });
    this.runningContent.delete(font);
    if (!container.hasImage) return;
    const { isHidden } = frame;
    placements.addVisualCheck(this.page, 'bitmapFont', {
      name,
      objectRef: font.objectRef,
      isHidden,
    });
  }

  /** Runs `task` on the page's first use of `resource`. */
  private *paintOnce(resource: unknown, isHidden: boolean, task: SlicedTask): SlicedTask {
    const hiddenRows = this.hiddenRowsByResource.get(resource);
    if (hiddenRows === undefined) {
      const { rows } = this.context.placements;
      const firstRowIndex = rows.length;
      this.hiddenRowsByResource.set(resource, []);
      yield* task;
      if (isHidden) this.hiddenRowsByResource.set(resource, rows.slice(firstRowIndex));
    } else if (!isHidden) {
      for (const row of hiddenRows.splice(0)) {
        row.advisories = row.advisories.filter(({ code }) => code !== 'hiddenLayer');
      }
    }
  }
}

/** Returns the frame for a pattern cell or a soft mask group. The earlier reason in the list wins. */
function enterContainer(frame: Frame, reason: 'patternImage' | 'softMaskGroup'): Frame {
  const outer = frame.container;
  const container: Container =
    outer?.reason === 'bitmapFont'
      ? outer
      : {
          reason: outer?.reason === 'patternImage' ? outer.reason : reason,
          listedImages: new Set(),
        };
  return { ...frame, container, paintState: PLAIN_PAINT_STATE };
}

/** Returns the source that `frame` inherits in `slot`, with the frame that selected it. */
function findInheritedSource(
  frame: Frame,
  slot: PaintSlot,
): { source: PaintSource; frame: Frame } | null {
  const source = frame.paintState[slot];
  if (source === null || frame.parent === null) return null;
  return source === 'inherited'
    ? findInheritedSource(frame.parent, slot)
    : { source, frame: frame.parent };
}
