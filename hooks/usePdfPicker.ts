import type { ExternalFile } from '@/services/platform';
import { showError } from '@/stores/toastStore';

import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

/** Returns a function that opens the system picker. Cancelling the picker does nothing. */
export function usePdfPicker(onPick: (file: ExternalFile) => void): () => void {
  const { filePicker } = useServices();
  const { run } = useExclusiveAction(
    async () => {
      const file = await filePicker.pickPdf();
      if (file !== null) onPick(file);
    },
    (error) => showError('The file could not be picked.', error),
  );
  return () => run();
}
