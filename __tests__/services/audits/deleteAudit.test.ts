import { deleteAllAudits, deleteAudit } from '@/services/audits/deleteAudit';
import { duplicateAudit } from '@/services/audits/duplicateAudit';
import { createAuditDraft, saveAuditDraft } from '@/services/audits/importAudit';
import { type AuditScenario, createAuditScenario } from '@/test/auditScenario';

let scenario: AuditScenario;

beforeEach(() => {
  scenario = createAuditScenario();
});

describe('deleteAudit', () => {
  it('deletes the file of that audit only', async () => {
    const other = await scenario.importAudit();
    await deleteAudit(scenario.services, (await scenario.importAudit()).id);
    expect(scenario.listSourceFileNames()).toEqual([other.storedFileName]);
  });

  it('keeps the cached pages of the other audits only', async () => {
    const other = await scenario.importAudit();
    const pruneSpy = jest.spyOn(scenario.services.pageRenderer, 'pruneCache');
    await deleteAudit(scenario.services, (await scenario.importAudit()).id);
    expect(pruneSpy).toHaveBeenCalledWith([other.storedFileName]);
  });

  it('keeps a shared file until its last audit is deleted', async () => {
    const original = await scenario.importAudit();
    const duplicateId = await duplicateAudit(scenario.services, original.id);
    await deleteAudit(scenario.services, original.id);
    expect(scenario.listSourceFileNames()).toEqual([original.storedFileName]);
    await deleteAudit(scenario.services, duplicateId);
    expect(scenario.listSourceFileNames()).toEqual([]);
  });

  it('succeeds if the page cache cannot be pruned', async () => {
    const { id } = await scenario.importAudit();
    jest.spyOn(scenario.services.pageRenderer, 'pruneCache').mockRejectedValue(new Error('EIO'));
    await expect(deleteAudit(scenario.services, id)).resolves.toBeUndefined();
  });
});

describe('deleteAllAudits', () => {
  it('deletes every private copy and every export', async () => {
    await scenario.importAudit();
    await scenario.services.exportFiles.createFile('Job-audit.csv');
    await deleteAllAudits(scenario.services);
    expect([...scenario.device.sourceFiles, ...scenario.device.exportFiles]).toEqual([]);
  });

  it('keeps the file of an import that is being measured', async () => {
    jest.spyOn(scenario.services.pdfReader, 'analyzePdf').mockImplementation(async () => {
      await deleteAllAudits(scenario.services);
      return { pages: [], placements: [] };
    });
    const draft = await createAuditDraft(scenario.services, scenario.file);
    expect(scenario.listSourceFileNames()).toEqual([draft.storedFileName]);
  });

  it('keeps the file of a draft that is saved during the cleanup', async () => {
    const { services, repository } = scenario;
    const draft = await createAuditDraft(services, scenario.file);
    jest.spyOn(repository, 'listStoredFileNames').mockImplementation(async () => {
      await saveAuditDraft(services, draft, { jobName: 'Job' });
      return [];
    });
    await deleteAllAudits(services);
    expect(scenario.listSourceFileNames()).toEqual([draft.storedFileName]);
  });
});
