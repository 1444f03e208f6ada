import { createAuditDraft, saveAuditDraft } from '@/services/audits/importAudit';

import { createFakePdfReader } from './fakePdfReader';
import { MIXED_PLACEMENTS } from './storageFixtures';
import { createTestDevice } from './testServices';

export const SOURCE_BYTES = new Uint8Array(1000).fill(7);

/** A running app whose reader reports `MIXED_PLACEMENTS` for any file. */
export function createAuditScenario() {
  const device = createTestDevice();
  const services = device.createServices({ pdfReader: createFakePdfReader(MIXED_PLACEMENTS) });
  const file = device.addExternalFile('Spring catalog.pdf', SOURCE_BYTES);

  async function importAudit(jobName = 'Job') {
    const draft = await createAuditDraft(services, file);
    return services.auditRepository.getAudit(await saveAuditDraft(services, draft, { jobName }));
  }

  return {
    device,
    services,
    repository: services.auditRepository,
    file,
    importAudit,
    listSourceFileNames: () => [...device.sourceFiles.keys()],
  };
}

export type AuditScenario = ReturnType<typeof createAuditScenario>;
