import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchIcon, XIcon } from '@/components/ui/icons';
import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const LABEL = 'Search by job name';

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <SearchIcon size={19} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          label="Clear search"
          icon={XIcon}
          variant="onCard"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: 3,
    marginBottom: 5,
    paddingLeft: 13,
    borderRadius: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  input: { flex: 1, minWidth: 0, minHeight: LAYOUT.minTouchTarget, fontSize: 16 },
});
