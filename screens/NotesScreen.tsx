import { StyleSheet, View } from 'react-native';

import { AuditLoader } from '@/components/app/AuditLoader';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormContent } from '@/components/ui/FormContent';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { LAYOUT } from '@/constants/theme';
import { type Audit, MAX_NOTES_LENGTH } from '@/domain/audit';
import { MAX_JOB_NAME_LENGTH, parseJobName } from '@/domain/jobName';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNotesEditor } from '@/hooks/useNotesEditor';
import type { AuditsScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorMessages';

const TITLE = 'Notes';

export function NotesScreen({ route, navigation }: AuditsScreenProps<'Notes'>) {
  return (
    <AuditLoader auditId={route.params.auditId} title={TITLE}>
      {(audit) => (
        <Screen title={TITLE} subtitle="Saved when you leave" onBack={() => navigation.goBack()}>
          <NotesForm audit={audit} />
        </Screen>
      )}
    </AuditLoader>
  );
}

function NotesForm({ audit }: { audit: Audit }) {
  const { failure, retry, leaveWithoutSaving, ...fields } = useNotesEditor(audit);
  const failureMessage =
    failure && `Your changes were not saved. ${describeError(failure.error).message}`;
  useAnnouncement(failureMessage);

  return (
    <>
      {failureMessage && (
        <View style={styles.failure}>
          <Callout severity="error" message={failureMessage} />
          <View style={styles.buttons}>
            {leaveWithoutSaving && (
              <Button
                label="Discard changes"
                variant="secondary"
                onPress={leaveWithoutSaving}
                style={styles.button}
              />
            )}
            <Button label="Try again" onPress={retry} style={styles.button} />
          </View>
        </View>
      )}
      <FormContent>
        <TextField
          label="Job name"
          value={fields.jobName}
          onChangeText={fields.setJobName}
          maxLength={MAX_JOB_NAME_LENGTH}
          errorMessage={
            parseJobName(fields.jobName) === null
              ? `A job needs a name. Left empty, it stays “${audit.jobName}”.`
              : undefined
          }
          returnKeyType="done"
        />
        <TextField
          label="Job notes"
          value={fields.notes}
          onChangeText={fields.setNotes}
          maxLength={MAX_NOTES_LENGTH}
          placeholder="What to replace, who is sending it, what was agreed. Notes appear in the PDF report."
          multiline
          // The field grows and the form scrolls, which keeps the caret above the keyboard.
          scrollEnabled={false}
          textAlignVertical="top"
          style={styles.notes}
        />
      </FormContent>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: LAYOUT.gutter, paddingVertical: LAYOUT.contentPaddingTop, gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  notes: { minHeight: 260, lineHeight: 22 },
});
