import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText variant="label" tone={isSelected ? 'text' : 'textOnInset'}>
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 13 },
  target: { flexGrow: 1, minWidth: 56, minHeight: LAYOUT.minTouchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 10,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
