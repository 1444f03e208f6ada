import type { PlacementFacts } from '@/domain/placement';
import { convertPoints } from '@/domain/resolution';
import { forEachPlacementBatch } from '@/services/placementBatches';

import { formatCsvRecord } from './csvRecord';
import type { ExportJob } from './exportJob';
import { formatPlacementNote } from './placementNote';

/** Four decimals keep a strip of one pixel at 2,400 DPI above zero. */
const formatInches = (lengthPt: number) => convertPoints(lengthPt, 'in').toFixed(4);
const formatDpiField = (dpi: number | null) => dpi?.toFixed(1) ?? '';
const formatFlag = (flag: boolean) => (flag ? 'yes' : 'no');

const COLUMNS: Record<string, (placement: PlacementFacts) => string> = {
  page: ({ pageIndex }) => String(pageIndex),
  resource: ({ resourceName }) => resourceName,
  object_ref: ({ objectRef }) => objectRef,
  px_w: ({ pixelWidth }) => String(pixelWidth),
  px_h: ({ pixelHeight }) => String(pixelHeight),
  placed_w_in: ({ placedWidthPt }) => formatInches(placedWidthPt),
  placed_h_in: ({ placedHeightPt }) => formatInches(placedHeightPt),
  dpi_h: ({ effDpiH }) => formatDpiField(effDpiH),
  dpi_v: ({ effDpiV }) => formatDpiField(effDpiV),
  dpi_min: ({ minDpi }) => formatDpiField(minDpi),
  band: ({ band }) => band,
  bpc: ({ bitsPerComponent }) => String(bitsPerComponent ?? ''),
  color_space: ({ colorSpace }) => colorSpace,
  filters: ({ filters }) => filters.join(';'),
  soft_mask: ({ hasSoftMask }) => formatFlag(hasSoftMask),
  rotated: ({ isRotatedOrSkewed }) => formatFlag(isRotatedOrSkewed),
  note: formatPlacementNote,
};
const FIELD_FORMATTERS = Object.values(COLUMNS);

function formatPlacementRecord(placement: PlacementFacts): string {
  return formatCsvRecord(FIELD_FORMATTERS.map((formatField) => formatField(placement)));
}

export async function writeManifest(job: ExportJob): Promise<void> {
  const { placementCount } = job.audit;
  const encoder = new TextEncoder();
  job.writeBytes(encoder.encode(formatCsvRecord(Object.keys(COLUMNS))));
  await forEachPlacementBatch(job, placementCount, (placements, fraction) => {
    job.writeBytes(encoder.encode(placements.map(formatPlacementRecord).join('')));
    job.onProgress(fraction);
  });
}
