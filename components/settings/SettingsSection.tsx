import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/RowCard';

export function SettingsSection({ heading, children }: { heading: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="textSecondary" style={styles.heading}>
        {heading}
      </AppText>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 8, gap: 8 },
  heading: { paddingHorizontal: 12 },
});
