import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlacementPicture } from '@/components/page/PlacementPicture';
import { PressableScale } from '@/components/ui/PressableScale';
import type { Audit } from '@/domain/audit';
import type { PlacementFacts } from '@/domain/placement';

const THUMBNAIL_SIZE = 48;

interface PictureRowProps {
  audit: Audit;
  placement: PlacementFacts;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A list row that starts with a placement's thumbnail. */
export function PictureRow({ audit, placement, label, onPress, children }: PictureRowProps) {
  return (
    <PressableScale isRow label={label} onPress={onPress} style={styles.row}>
      <PlacementPicture
        audit={audit}
        placement={placement}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        contentFit="cover"
      />
      <View style={styles.lines}>{children}</View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11, gap: 12 },
  lines: { flex: 1, gap: 3 },
});
