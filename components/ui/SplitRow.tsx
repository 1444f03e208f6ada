import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts its children at opposite ends of a line, and wraps them if they do not fit. */
export function SplitRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 3,
  },
});
