import { createAuditDraft } from '@/services/audits/importAudit';
import { openStorage } from '@/services/audits/openStorage';
import { type AuditScenario, createAuditScenario } from '@/test/auditScenario';

const MINUTE_MS = 60_000;

let scenario: AuditScenario;

beforeEach(() => {
  scenario = createAuditScenario();
});

function addExportFile(name: string, ageMinutes: number): void {
  const modifiedAtMs = Date.now() - ageMinutes * MINUTE_MS;
  scenario.device.exportFiles.set(name, { bytes: new Uint8Array(), modifiedAtMs });
}

it('deletes the copy of a draft that an earlier process left unsaved', async () => {
  const audit = await scenario.importAudit();
  await createAuditDraft(scenario.services, scenario.file);
  await openStorage(scenario.device.createServices());
  expect(scenario.listSourceFileNames()).toEqual([audit.storedFileName]);
});

it('keeps the copy of a draft of this process', async () => {
  const draft = await createAuditDraft(scenario.services, scenario.file);
  await openStorage(scenario.services);
  expect(scenario.listSourceFileNames()).toEqual([draft.storedFileName]);
});

it('keeps the copy of an invalid row', async () => {
  const audit = await scenario.importAudit();
  await scenario.device.querySql("UPDATE audits SET gate_state = 'unknown'");
  await openStorage(scenario.device.createServices());
  expect(scenario.listSourceFileNames()).toEqual([audit.storedFileName]);
});

it('deletes nothing if the database does not open', async () => {
  await scenario.services.sourceFiles.createFile('orphan.pdf');
  addExportFile('old.csv', 120);
  await scenario.device.querySql('PRAGMA user_version = 999');
  await expect(openStorage(scenario.services)).rejects.toMatchObject({ code: 'newerSchema' });
  expect([scenario.device.sourceFiles.size, scenario.device.exportFiles.size]).toEqual([1, 1]);
});

it('deletes no copy and no cached page if the stored file names cannot be read', async () => {
  const audit = await scenario.importAudit();
  jest.spyOn(scenario.repository, 'listStoredFileNames').mockRejectedValue(new Error('EIO'));
  const pruneSpy = jest.spyOn(scenario.services.pageRenderer, 'pruneCache');
  await openStorage(scenario.services);
  expect(scenario.listSourceFileNames()).toEqual([audit.storedFileName]);
  expect(pruneSpy).not.toHaveBeenCalled();
});

it('keeps only the exports of the last hour', async () => {
  addExportFile('recent.csv', 59);
  addExportFile('old.csv', 61);
  addExportFile('future.csv', -24 * 60);
  await openStorage(scenario.services);
  expect([...scenario.device.exportFiles.keys()]).toEqual(['recent.csv']);
});
