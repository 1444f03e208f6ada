import { create } from 'zustand';

import type { ImportProgress } from '@/services/audits/importAudit';

export const useImportProgressStore = create<{ progress: ImportProgress }>(() => ({
  progress: { stage: 'copying' },
}));

export function setImportProgress(progress: ImportProgress): void {
  useImportProgressStore.setState({ progress });
}
