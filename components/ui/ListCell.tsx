import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ListCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's part of a card, so that the rows of a virtualized list look like one card. */
export function ListCell({ index, rowCount, children }: ListCellProps) {
  const { colors } = useTheme();
  const isLast = index === rowCount - 1;
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card, borderColor: colors.border },
        index === 0 && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: LAYOUT.cardRadius,
    borderTopRightRadius: LAYOUT.cardRadius,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: LAYOUT.cardRadius,
    borderBottomRightRadius: LAYOUT.cardRadius,
  },
  divider: { height: 1 },
});
