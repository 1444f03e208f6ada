import type { SqlConnection } from '@/services/platform';

import { createAuditReads } from './auditReads';
import type { AuditRepository } from './auditRepository';
import type { FileUriResolver } from './auditRows';
import { createAuditWrites } from './auditWrites';
import { createDatabase } from './database';
import { createPlacementReads } from './placementReads';

interface SqlAuditRepositoryOptions {
  openConnection: () => Promise<SqlConnection>;
  resolveFileUri: FileUriResolver;
}

export function createSqlAuditRepository({
  openConnection,
  resolveFileUri,
}: SqlAuditRepositoryOptions): AuditRepository {
  const database = createDatabase(openConnection);
  return {
    open: () => database.open(),
    ...createAuditWrites(database),
    ...createAuditReads(database, resolveFileUri),
    ...createPlacementReads(database),
  };
}
