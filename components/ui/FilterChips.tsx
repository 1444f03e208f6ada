import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/formatNumbers';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface FilterChipsProps<Value extends string> {
  options: readonly { value: Value; label: string; count: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** How much of the preceding chip stays visible when the selected chip scrolls into view. */
const LEADING_SCROLL_MARGIN = 96;

export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetByValue, setOffsetByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsetByValue[selectedValue] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        const text = `${label} ${formatNumber(count)}`;
        return (
          <PressableScale
            key={value}
            role="radio"
            label={text}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByValue((offsets) => ({ ...offsets, [value]: layout.x }))
            }
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                isSelected
                  ? { backgroundColor: colors.accent, borderColor: colors.accent }
                  : { backgroundColor: colors.card, borderColor: colors.border },
              ]}
            >
              <AppText variant="label" tone={isSelected ? 'onAccent' : 'text'}>
                {text}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edge of the screen.
  scrollView: { flexGrow: 0, marginHorizontal: -LAYOUT.gutter },
  content: { paddingHorizontal: LAYOUT.gutter, gap: 6 },
  target: { minHeight: LAYOUT.minTouchTarget, justifyContent: 'center' },
  chip: { borderRadius: 20, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 8 },
});
