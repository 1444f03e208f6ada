import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ChevronRightIcon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { SplitRow } from '@/components/ui/SplitRow';
import { describeGate, describeIncompletePages, describeResult } from '@/constants/resultText';
import type { AuditSummary } from '@/domain/audit';
import { useTheme } from '@/hooks/useTheme';

import { DpiFigure } from './DpiFigure';
import { DpiScale } from './DpiScale';
import { GateChips } from './GateChips';

interface GateCardProps {
  summary: AuditSummary;
  /** Opens the lowest placement. */
  onPress?: () => void;
}

export function GateCard({ summary, onPress }: GateCardProps) {
  const { colors } = useTheme();
  const { minEffectiveDpi } = summary;
  const description = describeGate(summary);
  const incompletePages = describeIncompletePages(summary);
  const label = [`${describeResult(summary)}.`, description, incompletePages]
    .filter(Boolean)
    .join(' ');

  const card = (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="overline" tone="textSecondary">
          Lowest DPI
        </AppText>
        <GateChips summary={summary} />
      </SplitRow>
      {minEffectiveDpi !== null && <DpiFigure dpi={minEffectiveDpi} />}
      <View style={styles.descriptionRow}>
        <AppText variant={minEffectiveDpi === null ? 'heading' : 'body'} style={styles.description}>
          {description}
        </AppText>
        {onPress && <ChevronRightIcon size={18} color={colors.textSecondary} />}
      </View>
      {minEffectiveDpi !== null && <DpiScale dpi={minEffectiveDpi} />}
      {incompletePages && <Callout severity="warning" message={incompletePages} />}
    </Card>
  );

  return onPress ? (
    <PressableScale
      isRow
      label={label}
      accessibilityHint="Opens the lowest placement"
      onPress={onPress}
    >
      {card}
    </PressableScale>
  ) : (
    <View accessible aria-label={label}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13, gap: 3 },
  descriptionRow: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingBottom: 2 },
  description: { flex: 1 },
});
