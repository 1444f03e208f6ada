import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PagePreview } from '@/components/page/PagePreview';
import { PlacementPicture } from '@/components/page/PlacementPicture';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Maximize2Icon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { PREVIEW_CAVEAT } from '@/constants/resultText';
import { LAYOUT } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import type { PlacementFacts } from '@/domain/placement';
import { useTheme } from '@/hooks/useTheme';

const PADDING = 12;
const GAP = 12;
const PAGE_WIDTH_FRACTION = 0.34;
const HEIGHT_FRACTION = 0.48;

interface PictureCardProps {
  audit: Audit;
  placement: PlacementFacts;
  onOpenPage: () => void;
}

/** The picture beside its page, on which it is outlined. */
export function PictureCard({ audit, placement, onOpenPage }: PictureCardProps) {
  const { colors } = useTheme();
  const columnWidth = Math.min(useWindowDimensions().width, LAYOUT.maxContentWidth);
  const contentWidth = columnWidth - 2 * (LAYOUT.gutter + PADDING + 1) - GAP;
  const hasPicture = placement.matrix !== null;
  const pageWidth = hasPicture ? Math.round(contentWidth * PAGE_WIDTH_FRACTION) : contentWidth;
  const height = Math.round(contentWidth * HEIGHT_FRACTION);

  return (
    <PressableScale isRow label={`View on page ${placement.pageIndex}`} onPress={onOpenPage}>
      <Card style={[styles.card, { backgroundColor: colors.inset }]}>
        <View style={styles.pictures}>
          {hasPicture && (
            <PlacementPicture
              audit={audit}
              placement={placement}
              width={contentWidth - pageWidth}
              height={height}
              contentFit="contain"
            />
          )}
          <View style={[styles.page, { width: pageWidth, height }]}>
            <PagePreview
              audit={audit}
              pageIndex={placement.pageIndex}
              maxWidth={pageWidth}
              maxHeight={height}
              emphasizedPlacement={placement}
            />
          </View>
        </View>
        <View style={styles.footer}>
          <AppText variant="small" tone="textOnInset" style={styles.caveat}>
            {PREVIEW_CAVEAT}
          </AppText>
          <Maximize2Icon size={15} color={colors.primary} />
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING, gap: 8 },
  pictures: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
  page: { alignItems: 'center', justifyContent: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  caveat: { flex: 1, fontWeight: '500' },
});
