import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Audit } from '@/domain/audit';
import {
  exportAudit,
  type ExportFormat,
  findUnsupportedCharacters,
} from '@/services/export/exportAudit';
import { useUnits } from '@/stores/settingsStore';
import { CancellationError, throwIfCancelled } from '@/utils/timeSlices';

import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

/** Progress is rounded to this many steps, so that most reports cause no render. */
const PROGRESS_STEP_COUNT = 50;

/** Builds an export and opens the share sheet for it. Unmounting cancels the build. */
export function useAuditExport(audit: Audit) {
  const services = useServices();
  const units = useUnits();
  const controllerRef = useRef<AbortController | null>(null);
  const [buildingFormat, setBuildingFormat] = useState<ExportFormat | null>(null);
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { run } = useExclusiveAction(
    async (format: ExportFormat) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setError(null);
      setFraction(0);
      setBuildingFormat(format);
      const file = await exportAudit(services, audit, {
        format,
        units,
        signal,
        onProgress: (value) =>
          setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
      }).finally(() => setBuildingFormat(null));
      throwIfCancelled(signal);
      await services.fileSharer.shareFile(file);
    },
    (failure) => setError(failure instanceof CancellationError ? null : failure),
  );

  return {
    share: run,
    cancel: () => controllerRef.current?.abort(),
    buildingFormat,
    fraction,
    error,
  };
}

/** The characters that the report prints as a replacement. */
export function useUnsupportedCharacters(audit: Audit): string[] {
  const services = useServices();
  const { data = [] } = useQuery({
    queryKey: ['audit', audit.id, 'unsupportedCharacters', audit.jobName, audit.notes],
    queryFn: () => findUnsupportedCharacters(services, audit),
  });
  return data;
}
