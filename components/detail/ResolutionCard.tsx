import { BandChip } from '@/components/results/BandChip';
import { DpiFigure } from '@/components/results/DpiFigure';
import { DpiScale } from '@/components/results/DpiScale';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/SplitRow';
import { describeEstimatedDpi, UNMEASURED_REASON_TEXT } from '@/constants/placementText';
import type { PlacementFacts } from '@/domain/placement';

/** The DPI on the band scale, or the reason why there is none. */
export function ResolutionCard({ placement }: { placement: PlacementFacts }) {
  const { minDpi, band, unmeasuredReason } = placement;
  const reason = unmeasuredReason && UNMEASURED_REASON_TEXT[unmeasuredReason];
  const estimate = describeEstimatedDpi(placement);

  return (
    <Card accessible>
      <SplitRow>
        {minDpi !== null && <DpiFigure dpi={minDpi} />}
        {reason && <AppText variant="heading">{reason.label}</AppText>}
        <BandChip band={band} />
      </SplitRow>
      {minDpi !== null && <DpiScale dpi={minDpi} />}
      {reason && <AppText>{reason.sentence}</AppText>}
      {estimate && <AppText tone="textSecondary">It works out to {estimate}.</AppText>}
    </Card>
  );
}
