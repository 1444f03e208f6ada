import {
  describeEstimatedDpi,
  explainAdvisory,
  UNMEASURED_REASON_TEXT,
} from '@/constants/placementText';
import type { PlacementFacts } from '@/domain/placement';

import { measureHeight } from './canvas';
import type { ReportDocument } from './reportDocument';
import { COLORS, TEXT_STYLES } from './reportStyle';

const LABEL_WIDTH = 100;
const ENTRY_PADDING = 3;
const MIN_START_HEIGHT = 100;

/** A table row has short remarks. The key explains each of them once, after the table. */
export class TableKey {
  private readonly explanationsByLabel = new Map<string, string>();

  /** Returns the remarks for the row of `placement`, or "" if it has none. */
  addRemarks(placement: PlacementFacts): string {
    const remarks: string[] = [];
    if (placement.unmeasuredReason !== null) {
      const { label, sentence, check } = UNMEASURED_REASON_TEXT[placement.unmeasuredReason];
      this.explanationsByLabel.set(label, `${sentence} ${check}`);
      remarks.push(label);
    }
    for (const advisory of placement.advisories) {
      const { label, sentence } = explainAdvisory(advisory);
      // This sentence holds the DPI of the placement's own mask.
      if (advisory.code === 'maskedFill') {
        remarks.push(sentence);
      } else {
        this.explanationsByLabel.set(label, sentence);
        remarks.push(label);
      }
    }
    return [...remarks, describeEstimatedDpi(placement)].filter(Boolean).join(' · ');
  }

  draw(report: ReportDocument): void {
    if (this.explanationsByLabel.size === 0) return;
    const { typesetter, left, width } = report;
    report.startSection('Key to the remarks', '', MIN_START_HEIGHT);
    for (const [label, explanation] of this.explanationsByLabel) {
      const lines = typesetter.wrapText(explanation, TEXT_STYLES.small, width - LABEL_WIDTH);
      const height = measureHeight(lines) + 2 * ENTRY_PADDING;
      report.breakPageFor(height);
      report.drawRule(COLORS.border);
      const top = report.y + ENTRY_PADDING;
      report.canvas.drawLines([typesetter.createLine(label, TEXT_STYLES.smallBold)], left, top);
      report.canvas.drawLines(lines, left + LABEL_WIDTH, top);
      report.y += height;
    }
  }
}
