import type { AppServices } from '@/services/appServices';
import { RenderError } from '@/services/rendering/pageRenderer';
import {
  type AuditRepository,
  StorageError,
  type StorageErrorCode,
} from '@/services/storage/auditRepository';

type Fault = (services: AppServices) => Partial<AppServices>;

function neverSettle(): Promise<never> {
  return new Promise(() => undefined);
}

function rejectWith(code: StorageErrorCode): () => Promise<never> {
  return () => Promise.reject(new StorageError(code, `Injected fault: ${code}`));
}

function overrideRepository(
  createOverrides: (repository: AuditRepository) => Partial<AuditRepository>,
): Fault {
  return ({ auditRepository }) => ({
    auditRepository: { ...auditRepository, ...createOverrides(auditRepository) },
  });
}

/** Each fault holds the app in a state that is otherwise rare or brief. None changes stored data. */
const FAULTS = {
  openFailure: overrideRepository(() => ({ open: rejectWith('openFailed') })),
  missingAudit: overrideRepository(() => ({ getAudit: rejectWith('notFound') })),
  diskFull: overrideRepository(() => ({
    createAudit: rejectWith('diskFull'),
    copyAudit: rejectWith('diskFull'),
    updateAudit: rejectWith('diskFull'),
    deleteAudit: rejectWith('diskFull'),
  })),
  invalidRow: overrideRepository((repository) => ({
    listAudits: async (search, range) => [
      { kind: 'invalid', id: 'invalid', jobName: 'Menu cards' },
      ...(await repository.listAudits(search, range)),
    ],
  })),
  screenError: overrideRepository((repository) => ({
    getAudit: async (auditId) => ({
      ...(await repository.getAudit(auditId)),
      get jobName(): string {
        throw new Error('Injected fault: screenError');
      },
    }),
  })),
  stalledQuery: overrideRepository(() => ({ listPlacements: neverSettle })),
  stalledCopy: ({ sourceFiles }) => ({ sourceFiles: { ...sourceFiles, importFile: neverSettle } }),
  stalledAnalysis: ({ pdfReader }) => ({
    pdfReader: {
      analyzePdf: (source, { onProgress } = {}) =>
        pdfReader
          .analyzePdf(source, {
            onProgress: (progress) => {
              if (progress.completedPageCount <= progress.pageCount / 2) onProgress?.(progress);
            },
          })
          .then(neverSettle),
    },
  }),

  shareFailure: () => ({
    fileSharer: { shareFile: () => Promise.reject(new Error('No space left on device')) },
  }),
  renderTimeout: ({ pageRenderer }) => ({
    pageRenderer: {
      ...pageRenderer,
      renderPage: () => Promise.reject(new RenderError('timeout', 'Injected fault: timeout')),
    },
  }),
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

/** Applies the fault that the preview's `?fault=` parameter names, if any. */
export function injectFault(services: AppServices, name: string | null): AppServices {
  const fault: Fault | undefined = Object.entries(FAULTS).find(([key]) => key === name)?.[1];
  return { ...services, ...fault?.(services) };
}
