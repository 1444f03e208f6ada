import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { DatabaseZapIcon, Trash2Icon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';

interface InvalidAuditRowProps {
  jobName: string;
  onDelete: () => void;
}

/** A stored audit that fails validation. It stays listed until the user deletes it. */
export function InvalidAuditRow({ jobName, onDelete }: InvalidAuditRowProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={DatabaseZapIcon} band="unmeasured" />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {jobName}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          Its saved data is damaged. Import the PDF again to measure it.
        </AppText>
      </View>
      <IconButton
        label={`Delete ${jobName}`}
        icon={Trash2Icon}
        variant="tinted"
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
