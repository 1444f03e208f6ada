import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { explainAdvisory, UNMEASURED_REASON_TEXT } from '@/constants/placementText';
import { isLowBand, TARGET_DPI } from '@/domain/bands';
import type { PlacementFacts } from '@/domain/placement';
import { computeResolutionFix } from '@/domain/resolution';
import { useTheme } from '@/hooks/useTheme';
import { useUnits } from '@/stores/settingsStore';
import { formatMaximumSize, formatPixelSize } from '@/utils/formatNumbers';

/** What to do about a placement, and its advisories. */
export function AdviceCards({ placement }: { placement: PlacementFacts }) {
  const { band, unmeasuredReason, advisories } = placement;
  const isLineArt = advisories.some(({ code }) => code === 'lineArt');

  return (
    <>
      {isLowBand(band) && <FixAdvice placement={placement} />}
      {unmeasuredReason && (
        <Advice heading="What to check">{UNMEASURED_REASON_TEXT[unmeasuredReason].check}</Advice>
      )}
      {band === 'oversampled' && !isLineArt && (
        <Advice heading="Possibly oversampled">
          This does not block print. The extra pixels mainly add to the file size.
        </Advice>
      )}
      {advisories.length > 0 && (
        <Card heading="Good to know">
          {advisories.map(explainAdvisory).map(({ label, sentence }) => (
            <View key={label} accessible>
              <AppText variant="strong">{label}</AppText>
              <AppText tone="textSecondary">{sentence}</AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

function FixAdvice({ placement }: { placement: PlacementFacts }) {
  const fix = computeResolutionFix(placement);
  const pixelSize = formatPixelSize(fix.requiredPixelWidth, fix.requiredPixelHeight);
  const maximumSize = formatMaximumSize(fix.maxWidthPt, fix.maxHeightPt, useUnits());
  return (
    <Advice heading={`To reach ${TARGET_DPI} DPI`}>
      Use an image of at least <Figure text={pixelSize} />, or print this one no larger than{' '}
      <Figure text={maximumSize} />.
    </Advice>
  );
}

/** Uses no-break spaces, so that a size is never split across lines. */
function Figure({ text }: { text: string }) {
  return <AppText style={styles.figure}>{text.replace(/ /g, '\u00A0')}</AppText>;
}

function Advice({ heading, children }: { heading: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card
      accessible
      style={[
        styles.advice,
        { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
      ]}
    >
      <AppText variant="overline" tone="primary">
        {heading}
      </AppText>
      <AppText>{children}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  advice: { gap: 6 },
  figure: { fontWeight: '700' },
});
