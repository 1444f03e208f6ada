import { ScrollView, StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is deleted or discarded. Render it inside an `Overlay`. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, isBusy, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  return (
    <View
      role="alertdialog"
      style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="textSecondary">{message}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isBusy}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant="destructive"
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '80%',
    padding: 20,
    borderRadius: LAYOUT.cardRadius,
    borderWidth: 1,
    gap: 20,
  },
  text: { gap: 8 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: 8 },
});
