import { SCHEMA_VERSION } from '@/services/storage/migrations';
import { assignPaintOrder, createPlacement } from '@/test/factories';
import { createSqlJsDatabase } from '@/test/sqlJsConnection';
import {
  ALL_ROWS,
  createSqlRepository,
  listAuditIds,
  PAINT_ORDER_QUERY,
  storeAudit,
} from '@/test/storageFixtures';

const CLIENT_TEXT = 'confidential';

/** Spans several insert batches and database pages. */
const MANY_PLACEMENTS = assignPaintOrder(
  Array.from({ length: 1200 }, () => createPlacement(72, { resourceName: CLIENT_TEXT })),
);

async function createContext() {
  const database = createSqlJsDatabase();
  const connection = await database.openConnection();
  const repository = createSqlRepository(async () => connection);
  await repository.open();
  return { database, connection, repository };
}

describe('opening', () => {
  it('refuses a database of a later version and changes no byte of it', async () => {
    const { database, connection } = await createContext();
    await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const bytesBefore = Buffer.from(await database.exportBytes());
    const repository = createSqlRepository(database.openConnection);

    await expect(repository.open()).rejects.toMatchObject({ code: 'newerSchema' });
    await expect(storeAudit(repository)).rejects.toMatchObject({ code: 'newerSchema' });
    expect(bytesBefore.equals(await database.exportBytes())).toBe(true);
  });

  it('refuses a file that is not a database, without an attempt to write', async () => {
    const bytes = new Uint8Array(Buffer.alloc(4096, 'not a database'));
    const connection = await createSqlJsDatabase({ bytes }).openConnection();
    const executeSpy = jest.spyOn(connection, 'execute');
    await expect(createSqlRepository(async () => connection).open()).rejects.toMatchObject({
      code: 'openFailed',
    });
    expect(executeSpy).not.toHaveBeenCalled();
  });

  it('opens on a second attempt after a failure', async () => {
    const openConnection = jest.fn(createSqlJsDatabase().openConnection);
    openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
    const repository = createSqlRepository(openConnection);
    await expect(repository.open()).rejects.toMatchObject({ code: 'openFailed' });
    await expect(repository.open()).resolves.toBeUndefined();
  });

  it('opens one connection for concurrent calls', async () => {
    const openConnection = jest.fn(createSqlJsDatabase().openConnection);
    const repository = createSqlRepository(openConnection);
    await Promise.all([repository.open(), repository.open(), listAuditIds(repository)]);
    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it('resolves the source file URI anew after the container path changes', async () => {
    const { repository } = await createContext();
    const { id } = await storeAudit(repository, { sourceFileUri: 'file:///old/stored.pdf' });
    expect(await repository.getAudit(id)).toMatchObject({ sourceFileUri: 'memory:///stored.pdf' });
  });
});

describe('writing', () => {
  it('stores every batch of a large audit', async () => {
    const { repository } = await createContext();
    const { id } = await storeAudit(repository, {}, MANY_PLACEMENTS);
    const placements = await repository.listPlacements(id, PAINT_ORDER_QUERY, ALL_ROWS);
    expect(placements).toMatchObject(MANY_PLACEMENTS);
  });

  it('lets a timer run during a large save', async () => {
    const { repository } = await createContext();
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await storeAudit(repository, {}, MANY_PLACEMENTS);
    expect(onTimer).toHaveBeenCalled();
  });

  it('never lets a read see a write that later fails', async () => {
    const { connection, repository } = await createContext();
    const { execute } = connection;
    let concurrentRead: Promise<string[]> | undefined;
    jest.spyOn(connection, 'execute').mockImplementation(async (sql) => {
      if (sql !== 'COMMIT') return execute(sql);
      concurrentRead = listAuditIds(repository);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throw new Error('disk I/O error');
    });
    await expect(storeAudit(repository)).rejects.toMatchObject({ code: 'queryFailed' });
    expect(await concurrentRead).toEqual([]);
  });

  it('reports SQLITE_FULL as diskFull and keeps the earlier audits', async () => {
    const { connection, repository } = await createContext();
    await storeAudit(repository, { id: 'earlier' });
    await connection.execute('PRAGMA max_page_count = 60');
    await expect(storeAudit(repository, {}, MANY_PLACEMENTS)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await listAuditIds(repository)).toEqual(['earlier']);
  });
});

describe.each(['deleteAudit', 'deleteAllAudits'] as const)('%s', (method) => {
  const clientAudit = { jobName: CLIENT_TEXT, notes: CLIENT_TEXT.repeat(400) };

  it('leaves none of the text of the audit in the file', async () => {
    const { database, repository } = await createContext();
    const { id } = await storeAudit(repository, clientAudit, MANY_PLACEMENTS);
    await storeAudit(repository, { id: 'other' });
    await repository[method](id);
    const fileText = Buffer.from(await database.exportBytes()).toString('latin1');
    expect(fileText.toLowerCase().includes(CLIENT_TEXT)).toBe(false);
  });

  it('shrinks the file to its empty size', async () => {
    const { database, repository } = await createContext();
    const emptySizeBytes = await repository.getDatabaseSizeBytes();
    const { id } = await storeAudit(repository, clientAudit, MANY_PLACEMENTS);
    await repository[method](id);
    expect((await database.exportBytes()).length).toBe(emptySizeBytes);
  });
});

describe.each([
  "gate_state = 'unknown'",
  "summary = '{'",
  "summary = json_remove(summary, '$.bandCounts.blocker')",
  "updated_at = 'yesterday'",
])('an audit row with %s', (assignment) => {
  async function createDamagedRepository() {
    const { connection, repository } = await createContext();
    await storeAudit(repository, { id: 'intact' });
    await storeAudit(repository, {
      id: 'damaged',
      jobName: 'Poster',
      storedFileName: 'poster.pdf',
      parentAuditId: 'intact',
    });
    await connection.execute(`UPDATE audits SET ${assignment} WHERE id = 'damaged'`);
    return repository;
  }

  it('is listed as invalid beside the other audits', async () => {
    const repository = await createDamagedRepository();
    expect(await repository.listAudits('', ALL_ROWS)).toMatchObject([
      { kind: 'invalid', id: 'damaged', jobName: 'Poster' },
      { kind: 'valid', id: 'intact' },
    ]);
  });

  it('is rejected with invalidRow', async () => {
    const repository = await createDamagedRepository();
    await expect(repository.getAudit('damaged')).rejects.toMatchObject({ code: 'invalidRow' });
  });

  it('is omitted from the revisions of its parent', async () => {
    const repository = await createDamagedRepository();
    expect(await repository.listRevisions('intact')).toEqual([]);
  });

  it('can be deleted', async () => {
    const repository = await createDamagedRepository();
    await repository.deleteAudit('damaged');
    expect(await listAuditIds(repository)).toEqual(['intact']);
  });
});

it.each(["'['", "json_set(facts, '$[11]', 'unknown')"])(
  'rejects a list with invalidRow, instead of omitting a placement whose facts are %s',
  async (expression) => {
    const { connection, repository } = await createContext();
    const { id } = await storeAudit(repository);
    await connection.execute(`UPDATE placements SET facts = ${expression} WHERE paint_order = 3`);
    await expect(repository.listPlacements(id, PAINT_ORDER_QUERY, ALL_ROWS)).rejects.toMatchObject({
      code: 'invalidRow',
    });
  },
);
