import type { PdfDocument } from './pdfDocument';
import { Dict } from './pdfjs';
import { toDict, toList, toName } from './pdfObjects';

type GroupStateReader = (group: Dict) => boolean;

/** Evaluates optional content (ISO 32000, 8.11) in the default configuration. */
export class OptionalContent {
  readonly isPresent: boolean;
  private readonly isBaseStateOn: boolean = true;
  private readonly stateOverrides = new Map<unknown, boolean>();
  private readonly hiddenCache = new Map<Dict, boolean>();

  constructor(private readonly document: PdfDocument) {
    const { catalog } = document;
    this.isPresent = catalog.has('OCProperties');
    try {
      const configuration = toDict(toDict(catalog.get('OCProperties'))?.get('D'));
      this.isBaseStateOn = toName(configuration?.get('BaseState')) !== 'OFF';
      for (const group of toList(configuration?.getArray('ON')))
        this.stateOverrides.set(group, true);
      for (const group of toList(configuration?.getArray('OFF')))
        this.stateOverrides.set(group, false);
    } catch (error) {
      // Layers only add an advisory, so damage to them changes no measurement.
      document.rethrowIfFatal(error);
    }
  }

  /** True if a group or membership dictionary hides its content by default or for printing. */
  isHidden(value: unknown): boolean {
    if (!this.isPresent || value === undefined) return false;
    return this.document.readOrElse(() => {
      const dict = this.document.xref.fetchIfRef(value);
      if (!(dict instanceof Dict)) return false;
      const isHidden =
        this.hiddenCache.get(dict) ??
        !(this.isVisible(dict, this.isOnByDefault) && this.isVisible(dict, this.isOnForPrinting));
      this.hiddenCache.set(dict, isHidden);
      return isHidden;
    }, false);
  }

  private readonly isOnByDefault: GroupStateReader = (group) =>
    this.stateOverrides.get(group) ?? this.isBaseStateOn;

  private readonly isOnForPrinting: GroupStateReader = (group) => {
    const printUsage = toDict(toDict(group.get('Usage'))?.get('Print'));
    const printState = toName(printUsage?.get('PrintState'));
    return printState === null ? this.isOnByDefault(group) : printState !== 'OFF';
  };

  private isVisible(dict: Dict, isOn: GroupStateReader): boolean {
    if (toName(dict.get('Type')) !== 'OCMD') return isOn(dict);
    const expression = dict.get('VE');
    if (Array.isArray(expression)) return this.evaluateExpression(expression, isOn, new Map());

    const groups = toList(dict.getArray('OCGs')).filter((group) => group instanceof Dict);
    if (groups.length === 0) return true;
    switch (toName(dict.get('P'))) {
      case 'AllOn':
        return groups.every(isOn);
      case 'AnyOff':
        return !groups.every(isOn);
      case 'AllOff':
        return !groups.some(isOn);
      default:
        return groups.some(isOn);
    }
  }

  /** `results` evaluates a shared subexpression once, and ends a cycle. */
  private evaluateExpression(
    value: unknown,
    isOn: GroupStateReader,
    results: Map<unknown, boolean>,
  ): boolean {
    const expression = this.document.xref.fetchIfRef(value);
    if (!Array.isArray(expression)) return !(expression instanceof Dict) || isOn(expression);
    const knownResult = results.get(expression);
    if (knownResult !== undefined) return knownResult;

    results.set(expression, true);
    const operator = toName(this.document.xref.fetchIfRef(expression[0]));
    const states = expression.slice(1).map((item) => this.evaluateExpression(item, isOn, results));
    const isAnyOn = states.includes(true);
    const result = operator === 'And' ? !states.includes(false) : isAnyOn !== (operator === 'Not');
    results.set(expression, result);
    return result;
  }
}
