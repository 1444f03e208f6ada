import { useEffect, useState } from 'react';

import {
  type AuditDraft,
  createAuditDraft,
  discardAuditDraft,
} from '@/services/audits/importAudit';
import type { ExternalFile } from '@/services/platform';
import { setImportProgress } from '@/stores/importProgressStore';
import { createThrottle } from '@/utils/throttle';

import { useServices } from './useServices';

/** Rendering every page's progress would take time from the analysis, which shares the thread. */
const PROGRESS_INTERVAL_MS = 120;

type DraftState =
  | { status: 'analyzing' }
  | { status: 'ready'; draft: AuditDraft }
  | { status: 'failed'; error: unknown };

/** Copies and analyzes `file`. Unmounting cancels that, and discards the draft unless saved. */
export function useAuditDraft(file: ExternalFile): DraftState {
  const services = useServices();
  const [state, setState] = useState<DraftState>({ status: 'analyzing' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const progressThrottle = createThrottle(setImportProgress, PROGRESS_INTERVAL_MS);

    const draftPromise = createAuditDraft(services, file, {
      signal,
      onProgress: (progress) => {
        if (!signal.aborted) progressThrottle.push(progress);
      },
    }).then(
      (draft) => {
        if (!signal.aborted) setState({ status: 'ready', draft });
        return draft;
      },
      (error: unknown) => {
        if (!signal.aborted) setState({ status: 'failed', error });
        return null;
      },
    );

    return () => {
      controller.abort();
      progressThrottle.cancel();
      setImportProgress({ stage: 'copying' });
      void draftPromise.then((draft) => draft && discardAuditDraft(services, draft));
    };
  }, [services, file]);

  return state;
}
