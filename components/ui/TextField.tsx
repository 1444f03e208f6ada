import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/formatNumbers';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  maxLength: number;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps) {
  const { colors, bands } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={styles.field}>
      <View style={styles.inset}>
        <SplitRow>
          <AppText variant="overline" tone="textSecondary">
            {label}
          </AppText>
          <AppText variant="small" tone="textSecondary">
            {formatNumber(props.value.length)} / {formatNumber(props.maxLength)}
          </AppText>
        </SplitRow>
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: errorMessage ? bands.blocker.fill : validBorderColor,
          },
          style,
        ]}
        {...props}
      />
      {errorMessage && (
        <AppText
          role="alert"
          variant="caption"
          style={[styles.inset, { color: bands.blocker.text }]}
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: 6 },
  inset: { paddingHorizontal: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    borderWidth: 1.5,
    fontSize: 16,
  },
});
