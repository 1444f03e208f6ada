import {
  type DisplayItem,
  getUseKey,
  PAINT_SLOTS,
  type PaintSlot,
  type PaintSource,
  type PaintState,
  type SoftMaskItem,
} from './displayList';
import { Operator } from './operators';

const PAINT_OPERATORS: Record<PaintSlot, number> = {
  fill: Operator.fill | Operator.fillAndStroke | Operator.showText,
  stroke: Operator.stroke | Operator.fillAndStroke | Operator.showText,
  font: Operator.showText,
};
const RESET_OPERATORS: Record<PaintSlot, number> = {
  fill: Operator.setFillColor,
  stroke: Operator.setStrokeColor,
  font: Operator.setFont,
};

/** The graphics state parameters that can bring an image into any painting operation. */
export interface Brush extends PaintState {
  softMask: SoftMaskItem | null;
}

/** Adds an item the first time that a stream paints with a pattern, a Type 3 font or a soft mask. */
export class PaintTracker {
  /** Path, text and color operators matter only while the brush holds something unrecorded. */
  operatorMask = 0;
  private readonly visibleUses = new Set<unknown>();
  private readonly hiddenUses = new Set<unknown>();
  private isHidden = false;

  constructor(
    private readonly items: DisplayItem[],
    public brush: Brush,
  ) {
    this.updateMask();
  }

  setBrush(brush: Brush): void {
    if (brush === this.brush) return;
    this.brush = brush;
    this.updateMask();
  }

  setSlot(slot: PaintSlot, value: PaintState[PaintSlot]): void {
    if (this.brush[slot] !== value) this.setBrush({ ...this.brush, [slot]: value });
  }

  setHidden(isHidden: boolean): void {
    this.isHidden = isHidden;
    this.updateMask();
  }

  /** Records what `operator` paints with. Every operator paints through the soft mask. */
  recordPaint(operator: number): void {
    const { brush, isHidden } = this;
    if (this.operatorMask === 0) return;
    if (brush.softMask !== null && this.markUsed(brush.softMask.form)) {
      this.items.push({ ...brush.softMask, isHidden });
    }
    for (const slot of PAINT_SLOTS) {
      const source = brush[slot];
      if (source === null || (PAINT_OPERATORS[slot] & operator) === 0) continue;
      if (source !== 'inherited') this.recordSource(source);
      else if (this.markUsed(slot)) this.items.push({ kind: 'inheritedPaint', slot, isHidden });
    }
    this.updateMask();
  }

  recordSource(source: PaintSource): void {
    if (!this.markUsed(getUseKey(source))) return;
    this.items.push({ kind: 'paint', source, isHidden: this.isHidden });
  }

  private isUsed(key: unknown): boolean {
    return this.visibleUses.has(key) || (this.isHidden && this.hiddenUses.has(key));
  }

  /** Returns true on the first use. */
  private markUsed(key: unknown): boolean {
    if (this.isUsed(key)) return false;
    (this.isHidden ? this.hiddenUses : this.visibleUses).add(key);
    return true;
  }

  private updateMask(): void {
    const { brush } = this;
    let mask = 0;
    if (brush.softMask !== null && !this.isUsed(brush.softMask.form)) {
      mask = PAINT_OPERATORS.fill | PAINT_OPERATORS.stroke;
    }
    for (const slot of PAINT_SLOTS) {
      const source = brush[slot];
      if (source === null) continue;
      mask |= RESET_OPERATORS[slot];
      if (!this.isUsed(source === 'inherited' ? slot : getUseKey(source)))
        mask |= PAINT_OPERATORS[slot];
    }
    this.operatorMask = mask;
  }
}
