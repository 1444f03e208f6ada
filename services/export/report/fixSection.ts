import { PREVIEW_CAVEAT } from '@/constants/resultText';
import { TARGET_DPI } from '@/domain/bands';
import type { ExportJob } from '@/services/export/exportJob';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

import { drawFixCard, drawFixRow } from './fixItemLayouts';
import type { FixItem } from './fixItems';
import type { ReportDocument } from './reportDocument';

/** The worst items get a card with the rendered page. The rest get a row. */
const FIX_CARD_COUNT = 16;

export function listPreviewPageIndexes(items: readonly FixItem[]): number[] {
  const cardItems = items.slice(0, FIX_CARD_COUNT);
  return [...new Set(cardItems.map(({ lowestPlacement }) => lowestPlacement.pageIndex))];
}

function createIntroduction(
  job: ExportJob,
  items: readonly FixItem[],
  hasPreviews: boolean,
): string {
  const { blocker, review } = job.audit.bandCounts;
  const listedCount = items.reduce((count, item) => count + item.placementCount, 0);
  const omittedCount = blocker + review - listedCount;
  const scope =
    omittedCount > 0
      ? `The ${formatNumber(items.length)} worst images below ${TARGET_DPI} DPI. The placement tables list ${formatCount(omittedCount, 'more low placement')}.`
      : `${formatCount(items.length, 'image')} below ${TARGET_DPI} DPI${items.length > 1 ? ', worst first' : ''}.`;
  const legend = 'The outline shows where the image is on its page.';
  return [scope, legend, ...(hasPreviews ? [PREVIEW_CAVEAT] : [])].join(' ');
}

export async function drawFixSection(
  report: ReportDocument,
  job: ExportJob,
  items: readonly FixItem[],
  previewNames: ReadonlyMap<number, string>,
): Promise<void> {
  if (items.length === 0) return;
  report.startSection('What to fix', createIntroduction(job, items, previewNames.size > 0));

  for (const [index, item] of items.entries()) {
    const { pageIndex, resourceName } = item.lowestPlacement;
    const isCard = index < FIX_CARD_COUNT;
    const diagram = {
      page: await job.auditRepository.getPage(job.auditId, pageIndex),
      placements: item.outlinedPlacements,
      previewName: isCard ? previewNames.get(pageIndex) : undefined,
    };
    await report.typesetter.loadFontFor([resourceName]);
    await job.checkpoint();
    (isCard ? drawFixCard : drawFixRow)(report, item, diagram, job.units);
  }
}
