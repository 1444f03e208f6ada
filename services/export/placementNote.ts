import { describeEstimatedDpi, explainPlacement } from '@/constants/placementText';
import type { PlacementFacts } from '@/domain/placement';

/** Returns the unmeasured reason, the advisories and the derived DPI as sentences, or "". */
export function formatPlacementNote(placement: PlacementFacts): string {
  const sentences = explainPlacement(placement).map(({ sentence }) => sentence);
  const estimate = describeEstimatedDpi(placement);
  if (estimate !== null) sentences.push(`It is ${estimate}.`);
  return sentences.join(' ');
}
