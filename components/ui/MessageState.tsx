import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Band } from '@/domain/bands';

import { AppText } from './AppText';
import type { Icon } from './icons';
import { IconTile } from './IconTile';

interface MessageStateProps {
  icon: Icon;
  band?: Band;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** An empty or error state, centered in the available space. */
export function MessageState({ icon, band, title, message, children }: MessageStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} band={band} size={72} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 32,
    gap: 8,
  },
  title: { marginTop: 12, textAlign: 'center' },
  message: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: 18, gap: 10 },
});
