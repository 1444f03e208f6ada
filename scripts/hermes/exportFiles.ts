/** Hermes entry point: returns a report, a manifest and a comparison of a small audit. */
import { fromByteArray } from 'base64-js';

import { compareAudits } from '@/services/audits/compareAudits';
import { findUnsupportedCharacters } from '@/services/export/exportAudit';
import { createExportFileName } from '@/services/export/exportFileName';
import { assignPaintOrder, createPlacement, createUnmeasuredPlacement } from '@/test/factories';

import { createHermesServices } from './exportServices';
import { runHarness } from './harness';

runHarness(async (files) => {
  const { services, saveAudit, exportBytes } = createHermesServices(files.get('font'));
  const placements = assignPaintOrder([
    createPlacement(96, { resourceName: 'Łódź, 1' }),
    createUnmeasuredPlacement('stencilMask', { pageIndex: 2, objectRef: '11 0' }),
  ]);
  const audit = saveAudit(placements, { jobName: 'Каталог 1/2 😀', notes: 'Ελληνικά ≥ 300 春' });
  const revision = saveAudit([createPlacement(300), ...placements.slice(1)]);
  return {
    fileName: createExportFileName(audit.jobName, 'pdf'),
    unsupportedCharacters: await findUnsupportedCharacters(services, audit),
    fixedCount: (await compareAudits(services, audit.id, revision.id)).outcomeCounts.fixed,
    manifest: fromByteArray(await exportBytes(audit, 'csv')),
    report: fromByteArray(await exportBytes(audit, 'pdf')),
  };
});
