import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { type Icon, ShareIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/hooks/useTheme';

interface ExportOptionProps {
  icon: Icon;
  title: string;
  fileName: string;
  /** The progress of this option's build, or null if it is not being built. */
  fraction: number | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function ExportOption(props: ExportOptionProps) {
  const { icon, title, fileName, fraction, isDisabled, onPress } = props;
  const { colors } = useTheme();
  return (
    <PressableScale
      isRow
      label={`${title}, ${fileName}`}
      aria-busy={fraction !== null}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card>
        <View style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {fileName}
            </AppText>
          </View>
          <ShareIcon size={20} color={colors.primary} />
        </View>
        {fraction !== null && <ProgressBar label={`Building the ${title}`} fraction={fraction} />}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
