import { ScrollView, StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/page/PagePreview';
import { BandChip } from '@/components/results/BandChip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { LAYOUT } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import { classifyBand } from '@/domain/bands';
import { usePagesToFix } from '@/hooks/usePlacementQueries';
import { formatDpi } from '@/utils/formatNumbers';

const MAX_PAGE_COUNT = 12;
const PREVIEW_WIDTH = 104;
const PREVIEW_HEIGHT = 88;

interface PagesCardProps {
  audit: Audit;
  onOpenPage: (pageIndex: number) => void;
}

/** The pages with a low placement, worst first, or the first pages if there are none. */
export function PagesCard({ audit, onOpenPage }: PagesCardProps) {
  const { data: pagesToFix } = usePagesToFix(audit.id, MAX_PAGE_COUNT + 1);
  if (pagesToFix === undefined) return null;

  const hasPagesToFix = pagesToFix.length > 0;
  const pages = hasPagesToFix
    ? pagesToFix.slice(0, MAX_PAGE_COUNT)
    : Array.from({ length: Math.min(audit.pageCount, MAX_PAGE_COUNT) }, (_, index) => ({
        pageIndex: index + 1,
        minDpi: null,
      }));
  const truncationNote = pagesToFix.length > MAX_PAGE_COUNT ? ` · worst ${MAX_PAGE_COUNT}` : '';

  return (
    <Card style={styles.card} heading={hasPagesToFix ? `Pages to fix${truncationNote}` : 'Pages'}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.pages}
      >
        {pages.map(({ pageIndex, minDpi }) => (
          <PressableScale
            key={pageIndex}
            label={`View page ${pageIndex}${minDpi === null ? '' : `, lowest ${formatDpi(minDpi)} DPI`}`}
            onPress={() => onOpenPage(pageIndex)}
            style={styles.page}
          >
            <View style={styles.preview}>
              <PagePreview
                audit={audit}
                pageIndex={pageIndex}
                maxWidth={PREVIEW_WIDTH}
                maxHeight={PREVIEW_HEIGHT}
              />
            </View>
            {minDpi === null ? (
              <AppText variant="small" tone="textSecondary">
                p. {pageIndex}
              </AppText>
            ) : (
              <BandChip band={classifyBand(minDpi)} label={`p. ${pageIndex}`} />
            )}
          </PressableScale>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 4 },
  scrollView: { marginHorizontal: -LAYOUT.cardPadding },
  pages: { paddingTop: 4, paddingHorizontal: LAYOUT.cardPadding, gap: 10, alignItems: 'flex-end' },
  page: { alignItems: 'center', gap: 5 },
  preview: {
    minWidth: LAYOUT.minTouchTarget,
    minHeight: LAYOUT.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
