import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import type { SlicedTask } from '@/utils/timeSlices';

import {
  type DisplayList,
  getUseKey,
  type ImageItem,
  type PaintSource,
  PLAIN_PAINT_STATE,
} from './displayList';
import type { DisplayListLoader } from './displayListLoader';
import { checkLimit, type LimitCounter } from './limits';
import { type Container, enterContainer, findInheritedSource, type Frame } from './paintFrame';
import { concatenateMatrices } from './pdfObjects';
import type { PlacementList } from './placementList';
import { type RecursiveTask, runRecursiveTask } from './recursiveTask';
import type { ResourceScope } from './resourceReader';
import type { Form, Type3Font } from './resourceTypes';

const ITEMS_PER_STEP = 32;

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
    const frame: Frame = {
      matrix: this.pageMatrix,
      scope: this.pageScope,
      isHidden: false,
      container: null,
      paintState: PLAIN_PAINT_STATE,
      parent: null,
    };
    return runRecursiveTask(this.paintItems(items, frame));
  }

  private *paintItems(items: DisplayList, frame: Frame): RecursiveTask {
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
        yield this.paintForm(item.form, item.name, {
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
        yield this.paintOnce(item.form, isHidden, this.paintForm(item.form, item.name, groupFrame));
      } else if (item.kind === 'paint') {
        yield this.paintSource(item.source, { ...frame, isHidden });
      } else {
        const inherited = findInheritedSource(frame, item.slot);
        if (inherited !== null) {
          yield this.paintSource(inherited.source, { ...inherited.frame, isHidden });
        }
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
  private *paintForm(form: Form, name: string, frame: Frame): RecursiveTask {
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
    yield this.paintItems(items, frame);
    this.runningContent.delete(form);
  }

  /** ISO 32000 gives a form without resources those of the page; viewers try its parent's first. */
  private extendScope(scope: ResourceScope): ResourceScope {
    const [pageResources] = this.pageScope;
    return pageResources === undefined || scope.includes(pageResources)
      ? scope
      : [...scope, pageResources];
  }

  private paintSource(source: PaintSource, frame: Frame): RecursiveTask {
    return this.paintOnce(getUseKey(source), frame.isHidden, this.listSource(source, frame));
  }

  private *listSource({ resource, name }: PaintSource, frame: Frame): RecursiveTask {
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
      yield this.paintForm(resource.cell, name, enterContainer(frame, 'patternImage'));
    } else {
      yield this.listFont(resource, name, frame);
    }
  }

  private *listFont(font: Type3Font, name: string, frame: Frame): RecursiveTask {
    const { loader, placements } = this.context;
    checkLimit('formDepth', this.runningContent.size + 1);
    const { items, scope } = yield* loader.loadGlyphs(font, this.extendScope(frame.scope));
    const container: Container = { reason: 'bitmapFont', hasImage: false };
    this.runningContent.add(font);
    yield this.paintItems(items, { ...frame, scope, container, paintState: PLAIN_PAINT_STATE });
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
  private *paintOnce(resource: unknown, isHidden: boolean, task: RecursiveTask): RecursiveTask {
    const hiddenRows = this.hiddenRowsByResource.get(resource);
    if (hiddenRows === undefined) {
      const { rows } = this.context.placements;
      const firstRowIndex = rows.length;
      this.hiddenRowsByResource.set(resource, []);
      yield task;
      if (isHidden) this.hiddenRowsByResource.set(resource, rows.slice(firstRowIndex));
    } else if (!isHidden) {
      for (const row of hiddenRows.splice(0)) {
        row.advisories = row.advisories.filter(({ code }) => code !== 'hiddenLayer');
      }
    }
  }
}
