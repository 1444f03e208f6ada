import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { CircleAlertIcon, TriangleAlertIcon } from './icons';

interface CalloutProps {
  severity: 'warning' | 'error';
  message: string;
}

export function Callout({ severity, message }: CalloutProps) {
  const { bands } = useTheme();
  const { tint, text } = severity === 'error' ? bands.blocker : bands.review;
  const CalloutIcon = severity === 'error' ? CircleAlertIcon : TriangleAlertIcon;

  return (
    <View accessible role="alert" style={[styles.callout, { backgroundColor: tint }]}>
      <CalloutIcon size={18} color={text} />
      <AppText variant="caption" style={[styles.message, { color: text }]}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: 12 },
  message: { flex: 1, fontWeight: '500' },
});
