import { LARGE_FILE_BYTES, LARGE_PAGE_COUNT } from '@/domain/audit';
import type { ImportProgress } from '@/services/audits/importAudit';
import type { ExternalFile } from '@/services/platform';
import { formatCount, formatFileSize, formatNumber } from '@/utils/formatNumbers';

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface ImportProgressDisplay {
  fileLabel: string;
  headline: string;
  detail: string;
  fraction: number;
  warning: string | null;
  /** Changes only a few times per import, so that a screen reader can keep up. */
  announcement: string;
}

function describeLargeFile(sizeBytes: number, pageCount: number): string | null {
  const causes = [
    sizeBytes > LARGE_FILE_BYTES && `over ${formatFileSize(LARGE_FILE_BYTES)}`,
    pageCount > LARGE_PAGE_COUNT && `over ${formatCount(LARGE_PAGE_COUNT, 'page')}`,
  ].filter(Boolean);
  if (causes.length === 0) return null;
  return `This is a large file (${causes.join(' and ')}), so it may take a while. Keep Dotgate open.`;
}

export function describeImportProgress(
  file: ExternalFile,
  progress: ImportProgress,
): ImportProgressDisplay {
  const isCopying = progress.stage === 'copying';
  const sizeBytes = isCopying ? file.sizeBytes : progress.fileSizeBytes;
  const read = isCopying ? null : progress.read;
  const fileLabel = sizeBytes === null ? file.name : `${file.name} · ${formatFileSize(sizeBytes)}`;
  const warning = describeLargeFile(sizeBytes ?? 0, read?.pageCount ?? 0);

  if (read === null) {
    const headline = isCopying ? 'Copying the file…' : 'Opening the PDF…';
    const detail = 'Your original is not changed.';
    return { fileLabel, warning, headline, detail, fraction: 0, announcement: headline };
  }

  const { completedPageCount, pageCount, placementCount } = read;
  const fraction = completedPageCount / pageCount;
  const announcedPercent =
    Math.floor((fraction * 100) / ANNOUNCEMENT_STEP_PERCENT) * ANNOUNCEMENT_STEP_PERCENT;
  return {
    fileLabel,
    warning,
    headline: `Page ${formatNumber(Math.max(1, completedPageCount))} of ${formatNumber(pageCount)}`,
    detail: `${formatCount(placementCount, 'placement')} so far`,
    fraction,
    announcement: `Measuring images, ${announcedPercent} percent`,
  };
}
