import { subHours } from 'date-fns/subHours';

import type { AppServices } from '@/services/appServices';
import { createAuditDraft, saveAuditDraft } from '@/services/audits/importAudit';
import { openStorage } from '@/services/audits/openStorage';
import type { AuditRepository } from '@/services/storage/auditRepository';
import { type ExternalFiles, registerExternalFile } from '@/test/memoryFileDirectory';

import { SAMPLE_JOBS, type SampleJob } from './sampleJobs';

const IMPORTED_KEY = 'samplesImported';
const CATALOG_NOTES =
  'Printer needs final files by Friday noon.\n' +
  'Asked the studio for the original photos on pages 3, 8 and 12, and for a vector logo.';

interface SampleOptions {
  ageHours: number;
  notes?: string;
  parentAuditId?: string;
}

/** Returns a repository that saves new audits with the sample's date and notes. */
function backdateRepository(
  repository: AuditRepository,
  { ageHours, notes = '' }: SampleOptions,
): AuditRepository {
  const createdAt = subHours(new Date(), ageHours).toISOString();
  return {
    ...repository,
    createAudit: (audit, pages, placements) =>
      repository.createAudit(
        { ...audit, notes, createdAt, updatedAt: createdAt },
        pages,
        placements,
      ),
  };
}

/** Imports each sample job through the app's use cases, unless an earlier visit has. */
export async function importSamples(
  services: AppServices,
  externalFiles: ExternalFiles,
): Promise<void> {
  const { auditRepository, keyValueStore, sourceFiles } = services;

  async function importSample(job: SampleJob, options: SampleOptions): Promise<string> {
    // A reload may have interrupted an earlier run.
    const entries = await auditRepository.listAudits(job.jobName, { offset: 0, limit: 10 });
    const existingEntry = entries.find(
      (entry) => entry.kind === 'valid' && entry.audit.sourceFileName === job.fileName,
    );
    if (existingEntry) return existingEntry.id;

    const { parentAuditId } = options;
    const file = registerExternalFile(externalFiles, job.fileName, job.createPdf());
    return saveAuditDraft(
      { sourceFiles, auditRepository: backdateRepository(auditRepository, options) },
      await createAuditDraft(services, file),
      {
        jobName: job.jobName,
        parent: parentAuditId ? await auditRepository.getAudit(parentAuditId) : undefined,
      },
    );
  }

  if ((await keyValueStore.getItem(IMPORTED_KEY)) !== null) return;
  await openStorage(services);
  await importSample(SAMPLE_JOBS.textOnly, { ageHours: 19 * 24 });
  await importSample(SAMPLE_JOBS.annualReport, { ageHours: 6 * 24 });
  await importSample(SAMPLE_JOBS.poster, { ageHours: 3 * 24 });
  const parentAuditId = await importSample(SAMPLE_JOBS.catalog, {
    ageHours: 25,
    notes: CATALOG_NOTES,
  });
  await importSample(SAMPLE_JOBS.revisedCatalog, { ageHours: 1, parentAuditId });
  await keyValueStore.setItem(IMPORTED_KEY, 'true');
}
