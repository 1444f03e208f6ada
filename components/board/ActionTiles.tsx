import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Icon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { useTheme } from '@/hooks/useTheme';

interface ActionTilesProps {
  actions: { label: string; icon: Icon; onPress: () => void; isBusy?: boolean }[];
}

const ICON_SIZE = 20;

export function ActionTiles({ actions }: ActionTilesProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon: ActionIcon, onPress, isBusy }) => (
        <PressableScale
          key={label}
          label={label}
          aria-busy={isBusy}
          onPress={onPress}
          style={styles.tile}
        >
          <Card style={styles.card}>
            {isBusy ? (
              <ActivityIndicator color={colors.primary} style={styles.spinner} />
            ) : (
              <ActionIcon size={ICON_SIZE} color={colors.primary} />
            )}
            <AppText variant="small">{label}</AppText>
          </Card>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, minWidth: '23%' },
  card: {
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    gap: 4,
    borderRadius: 14,
  },
  spinner: { height: ICON_SIZE },
});
