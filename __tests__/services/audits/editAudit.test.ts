import { type Audit, MAX_NOTES_LENGTH } from '@/domain/audit';
import { editAudit } from '@/services/audits/editAudit';
import type { AuditRepository } from '@/services/storage/auditRepository';
import { createSqlRepository, storeAudit } from '@/test/storageFixtures';

let auditRepository: AuditRepository;
let original: Audit;

beforeEach(async () => {
  auditRepository = createSqlRepository();
  original = await storeAudit(auditRepository, { jobName: 'Job', notes: 'First' });
});

async function applyEdits(jobName: string, notes: string): Promise<Audit> {
  await editAudit({ auditRepository }, original.id, { jobName, notes });
  return auditRepository.getAudit(original.id);
}

it('stores the name, the notes as typed and a new modified date', async () => {
  expect(await applyEdits(' Poster ', ' Line 1\nLine 2\n')).toEqual({
    ...original,
    jobName: 'Poster',
    notes: ' Line 1\nLine 2\n',
    updatedAt: expect.not.stringMatching(original.updatedAt),
  });
});

it('keeps the name if it is emptied', async () => {
  expect(await applyEdits('  ', 'Second')).toMatchObject({ jobName: 'Job', notes: 'Second' });
});

it.each(['Job', 'Job ', ''])('writes nothing for the name %j and equal notes', async (jobName) => {
  const updateSpy = jest.spyOn(auditRepository, 'updateAudit');
  expect(await applyEdits(jobName, 'First')).toEqual(original);
  expect(updateSpy).not.toHaveBeenCalled();
});

it('shortens a name to 80 characters', async () => {
  expect(await applyEdits('a'.repeat(81), '')).toMatchObject({ jobName: 'a'.repeat(80) });
});

it('stores notes of the maximum length', async () => {
  const notes = 'é'.repeat(MAX_NOTES_LENGTH);
  expect(await applyEdits('Job', notes)).toMatchObject({ notes });
});

it('rejects longer notes instead of truncating them', async () => {
  await expect(applyEdits('Job', 'a'.repeat(MAX_NOTES_LENGTH + 1))).rejects.toThrow(RangeError);
  expect(await auditRepository.getAudit(original.id)).toEqual(original);
});

it('keeps the later of two overlapping edits, even if it restores the stored text', async () => {
  await Promise.all([applyEdits('Job', 'Second'), applyEdits('Job', 'First')]);
  expect(await auditRepository.getAudit(original.id)).toMatchObject({ notes: 'First' });
});
