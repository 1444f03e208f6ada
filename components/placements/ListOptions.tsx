import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { setPlacementListOptions, usePlacementListStore } from '@/stores/placementListStore';

const SORT_OPTIONS = [
  { value: 'page', label: 'Page', accessibilityLabel: 'Sort by page' },
  { value: 'dpi', label: 'Lowest DPI', accessibilityLabel: 'Sort by lowest DPI' },
  { value: 'name', label: 'Name', accessibilityLabel: 'Sort by name' },
] as const;

export function ListOptions() {
  const { colors } = useTheme();
  const { sort, isGroupedByImage } = usePlacementListStore();
  const toggleGrouping = () => setPlacementListOptions({ isGroupedByImage: !isGroupedByImage });

  return (
    <View>
      <SegmentedControl
        label="Sort"
        options={SORT_OPTIONS}
        selectedValue={sort}
        onSelect={(value) => setPlacementListOptions({ sort: value })}
      />
      <Pressable
        role="switch"
        aria-label="Group by image"
        aria-checked={isGroupedByImage}
        onPress={toggleGrouping}
        style={styles.switchRow}
      >
        <AppText variant="strong" style={styles.switchLabel}>
          Group by image
        </AppText>
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isGroupedByImage}
            trackColor={{ false: colors.handle, true: colors.accent }}
            thumbColor={colors.onAccent}
          />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: LAYOUT.minTouchTarget + 4,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  switchLabel: { flex: 1, fontSize: 14 },
  // The whole row is the touch target.
  switch: { pointerEvents: 'none' },
});
