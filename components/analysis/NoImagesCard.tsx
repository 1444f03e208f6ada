import { StyleSheet } from 'react-native';

import { GateChips } from '@/components/results/GateChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ImageOffIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import type { AuditSummary } from '@/domain/audit';

export function NoImagesCard({ summary }: { summary: AuditSummary }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={ImageOffIcon} size={56} />
      <AppText role="heading" variant="heading" style={styles.text}>
        No raster images found
      </AppText>
      <AppText tone="textSecondary" style={styles.text}>
        Text and vector artwork have no resolution to measure. You can still save the audit for your
        records.
      </AppText>
      {summary.placementCount > 0 && <GateChips summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 22, gap: 8 },
  text: { textAlign: 'center' },
});
