import type { Audit } from '@/domain/audit';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import type { AppServices } from '@/services/appServices';
import { exportAudit, type ExportFormat } from '@/services/export/exportAudit';

import { assignPaintOrder, createAudit, createPages } from './factories';
import { createTestDevice } from './testServices';

type ExportOverrides = Partial<Parameters<typeof exportAudit>[2]> & {
  services?: Partial<AppServices>;
};

/** Saves an audit of `facts` on a new simulated phone, which renders no pages. */
export async function saveExportableAudit(
  facts: readonly PlacementFacts[],
  overrides: Partial<Audit> = {},
  pages: PageGeometry[] = createPages(facts.at(-1)?.pageIndex ?? 1),
) {
  const device = createTestDevice();
  const services = device.createServices();
  const placements = assignPaintOrder(facts);
  const audit = createAudit(placements, { pageCount: pages.length, ...overrides });
  await services.auditRepository.open();
  await services.auditRepository.createAudit(audit, pages, placements);

  /** Exports the audit, and returns what the share sheet would receive. */
  async function exportBytes(format: ExportFormat, options: ExportOverrides = {}) {
    const file = await exportAudit({ ...services, ...options.services }, audit, {
      format,
      units: 'in',
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...options,
    });
    await services.fileSharer.shareFile(file);
    return device.sharedFiles.at(-1)?.bytes ?? new Uint8Array();
  }

  return { device, services, audit, exportBytes };
}
