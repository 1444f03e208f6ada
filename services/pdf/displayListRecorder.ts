import type { ContentScanner } from './contentScanner';
import type { DisplayItem, PaintSlot, PaintState } from './displayList';
import { type ImageFacts, readImageDictionary } from './imageFacts';
import { readInlineImage } from './inlineImage';
import { checkLimit, type LimitCounter } from './limits';
import { Operator } from './operators';
import { type Brush, PaintTracker } from './paintTracker';
import type { PdfDocument } from './pdfDocument';
import { Name } from './pdfjs';
import { decodeName, toName } from './pdfObjects';
import { findResource, type ResourceReader, type ResourceScope } from './resourceReader';
import type { Failure } from './resourceTypes';
import type { OperatorHandler } from './scanContentStream';
import {
  appendTransform,
  IDENTITY_CHAIN,
  resolveTransform,
  type TransformChain,
} from './transformChain';

const ALWAYS_HANDLED =
  Operator.saveState |
  Operator.restoreState |
  Operator.transform |
  Operator.paintXObject |
  Operator.inlineImage |
  Operator.paintShading |
  Operator.setGraphicsState |
  Operator.setFillPattern |
  Operator.setStrokePattern;
const MARKED_CONTENT = Operator.beginMarkedContent | Operator.endMarkedContent;

export interface RecorderContext {
  document: PdfDocument;
  resources: ResourceReader;
  /** Each recorded item is replayed at least once, so these reach a limit before memory fills. */
  recordedRows: LimitCounter;
  recordedInvocations: LimitCounter;
}

/** Interprets the operators of one content stream into a display list. */
export class DisplayListRecorder implements OperatorHandler {
  readonly items: DisplayItem[] = [];
  operatorMask = 0;
  private readonly baseMask: number;
  private readonly paints: PaintTracker;
  private readonly savedStates: { transform: TransformChain; brush: Brush }[] = [];
  private transform = IDENTITY_CHAIN;
  private markedContentDepth = 0;
  /** The depth of the outermost marked content on a hidden layer, or 0. */
  private hiddenDepth = 0;

  constructor(
    private readonly context: RecorderContext,
    private readonly scope: ResourceScope,
    paintState: PaintState,
    hasType3Font: boolean,
  ) {
    this.paints = new PaintTracker(this.items, { ...paintState, softMask: null });
    this.baseMask =
      ALWAYS_HANDLED |
      (hasType3Font ? Operator.setFont : 0) |
      (context.resources.optionalContent.isPresent ? MARKED_CONTENT : 0);
    this.operatorMask = this.baseMask | this.paints.operatorMask;
  }

  handleOperator(operator: number, scanner: ContentScanner): void {
    try {
      this.applyOperator(operator, scanner);
    } catch (error) {
      this.context.document.rethrowIfFatal(error);
      scanner.hasSyntaxError = true;
    }
    this.operatorMask = this.baseMask | this.paints.operatorMask;
  }

  private applyOperator(operator: number, scanner: ContentScanner): void {
    switch (operator) {
      case Operator.saveState:
        this.savedStates.push({ transform: this.transform, brush: this.paints.brush });
        return checkLimit('savedStateCount', this.savedStates.length);
      case Operator.restoreState:
        return this.restoreState();
      case Operator.transform:
        this.transform = appendTransform(this.transform, scanner);
        return;
      case Operator.paintXObject:
        return this.paintXObject(scanner);
      case Operator.inlineImage:
        return this.paintInlineImage(scanner);
      case Operator.paintShading:
        return this.paintShading(scanner);
      case Operator.setGraphicsState:
        return this.setGraphicsState(scanner);
      case Operator.setFillColor:
        return this.paints.setSlot('fill', null);
      case Operator.setStrokeColor:
        return this.paints.setSlot('stroke', null);
      case Operator.setFillPattern:
        return this.setPattern('fill', scanner);
      case Operator.setStrokePattern:
        return this.setPattern('stroke', scanner);
      case Operator.setFont:
        return this.setFont(scanner);
      case Operator.beginMarkedContent:
        return this.beginMarkedContent(scanner);
      case Operator.endMarkedContent:
        return this.endMarkedContent();
      default:
        return this.paints.recordPaint(operator);
    }
  }

  /** Returns the operator's last name operand and its entry in the resources. */
  private lookUpOperand(category: string, scanner: ContentScanner) {
    const operand = scanner
      .readOperands()
      .filter((token) => token instanceof Name)
      .pop();
    if (operand === undefined) throw new Error(`An operator lacks its ${category} name`);
    const value = findResource(this.scope, category, operand.name);
    return { name: decodeName(operand.name), value };
  }

