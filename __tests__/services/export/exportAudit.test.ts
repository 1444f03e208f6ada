import type { FileDirectory } from '@/services/platform';
import { saveExportableAudit } from '@/test/exportableAudit';
import { createPlacement } from '@/test/factories';
import { CancellationError } from '@/utils/timeSlices';

const PLACEMENTS = Array.from({ length: 250 }, () => createPlacement(96));

describe.each([
  ['pdf', 'application/pdf'],
  ['csv', 'text/csv'],
] as const)('%s', (format, mimeType) => {
  it('names the file after the job', async () => {
    const { device, exportBytes } = await saveExportableAudit([], { jobName: 'Q1/Q2' });
    await exportBytes(format);
    expect(device.sharedFiles).toMatchObject([
      { mimeType, uri: expect.stringMatching(`/Q1-Q2-audit.${format}$`) },
    ]);
  });

  it('keeps the earlier file when the audit is exported again', async () => {
    const { device, exportBytes } = await saveExportableAudit([]);
    await exportBytes(format);
    await exportBytes(format);
    expect(device.exportFiles.size).toBe(2);
  });

  it('reports progress that rises to 1', async () => {
    const { exportBytes } = await saveExportableAudit(PLACEMENTS);
    const fractions: number[] = [];
    await exportBytes(format, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions[0]).toBeLessThan(0.5);
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const { device, exportBytes } = await saveExportableAudit(PLACEMENTS);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(exportBytes(format, options)).rejects.toThrow(CancellationError);
    expect(device.exportFiles.size).toBe(0);
  });

  it('leaves no file and rejects with the cause when a write fails', async () => {
    const { device, services, exportBytes } = await saveExportableAudit(PLACEMENTS);
    const exportFiles: FileDirectory = {
      ...services.exportFiles,
      createFile: async (name) => ({
        ...(await services.exportFiles.createFile(name)),
        append() {
          throw new Error('ENOSPC');
        },
      }),
    };
    await expect(exportBytes(format, { services: { exportFiles } })).rejects.toThrow('ENOSPC');
    expect(device.exportFiles.size).toBe(0);
  });

  it('rejects rather than export an audit that lost a placement', async () => {
    const { device, exportBytes } = await saveExportableAudit(PLACEMENTS);
    await device.querySql('DELETE FROM placements WHERE paint_order = 150');
    await expect(exportBytes(format)).rejects.toMatchObject({ code: 'invalidRow' });
  });
});
