import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FileTextIcon, TableIcon } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import type { Audit } from '@/domain/audit';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAuditExport, useUnsupportedCharacters } from '@/hooks/useAuditExport';
import { describeError } from '@/services/errorMessages';
import { createExportFileName } from '@/services/export/exportFileName';
import { REPLACEMENT_CHARACTER } from '@/services/export/printableText';

import { ExportOption } from './ExportOption';

const OPTIONS = [
  { format: 'pdf', title: 'PDF audit report', icon: FileTextIcon },
  { format: 'csv', title: 'CSV manifest', icon: TableIcon },
] as const;
const MAX_LISTED_CHARACTER_COUNT = 8;

function describeUnsupportedCharacters(characters: string[]): string {
  const list = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const ellipsis = characters.length > MAX_LISTED_CHARACTER_COUNT ? ' …' : '';
  return `The report's font lacks some characters (${list}${ellipsis}), so it prints ${REPLACEMENT_CHARACTER} in their place.`;
}

export function ExportSheet({ audit, onClose }: { audit: Audit; onClose: () => void }) {
  const { share, cancel, buildingFormat, fraction, error } = useAuditExport(audit);
  const unsupportedCharacters = useUnsupportedCharacters(audit);
  const errorMessage = error === null ? null : `The export failed. ${describeError(error).message}`;
  useAnnouncement(buildingFormat === null ? errorMessage : 'Building the file');

  return (
    <Overlay onClose={onClose}>
      <Sheet title="Export" onClose={onClose}>
        {errorMessage && <Callout severity="error" message={errorMessage} />}
        {unsupportedCharacters.length > 0 && (
          <Callout
            severity="warning"
            message={describeUnsupportedCharacters(unsupportedCharacters)}
          />
        )}
        {OPTIONS.map(({ format, title, icon }) => (
          <ExportOption
            key={format}
            icon={icon}
            title={title}
            fileName={createExportFileName(audit.jobName, format)}
            fraction={buildingFormat === format ? fraction : null}
            isDisabled={buildingFormat !== null && buildingFormat !== format}
            onPress={() => share(format)}
          />
        ))}
        <View style={styles.footer}>
          {buildingFormat === null ? (
            <AppText variant="caption" tone="textSecondary" style={styles.note}>
              Nothing leaves this device until you choose where to send it.
            </AppText>
          ) : (
            <Button label="Cancel" variant="secondary" onPress={cancel} />
          )}
        </View>
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // As tall as the Cancel button, so that the options do not move when it appears.
  footer: { minHeight: 50, justifyContent: 'center' },
  note: { fontSize: 12, textAlign: 'center' },
});
