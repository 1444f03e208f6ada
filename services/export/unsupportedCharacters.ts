import type { Audit } from '@/domain/audit';
import { createCheckpoint, forEachPlacementBatch } from '@/services/placementBatches';

import type { ExportJob } from './exportJob';
import { listPlacementTexts, loadFontkit, needsUnicodeFont, normalizeText } from './printableText';

/** Bounds the wait of the export sheet on a very large audit. */
const MAX_SCANNED_PLACEMENT_COUNT = 2000;

/** Returns the distinct characters that the report prints as `REPLACEMENT_CHARACTER`. */
export async function findUnsupportedCharacters(
  { auditRepository, loadReportFont }: Pick<ExportJob, 'auditRepository' | 'loadReportFont'>,
  audit: Audit,
): Promise<string[]> {
  const candidates = new Set<string>();
  function collectCandidates(text: string): void {
    const normalizedText = normalizeText(text);
    if (!needsUnicodeFont(normalizedText)) return;
    for (const character of normalizedText) candidates.add(character);
  }

  [audit.jobName, audit.sourceFileName, audit.notes].forEach(collectCandidates);
  await forEachPlacementBatch(
    { auditRepository, auditId: audit.id, checkpoint: createCheckpoint() },
    Math.min(audit.placementCount, MAX_SCANNED_PLACEMENT_COUNT),
    (placements) => placements.flatMap(listPlacementTexts).forEach(collectCandidates),
  );
  if (candidates.size === 0) return [];

  const font = loadFontkit().create(await loadReportFont());
  return [...candidates].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}
