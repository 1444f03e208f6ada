import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Audit } from '@/domain/audit';
import { parseJobName } from '@/domain/jobName';
import { editAudit } from '@/services/audits/editAudit';

import { useRefreshAudits } from './useAuditQueries';
import { useServices } from './useServices';

interface SaveFailure {
  error: unknown;
  /** The navigation that the failed save held back. */
  exitAction: NavigationAction | null;
}

/** Holds the edited name and notes, and saves them when the screen or the app is left. */
export function useNotesEditor(audit: Audit) {
  const services = useServices();
  const navigation = useNavigation();
  const refreshAudits = useRefreshAudits();
  const [jobName, setJobName] = useState(audit.jobName);
  const [notes, setNotes] = useState(audit.notes);
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const hasChanges =
    notes !== audit.notes || (parseJobName(jobName) ?? audit.jobName) !== audit.jobName;

  function leave(exitAction: NavigationAction): void {
    // After a double tap on Back, the first tap has already removed this screen.
    if (navigation.isFocused()) navigation.dispatch(exitAction);
  }

  async function save(exitAction: NavigationAction | null): Promise<void> {
    try {
      await editAudit(services, audit.id, { jobName, notes });
    } catch (error) {
      setFailure({ error, exitAction });
      return;
    }
    setFailure(null);
    await refreshAudits();
    if (exitAction) leave(exitAction);
  }

  usePreventRemove(hasChanges, ({ data }) => void save(data.action));

  const saveChanges = useEffectEvent(() => {
    if (hasChanges) void save(null);
  });
  useEffect(() => navigation.addListener('blur', () => saveChanges()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') saveChanges();
    });
    return () => subscription.remove();
  }, []);

  const exitAction = failure?.exitAction ?? null;
  return {
    jobName,
    setJobName,
    notes,
    setNotes,
    failure,
    retry: () => void save(exitAction),
    leaveWithoutSaving: exitAction && (() => leave(exitAction)),
  };
}
