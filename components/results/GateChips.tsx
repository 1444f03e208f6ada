import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ImageOffIcon } from '@/components/ui/icons';
import { getGateLabel, getVisualCheckLabel } from '@/constants/resultText';
import { BAND_BY_GATE_STATE } from '@/constants/theme';
import type { AuditSummary } from '@/domain/audit';

import { BandChip } from './BandChip';

interface GateChipsProps {
  summary: AuditSummary;
  style?: StyleProp<ViewStyle>;
}

/** The gate, always with the count of visual checks beside it. */
export function GateChips({ summary, style }: GateChipsProps) {
  const visualCheckLabel = getVisualCheckLabel(summary);
  return (
    <View style={[styles.chips, style]}>
      <BandChip
        band={BAND_BY_GATE_STATE[summary.gateState]}
        label={getGateLabel(summary)}
        icon={summary.gateState === 'none' ? ImageOffIcon : undefined}
      />
      {visualCheckLabel && <BandChip band="unmeasured" label={visualCheckLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
