import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText tone="textSecondary">{label}</AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
  },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
