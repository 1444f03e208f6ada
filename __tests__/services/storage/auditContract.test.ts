import type { AuditRepository } from '@/services/storage/auditRepository';
import { createAudit, createPages, createPlacement } from '@/test/factories';
import {
  ALL_ROWS,
  listAuditIds,
  MIXED_PLACEMENTS,
  PAINT_ORDER_QUERY,
  REPOSITORY_FACTORIES,
  storeAudit,
} from '@/test/storageFixtures';

const EARLY_DATE = '2027-01-01T08:00:00.000Z';
const LATE_DATE = '2027-02-01T08:00:00.000Z';

describe.each(REPOSITORY_FACTORIES)('%s: audits', (_, createRepository) => {
  let repository: AuditRepository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
  });

  it('returns every field of a stored audit', async () => {
    const audit = await storeAudit(repository, {
      notes: 'Robert\'); DROP TABLE audits; --\n"Łódź" 🎨',
      fileSizeBytes: 5_000_000_000,
      incompletePageIndexes: [2, 3],
    });
    expect(await repository.getAudit(audit.id)).toEqual(audit);
  });

  it('stores an audit without placements', async () => {
    const audit = await storeAudit(repository, {}, []);
    expect(await repository.getAudit(audit.id)).toEqual(audit);
  });

  it('rejects an unknown audit id with notFound', async () => {
    await expect(repository.getAudit('unknown')).rejects.toMatchObject({ code: 'notFound' });
  });

  it('keeps the first audit when a second one has its id', async () => {
    const audit = await storeAudit(repository);
    await expect(storeAudit(repository, { jobName: 'Other' })).rejects.toMatchObject({
      code: 'queryFailed',
    });
    expect(await repository.getAudit(audit.id)).toEqual(audit);
  });

  it('stores a revision of a deleted audit without a parent link', async () => {
    const { id } = await storeAudit(repository, { parentAuditId: 'deleted' });
    expect(await repository.getAudit(id)).toMatchObject({ parentAuditId: null });
  });

  it('lists the most recently modified audit first', async () => {
    await storeAudit(repository, { id: 'edited', createdAt: EARLY_DATE, updatedAt: LATE_DATE });
    await storeAudit(repository, { id: 'untouched' });
    expect(await listAuditIds(repository)).toEqual(['edited', 'untouched']);
  });

  it('lists the later of two audits with one date first', async () => {
    for (const id of ['b', 'c', 'a']) await storeAudit(repository, { id });
    expect(await listAuditIds(repository)).toEqual(['a', 'c', 'b']);
  });

  it('lists only the requested range', async () => {
    for (const id of ['a', 'b', 'c']) await storeAudit(repository, { id });
    expect(await repository.listAudits('', { offset: 1, limit: 1 })).toMatchObject([{ id: 'b' }]);
  });

  it.each([
    ['łódź', 'Katalog ŁÓDŹ'],
    ['lodz', 'Katalog ŁÓDŹ'],
    [' spring  cat', 'Spring catalog'],
    ['50%', '50% off'],
    ['a_b', 'a_b'],
    ["o'neil", "O'Neil"],
    ['"', 'The "big" one'],
    ['\\', 'a\\b'],
  ])('finds with the search %j only the job %j', async (search, jobName) => {
    await storeAudit(repository, { id: 'expected', jobName });
    await storeAudit(repository, { id: 'other', jobName: '500 axb' });
    expect(await listAuditIds(repository, search)).toEqual(['expected']);
  });

  it('updates the name, notes and date of one audit', async () => {
    const other = await storeAudit(repository, { id: 'other' });
    const audit = await storeAudit(repository);
    const changes = { jobName: 'Renamed', notes: 'Call Ana', updatedAt: LATE_DATE };
    await repository.updateAudit(audit.id, changes);
    expect(await repository.getAudit(audit.id)).toEqual({ ...audit, ...changes });
    expect(await repository.getAudit(other.id)).toEqual(other);
  });

  it('searches the new name after an update', async () => {
    const audit = await storeAudit(repository, { jobName: 'Spring' });
    await repository.updateAudit(audit.id, { ...audit, jobName: 'Été' });
    expect(await listAuditIds(repository, 'ete')).toEqual([audit.id]);
    expect(await listAuditIds(repository, 'spring')).toEqual([]);
  });

  it('rejects an update of an unknown audit with notFound', async () => {
    await expect(repository.updateAudit('unknown', createAudit())).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('keeps the pages and placements of a copy when its source is deleted', async () => {
    const source = await storeAudit(repository);
    await repository.copyAudit(source.id, { ...source, id: 'copy' });
    await repository.deleteAudit(source.id);
    expect(await repository.listPlacements('copy', PAINT_ORDER_QUERY, ALL_ROWS)).toMatchObject(
      MIXED_PLACEMENTS.map((facts) => ({ ...facts, auditId: 'copy' })),
    );
    expect(await repository.getPage('copy', 3)).toEqual(createPages(3)[2]);
  });

  it('rejects a copy of an unknown audit with notFound', async () => {
    await expect(repository.copyAudit('unknown', createAudit())).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('lists revisions oldest first', async () => {
    const { id: parentAuditId } = await storeAudit(repository);
    await storeAudit(repository, { id: 'late', parentAuditId, createdAt: LATE_DATE });
    await storeAudit(repository, { id: 'early', parentAuditId, createdAt: EARLY_DATE });
    await storeAudit(repository, { id: 'unrelated' });
    expect(await repository.listRevisions(parentAuditId)).toMatchObject([
      { id: 'early' },
      { id: 'late' },
    ]);
  });

  it('changes only the parent link of a revision when its parent is deleted', async () => {
    const parent = await storeAudit(repository);
    const revision = await storeAudit(repository, { id: 'revision', parentAuditId: parent.id });
    await repository.deleteAudit(parent.id);
    expect(await repository.listAudits('', ALL_ROWS)).toEqual([
      { kind: 'valid', id: revision.id, audit: { ...revision, parentAuditId: null } },
    ]);
  });

  it('accepts a second delete of one audit', async () => {
    const { id } = await storeAudit(repository);
    await repository.deleteAudit(id);
    await expect(repository.deleteAudit(id)).resolves.toBeUndefined();
  });

  it('gives a new audit no placement of a deleted one', async () => {
    await repository.deleteAudit((await storeAudit(repository)).id);
    const { id } = await storeAudit(repository, {}, [createPlacement()]);
    expect(await repository.listPlacements(id, PAINT_ORDER_QUERY, ALL_ROWS)).toHaveLength(1);
  });

  it('deletes all audits', async () => {
    const parent = await storeAudit(repository);
    await storeAudit(repository, { id: 'revision', parentAuditId: parent.id });
    await repository.deleteAllAudits();
    expect(await listAuditIds(repository)).toEqual([]);
  });

  it('counts all audits and the blocked ones', async () => {
    await storeAudit(repository, { id: 'blocked' }, [createPlacement(72)]);
    await storeAudit(repository, { id: 'pass' }, [createPlacement(300)]);
    expect(await repository.getAuditTotals()).toEqual({ auditCount: 2, blockedCount: 1 });
  });

  it('lists each stored file name once', async () => {
    await storeAudit(repository, { id: 'a', storedFileName: 'first.pdf' });
    await storeAudit(repository, { id: 'b', storedFileName: 'first.pdf' });
    await storeAudit(repository, { id: 'c', storedFileName: 'second.pdf' });
    expect((await repository.listStoredFileNames()).sort()).toEqual(['first.pdf', 'second.pdf']);
  });
});