  /** Viewers ignore a `Q` without a `q`. */
  private restoreState(): void {
    const state = this.savedStates.pop();
    if (state === undefined) return;
    this.transform = state.transform;
    this.paints.setBrush(state.brush);
  }

  private paintXObject(scanner: ContentScanner): void {
    const { name, value } = this.lookUpOperand('XObject', scanner);
    const xObject = this.context.resources.getXObject(value, this.scope);
    if (xObject.kind === 'failure') return this.addFailure(xObject, name);
    const isHidden = this.hiddenDepth > 0 || xObject.isHidden;
    if (xObject.kind === 'image') return this.addImage(xObject.facts, name, isHidden, scanner);

    this.paints.recordPaint(Operator.paintXObject);
    this.context.recordedInvocations.add(1);
    const matrix = resolveTransform(this.transform, scanner);
    const paintState = this.paints.brush;
    this.items.push({ kind: 'form', form: xObject, name, matrix, isHidden, paintState });
  }

  private paintInlineImage(scanner: ContentScanner): void {
    const { resources } = this.context;
    const { image, end } = readInlineImage(scanner.bytes, scanner.position, (dict) =>
      readImageDictionary(dict, (colorSpace) => resources.getColorSpace(colorSpace, this.scope)),
    );
    scanner.resumeAt(end ?? scanner.bytes.length);
    if (end === null) scanner.hasSyntaxError = true;
    this.addImage(image, '', this.hiddenDepth > 0, scanner);
  }

  private addImage(image: ImageFacts, name: string, isHidden: boolean, scanner: ContentScanner) {
    this.paints.recordPaint(image.isStencilMask ? Operator.fill : Operator.paintXObject);
    this.context.recordedRows.add(1);
    const matrix = resolveTransform(this.transform, scanner);
    this.items.push({ kind: 'image', image, name, matrix, isHidden });
  }

  private addFailure(failure: Failure, name: string): void {
    this.context.recordedRows.add(1);
    this.items.push({ ...failure, name });
  }

  private paintShading(scanner: ContentScanner): void {
    const { name, value } = this.lookUpOperand('Shading', scanner);
    const resource = this.context.resources.getShading(value);
    if (resource.kind === 'failure') return this.addFailure(resource, name);
    this.paints.recordPaint(Operator.paintShading);
    this.paints.recordSource({ resource, name });
  }

  private setGraphicsState(scanner: ContentScanner): void {
    const { name, value } = this.lookUpOperand('ExtGState', scanner);
    const parameters = this.context.resources.getGraphicsState(value);
    if (parameters.kind === 'failure')
      return this.paints.recordSource({ resource: parameters, name });

    const { font, softMaskGroup: form } = parameters;
    if (font !== undefined) this.paints.setSlot('font', font && { resource: font, name });
    if (form === undefined || (form === null && this.paints.brush.softMask === null)) return;
    // A soft mask keeps the matrix that is current when it is set (ISO 32000, 11.6.5.2).
    const matrix = form && resolveTransform(this.transform, scanner);
    const softMask = form && { kind: 'softMask' as const, form, name, matrix, isHidden: false };
    this.paints.setBrush({ ...this.paints.brush, softMask });
  }

  private setPattern(slot: PaintSlot, scanner: ContentScanner): void {
    const { name, value } = this.lookUpOperand('Pattern', scanner);
    this.paints.setSlot(slot, { resource: this.context.resources.getPattern(value), name });
  }

  private setFont(scanner: ContentScanner): void {
    const { name, value } = this.lookUpOperand('Font', scanner);
    const resource = this.context.resources.getType3Font(value);
    this.paints.setSlot('font', resource && { resource, name });
  }

  private beginMarkedContent(scanner: ContentScanner): void {
    this.markedContentDepth += 1;
    if (this.hiddenDepth > 0) return;
    const [tag, propertyName] = scanner.readOperands().map(toName);
    if (tag !== 'OC' || !propertyName) return;
    const properties = findResource(this.scope, 'Properties', propertyName);
    if (!this.context.resources.optionalContent.isHidden(properties)) return;
    this.hiddenDepth = this.markedContentDepth;
    this.paints.setHidden(true);
  }

  private endMarkedContent(): void {
    this.markedContentDepth = Math.max(0, this.markedContentDepth - 1);
    if (this.markedContentDepth >= this.hiddenDepth) return;
    this.hiddenDepth = 0;
    this.paints.setHidden(false);
  }
}
