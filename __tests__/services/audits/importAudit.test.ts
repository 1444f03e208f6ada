import {
  createAuditDraft,
  discardAuditDraft,
  FileAccessError,
  type ImportProgress,
  saveAuditDraft,
} from '@/services/audits/importAudit';
import { PdfReadError } from '@/services/pdf/pdfReader';
import { StorageError } from '@/services/storage/auditRepository';
import { type AuditScenario, createAuditScenario, SOURCE_BYTES } from '@/test/auditScenario';
import { createMemoryByteSource } from '@/test/memoryByteSource';
import { listAuditIds } from '@/test/storageFixtures';
import { CancellationError } from '@/utils/timeSlices';

const DISK_FULL_ERROR = new StorageError('diskFull', 'database or disk is full');

let scenario: AuditScenario;

beforeEach(() => {
  scenario = createAuditScenario();
});

function createDraft(options?: Parameters<typeof createAuditDraft>[2]) {
  return createAuditDraft(scenario.services, scenario.file, options);
}

describe('createAuditDraft', () => {
  it('copies the file under a generated name', async () => {
    const { storedFileName } = await createDraft();
    expect(storedFileName).toMatch(/^[0-9a-f-]{36}\.pdf$/);
    expect(scenario.device.sourceFiles.get(storedFileName)?.bytes).toEqual(SOURCE_BYTES);
  });

  it('reports copying, then the size of the copy, then each page', async () => {
    const reports: ImportProgress[] = [];
    scenario.file.sizeBytes = null;
    await createDraft({ onProgress: (progress) => reports.push(progress) });
    expect(reports).toMatchObject([
      { stage: 'copying' },
      { stage: 'measuring', fileSizeBytes: 1000, read: null },
      ...[0, 1, 2, 3].map((completedPageCount) => ({ read: { completedPageCount } })),
    ]);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])('leaves no file when cancelled at report %i', async (count) => {
    let reportCount = 0;
    const signal = { aborted: count === 0 };
    const onProgress = () => (signal.aborted ||= ++reportCount === count);
    await expect(createDraft({ signal, onProgress })).rejects.toThrow(CancellationError);
    expect(scenario.listSourceFileNames()).toEqual([]);
  });

  it('passes on the error of the reader and leaves no file', async () => {
    const error = new PdfReadError({ code: 'corrupt' }, 'No trailer');
    jest.spyOn(scenario.services.pdfReader, 'analyzePdf').mockRejectedValue(error);
    await expect(createDraft()).rejects.toBe(error);
    expect(scenario.listSourceFileNames()).toEqual([]);
  });

  it('closes the copy when the reader fails', async () => {
    const openFile = { ...createMemoryByteSource(SOURCE_BYTES), close: jest.fn() };
    jest.spyOn(scenario.services.sourceFiles, 'openFile').mockResolvedValue(openFile);
    jest.spyOn(scenario.services.pdfReader, 'analyzePdf').mockRejectedValue(new Error('Failed'));
    await expect(createDraft()).rejects.toThrow('Failed');
    expect(openFile.close).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['diskFull', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
    ['diskFull', '“a.pdf” couldn’t be copied to “sources” because there isn’t enough space.'],
    ['unreadable', 'java.lang.SecurityException: Permission Denial'],
  ])('reports %s when the copy fails with %s', async (code, message) => {
    jest.spyOn(scenario.services.sourceFiles, 'importFile').mockRejectedValue(new Error(message));
    await expect(createDraft()).rejects.toMatchObject({ name: 'FileAccessError', code });
  });

  it('rejects with FileAccessError when a range of the copy cannot be read', async () => {
    jest.spyOn(scenario.services.pdfReader, 'analyzePdf').mockImplementation(async (source) => {
      source.readRange(source.byteLength, 1);
      return { pages: [], placements: [] };
    });
    await expect(createDraft()).rejects.toThrow(FileAccessError);
  });
});

describe('saveAuditDraft', () => {
  it('saves a first revision with the summary of its placements', async () => {
    expect(await scenario.importAudit('  Spring\njob ')).toMatchObject({
      jobName: 'Spring job',
      sourceFileName: 'Spring catalog.pdf',
      fileSizeBytes: 1000,
      pageCount: 3,
      placementCount: 8,
      minEffectiveDpi: 96.4,
      gateState: 'blocked',
      revision: 1,
      parentAuditId: null,
    });
  });

  it('names the job after the file if the name is blank', async () => {
    expect(await scenario.importAudit(' ')).toMatchObject({ jobName: 'Spring catalog' });
  });

  it('links the next revision to its parent', async () => {
    const parent = await scenario.importAudit('Job');
    await saveAuditDraft(scenario.services, await createDraft(), { jobName: '', parent });
    expect(await scenario.repository.listRevisions(parent.id)).toMatchObject([
      { jobName: 'Job (rev 2)', revision: 2 },
    ]);
  });

  it('saves one audit on a double tap', async () => {
    const draft = await createDraft();
    const save = () => saveAuditDraft(scenario.services, draft, { jobName: 'Job' });
    const [firstId, secondId] = await Promise.all([save(), save()]);
    expect(secondId).toBe(firstId);
    expect(await listAuditIds(scenario.repository)).toEqual([firstId]);
  });

  it('succeeds on a retry after a failure', async () => {
    const draft = await createDraft();
    const save = () => saveAuditDraft(scenario.services, draft, { jobName: 'Job' });
    jest.spyOn(scenario.repository, 'createAudit').mockRejectedValueOnce(DISK_FULL_ERROR);
    await expect(save()).rejects.toBe(DISK_FULL_ERROR);
    const audit = await scenario.repository.getAudit(await save());
    expect(scenario.listSourceFileNames()).toEqual([audit.storedFileName]);
  });

  it('refuses a draft that is being discarded', async () => {
    const draft = await createDraft();
    const discard = discardAuditDraft(scenario.services, draft);
    await expect(saveAuditDraft(scenario.services, draft, { jobName: 'Job' })).rejects.toThrow(
      'was discarded',
    );
    await discard;
    expect(await listAuditIds(scenario.repository)).toEqual([]);
  });

  it('gives each of two concurrent imports its own file', async () => {
    const audits = await Promise.all([scenario.importAudit('A'), scenario.importAudit('B')]);
    expect(scenario.listSourceFileNames()).toEqual(audits.map((audit) => audit.storedFileName));
  });
});

describe('discardAuditDraft', () => {
  it('deletes the copy of an unsaved draft', async () => {
    await discardAuditDraft(scenario.services, await createDraft());
    expect(scenario.listSourceFileNames()).toEqual([]);
  });

  it('keeps the copy after a save', async () => {
    const draft = await createDraft();
    await saveAuditDraft(scenario.services, draft, { jobName: 'Job' });
    await discardAuditDraft(scenario.services, draft);
    expect(scenario.listSourceFileNames()).toEqual([draft.storedFileName]);
  });

  it('keeps the copy during a save that succeeds', async () => {
    const draft = await createDraft();
    await Promise.all([
      saveAuditDraft(scenario.services, draft, { jobName: 'Job' }),
      discardAuditDraft(scenario.services, draft),
    ]);
    expect(scenario.listSourceFileNames()).toEqual([draft.storedFileName]);
  });

  it('deletes the copy during a save that fails', async () => {
    const draft = await createDraft();
    jest.spyOn(scenario.repository, 'createAudit').mockRejectedValue(DISK_FULL_ERROR);
    await Promise.allSettled([
      saveAuditDraft(scenario.services, draft, { jobName: 'Job' }),
      discardAuditDraft(scenario.services, draft),
    ]);
    expect(scenario.listSourceFileNames()).toEqual([]);
  });
});
