import { readFileSync } from 'node:fs';

import type { SqlConnection } from '@/services/platform';
import type { AuditRepository } from '@/services/storage/auditRepository';
import {
  VERSION_1_DUPLICATE,
  VERSION_1_ORIGINAL,
  VERSION_1_PAGES,
  VERSION_1_PLACEMENTS,
} from '@/test/schemaVersion1';
import { createSqlJsDatabase } from '@/test/sqlJsConnection';
import {
  ALL_ROWS,
  createSqlRepository,
  listAuditIds,
  readEveryList,
  storeAudit,
} from '@/test/storageFixtures';

async function openDatabase(dump: string) {
  const connection = await createSqlJsDatabase().openConnection();
  await connection.execute(dump);
  const repository = createSqlRepository(async () => connection);
  await repository.open();
  return { connection, repository };
}

function readSchema(connection: SqlConnection): Promise<unknown[]> {
  return connection.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('a schema version 1 database', () => {
  let connection: SqlConnection;
  let repository: AuditRepository;

  beforeEach(async () => {
    ({ connection, repository } = await openDatabase(
      readFileSync('test/schemaVersion1.sql', 'utf8'),
    ));
  });

  it('migrates to the schema of a new database', async () => {
    const newDatabase = await openDatabase('');
    expect(await readSchema(connection)).toEqual(await readSchema(newDatabase.connection));
  });

  it('keeps every audit, and finds it by name', async () => {
    expect(await repository.listAudits('łódź', ALL_ROWS)).toEqual(
      [VERSION_1_DUPLICATE, VERSION_1_ORIGINAL].map((audit) => ({
        kind: 'valid',
        id: audit.id,
        audit,
      })),
    );
  });

  it('keeps every page', async () => {
    for (const page of VERSION_1_PAGES) {
      expect(await repository.getPage(VERSION_1_ORIGINAL.id, page.pageIndex)).toEqual(page);
    }
  });

  it.each([VERSION_1_ORIGINAL.id, VERSION_1_DUPLICATE.id])(
    'answers every placement query of %s as a new database does',
    async (id) => {
      const newRepository = createSqlRepository();
      await storeAudit(newRepository, { id }, VERSION_1_PLACEMENTS);
      expect(await readEveryList(repository, id, ALL_ROWS, 2)).toEqual(
        await readEveryList(newRepository, id, ALL_ROWS, 2),
      );
    },
  );

  it('accepts a save and a delete', async () => {
    await storeAudit(repository, { id: 'new' });
    await repository.deleteAudit(VERSION_1_ORIGINAL.id);
    expect(await listAuditIds(repository)).toEqual([VERSION_1_DUPLICATE.id, 'new']);
  });
});
