import type { Audit } from '@/domain/audit';
import { isLowBand } from '@/domain/bands';
import type { PageGeometry } from '@/domain/page';
import {
  attachToAudit,
  getImageKey,
  type Placement,
  type PlacementFacts,
} from '@/domain/placement';
import type { PlacementQuery, PlacementSort } from '@/domain/placementQuery';
import {
  type AuditRepository,
  createNotFoundError,
  type ImageGroup,
  type NewAudit,
  type PageToFix,
  type RowRange,
  StorageError,
} from '@/services/storage/auditRepository';
import { createSearchKey } from '@/services/storage/textKeys';

interface AuditRecord {
  audit: Audit;
  pages: readonly PageGeometry[];
  facts: readonly PlacementFacts[];
}

const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' });

const SORT_COMPARATORS: Record<PlacementSort, (first: Placement, second: Placement) => number> = {
  page: (first, second) => first.paintOrder - second.paintOrder,
  dpi: (first, second) => (first.minDpi ?? Number.MAX_VALUE) - (second.minDpi ?? Number.MAX_VALUE),
  name: (first, second) => naturalCollator.compare(first.resourceName, second.resourceName),
};

function comparePlacements(sort: PlacementSort, first: Placement, second: Placement): number {
  return SORT_COMPARATORS[sort](first, second) || first.paintOrder - second.paintOrder;
}

function sliceRange<Item>(items: Item[], { offset, limit }: RowRange): Item[] {
  return items.slice(offset, offset + limit);
}

/** The plainest implementation of the interface. The contract tests hold the SQL equal to it. */
export function createMemoryAuditRepository(): AuditRepository {
  const records = new Map<string, AuditRecord>();

  function getRecord(auditId: string): AuditRecord {
    const record = records.get(auditId);
    if (!record) throw createNotFoundError(`auditId ${auditId}`);
    return record;
  }

  function getAudits(): Audit[] {
    return [...records.values()].map(({ audit }) => audit);
  }

  function insertRecord(audit: NewAudit, { pages, facts }: Omit<AuditRecord, 'audit'>): void {
    if (records.has(audit.id)) throw new StorageError('queryFailed', `id ${audit.id} exists`);
    const parentAuditId = getAudits().find(({ id }) => id === audit.parentAuditId)?.id ?? null;
    const sourceFileUri = `memory:///${audit.storedFileName}`;
    records.set(audit.id, { audit: { ...audit, parentAuditId, sourceFileUri }, pages, facts });
  }

  function selectPlacements(auditId: string, { filter, sort, imageKey }: PlacementQuery) {
    return getRecord(auditId)
      .facts.map((facts) => attachToAudit(facts, auditId))
      .filter((placement) => filter === 'all' || placement.band === filter)
      .filter((placement) => imageKey === undefined || getImageKey(placement) === imageKey)
      .sort((first, second) => comparePlacements(sort, first, second));
  }

  return {
    open: () => Promise.resolve(),
    createAudit: async (audit, pages, facts) => insertRecord(audit, { pages, facts }),
    copyAudit: async (sourceAuditId, audit) => insertRecord(audit, getRecord(sourceAuditId)),

    async updateAudit(auditId, changes) {
      const record = getRecord(auditId);
      record.audit = { ...record.audit, ...changes };
    },

    async deleteAudit(auditId) {
      records.delete(auditId);
      for (const record of records.values()) {
        if (record.audit.parentAuditId === auditId) {
          record.audit = { ...record.audit, parentAuditId: null };
        }
      }
    },

    deleteAllAudits: async () => records.clear(),
    getAudit: async (auditId) => getRecord(auditId).audit,

    async listAudits(search, range) {
      const audits = getAudits()
        .filter(({ jobName }) => createSearchKey(jobName).includes(createSearchKey(search)))
        .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt))
        .reverse();
      return sliceRange(audits, range).map((audit) => ({ kind: 'valid', id: audit.id, audit }));
    },

    listRevisions: async (auditId) =>
      getAudits()
        .filter(({ parentAuditId }) => parentAuditId === auditId)
        .sort((first, second) => first.createdAt.localeCompare(second.createdAt)),

    getAuditTotals: async () => ({
      auditCount: records.size,
      blockedCount: getAudits().filter(({ gateState }) => gateState === 'blocked').length,
    }),

    listStoredFileNames: async () => [...new Set(getAudits().map((audit) => audit.storedFileName))],
    getDatabaseSizeBytes: async () => JSON.stringify([...records.values()]).length,

    async getPlacement(auditId, paintOrder) {
      const facts = getRecord(auditId).facts.find((item) => item.paintOrder === paintOrder);
      if (!facts) throw createNotFoundError(`paintOrder ${paintOrder}`);
      return attachToAudit(facts, auditId);
    },

    listPlacements: async (auditId, query, range) =>
      sliceRange(selectPlacements(auditId, query), range),

    async getPlacementPosition(auditId, query, paintOrder) {
      const paintOrders = selectPlacements(auditId, query).map((item) => item.paintOrder);
      const index = paintOrders.indexOf(paintOrder);
      if (index < 0) return null;
      return {
        index,
        totalCount: paintOrders.length,
        previousPaintOrder: paintOrders[index - 1] ?? null,
        nextPaintOrder: paintOrders[index + 1] ?? null,
      };
    },

    async listImageGroups(auditId, { filter, sort }, range) {
      const groupsByKey = new Map<string, ImageGroup>();
      for (const placement of selectPlacements(auditId, { filter, sort: 'page' })) {
        const imageKey = getImageKey(placement);
        const { placementCount = 0, lowestPlacement = placement } = groupsByKey.get(imageKey) ?? {};
        const isLower = comparePlacements('dpi', placement, lowestPlacement) < 0;
        groupsByKey.set(imageKey, {
          imageKey,
          placementCount: placementCount + 1,
          lowestPlacement: isLower ? placement : lowestPlacement,
        });
      }
      const groups = [...groupsByKey.values()];
      if (sort !== 'page') {
        groups.sort((first, second) =>
          comparePlacements(sort, first.lowestPlacement, second.lowestPlacement),
        );
      }
      return sliceRange(groups, range);
    },

    async listImagePageIndexes(auditId, imageKey) {
      const placements = selectPlacements(auditId, { filter: 'all', sort: 'page', imageKey });
      return [...new Set(placements.map(({ pageIndex }) => pageIndex))];
    },

    async getPage(auditId, pageIndex) {
      const page = getRecord(auditId).pages.find((item) => item.pageIndex === pageIndex);
      if (!page) throw createNotFoundError(`pageIndex ${pageIndex}`);
      return page;
    },

    listPagePlacements: async (auditId, pageIndex, limit) =>
      selectPlacements(auditId, { filter: 'all', sort: 'dpi' })
        .filter((placement) => placement.pageIndex === pageIndex)
        .slice(0, limit),

    async listPagesToFix(auditId, limit) {
      const pages = new Map<number, PageToFix>();
      const placements = selectPlacements(auditId, { filter: 'all', sort: 'dpi' });
      for (const { band, pageIndex, minDpi } of placements) {
        if (!isLowBand(band) || minDpi === null) continue;
        const page = pages.get(pageIndex) ?? { pageIndex, minDpi, lowCount: 0 };
        pages.set(pageIndex, { ...page, lowCount: page.lowCount + 1 });
      }
      return [...pages.values()].slice(0, limit);
    },
  };
}
