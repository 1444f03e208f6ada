import { StyleSheet, View } from 'react-native';

import { CountTile } from '@/components/results/CountTile';
import { GateChips } from '@/components/results/GateChips';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ArrowRightIcon } from '@/components/ui/icons';
import { describeIncompletePages, describeResult } from '@/constants/resultText';
import { BAND_BY_GATE_STATE } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import type { Comparison } from '@/domain/comparison';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, formatDpi } from '@/utils/formatNumbers';

const OUTCOME_TILES = [
  { outcome: 'fixed', label: 'Fixed', band: 'ok' },
  { outcome: 'stillLow', label: 'Still low', band: 'review' },
  { outcome: 'newlyLow', label: 'Newly low', band: 'blocker' },
] as const;

const MAX_FULL_SIZE_LENGTH = '999.9'.length;

interface ComparisonSummaryProps {
  oldAudit: Audit;
  newAudit: Audit;
  comparison: Comparison;
}

export function ComparisonSummary({ oldAudit, newAudit, comparison }: ComparisonSummaryProps) {
  const { colors } = useTheme();
  const { outcomeCounts, changeCounts } = comparison;
  const incompletePages = describeIncompletePages(newAudit);
  const gateChange = `Before: ${describeResult(oldAudit)}. Now: ${describeResult(newAudit)}.`;
  useAnnouncement(gateChange);

  return (
    <Card style={styles.card}>
      <View accessible aria-label={gateChange} style={styles.gates}>
        <RevisionGate audit={oldAudit} />
        <View style={styles.arrow}>
          <ArrowRightIcon size={22} color={colors.text} />
        </View>
        <RevisionGate audit={newAudit} />
      </View>
      <View style={styles.tiles}>
        {OUTCOME_TILES.map(({ outcome, label, band }) => (
          <View
            key={outcome}
            accessible
            aria-label={`${label}: ${outcomeCounts[outcome]}`}
            style={styles.tile}
          >
            <CountTile band={band} count={outcomeCounts[outcome]} label={label} />
          </View>
        ))}
      </View>
      {outcomeCounts.lowNowUnmeasured > 0 && (
        <Callout
          severity="warning"
          message={`${formatCount(outcomeCounts.lowNowUnmeasured, 'low placement')} can no longer be measured, which does not count as fixed.`}
        />
      )}
      {incompletePages && <Callout severity="warning" message={incompletePages} />}
      <AppText variant="caption" tone="textSecondary" style={styles.unchanged}>
        {formatCount(changeCounts.same, 'placement')} unchanged
      </AppText>
    </Card>
  );
}

function RevisionGate({ audit }: { audit: Audit }) {
  const { text } = useTheme().bands[BAND_BY_GATE_STATE[audit.gateState]];
  const figure = audit.minEffectiveDpi === null ? '–' : formatDpi(audit.minEffectiveDpi);
  return (
    <View style={styles.gate}>
      <AppText variant="overline" tone="textSecondary">
        Rev {audit.revision}
      </AppText>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1.2}
        style={[
          styles.dpi,
          figure.length > MAX_FULL_SIZE_LENGTH && styles.longDpi,
          { color: text },
        ]}
      >
        {figure}
      </AppText>
      <GateChips summary={audit} style={styles.chips} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  gates: { flexDirection: 'row' },
  gate: { flex: 1, alignItems: 'center', gap: 2 },
  dpi: { fontSize: 30, lineHeight: 36 },
  longDpi: { fontSize: 21 },
  chips: { justifyContent: 'center' },
  arrow: { paddingTop: 25 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, minWidth: '30%' },
  unchanged: { textAlign: 'center' },
});
