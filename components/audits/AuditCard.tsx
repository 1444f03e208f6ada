import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/page/PagePreview';
import { BandBar } from '@/components/results/BandBar';
import { GateChips } from '@/components/results/GateChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/SplitRow';
import { describeContents } from '@/constants/resultText';
import type { Audit } from '@/domain/audit';
import { formatModifiedDate } from '@/utils/formatDate';

const COVER_WIDTH = 62;
const COVER_HEIGHT = 84;

export function AuditCard({ audit }: { audit: Audit }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.cover}>
          <PagePreview
            audit={audit}
            pageIndex={1}
            maxWidth={COVER_WIDTH}
            maxHeight={COVER_HEIGHT}
            hasOutlines={false}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2} style={styles.jobName}>
            {audit.jobName}
          </AppText>
          <AppText variant="caption" tone="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {audit.sourceFileName}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {describeContents(audit.pageCount, audit.placementCount)}
          </AppText>
          <View style={styles.result}>
            <SplitRow>
              <GateChips summary={audit} />
              <AppText variant="caption" tone="textSecondary">
                {formatModifiedDate(audit.updatedAt)}
              </AppText>
            </SplitRow>
          </View>
        </View>
      </View>
      <BandBar bandCounts={audit.bandCounts} height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  cover: {
    width: COVER_WIDTH,
    height: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  jobName: { fontSize: 16, lineHeight: 21 },
  result: { marginTop: 5 },
});
