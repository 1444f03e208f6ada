/** Services for exports on the Hermes VM, which has neither SQLite nor files. */
import type { Audit } from '@/domain/audit';
import { getImageKey, type PlacementFacts } from '@/domain/placement';
import { exportAudit, type ExportFormat } from '@/services/export/exportAudit';
import type { AuditRepository, RowRange } from '@/services/storage/auditRepository';
import { decodePlacement, encodePlacement } from '@/services/storage/placementRows';
import { createAudit } from '@/test/factories';
import { createMemoryFileDirectory, type MemoryFile } from '@/test/memoryFileDirectory';

// React Native and react-native-get-random-values provide these on the phone.
Object.assign(globalThis, {
  AbortController: class {
    readonly signal = { aborted: false };
  },
  crypto: { getRandomValues: (bytes: Uint8Array) => bytes.map(() => Math.random() * 256) },
});

const PAGE_BOX = { left: 0, bottom: 0, right: 612, top: 792 };

function encodeRow(facts: PlacementFacts): unknown {
  return { facts: JSON.stringify(encodePlacement(facts).at(-1)) };
}

/** Decodes and validates rows as the SQL repository does, because that takes JavaScript time. */
function decodeRows(rows: unknown[], { offset, limit }: RowRange, auditId: string) {
  return rows.slice(offset, offset + limit).map((row) => decodePlacement(row, auditId));
}

/** Answers only the queries that Compare and the exports make. Each image has one DPI. */
export function createHermesServices(fontBytes: Uint8Array | undefined) {
  const records = new Map<string, { audit: Audit; rows: unknown[]; imageRows: unknown[] }>();
  const files = new Map<string, MemoryFile>();

  function getRecord(auditId: string) {
    const record = records.get(auditId);
    if (!record) throw new Error(`getRecord: no audit has auditId ${auditId}`);
    return record;
  }

  const services = {
    auditRepository: {
      getAudit: async (auditId) => getRecord(auditId).audit,
      getPage: async (_auditId, pageIndex) => ({ pageIndex, box: PAGE_BOX, rotation: 0 }),
      listPlacements: async (auditId, _query, range) =>
        decodeRows(getRecord(auditId).rows, range, auditId),
      listImageGroups: async (auditId, _query, range) =>
        decodeRows(getRecord(auditId).imageRows, range, auditId).map((lowestPlacement) => ({
          imageKey: getImageKey(lowestPlacement),
          placementCount: 1,
          lowestPlacement,
        })),
    } satisfies Partial<AuditRepository>,
    exportFiles: createMemoryFileDirectory({ files }),
    async loadReportFont() {
      if (!fontBytes) throw new Error('loadReportFont: fontBytes is undefined');
      return fontBytes;
    },
  };

  function saveAudit(placements: PlacementFacts[], overrides: Partial<Audit> = {}): Audit {
    const audit = createAudit(placements, { id: `audit ${records.size}`, ...overrides });
    const images = new Map(placements.map((facts) => [getImageKey(facts), facts]));
    const imagesByDpi = [...images.values()].sort(
      (first, second) => (first.minDpi ?? Number.MAX_VALUE) - (second.minDpi ?? Number.MAX_VALUE),
    );
    records.set(audit.id, {
      audit,
      rows: placements.map(encodeRow),
      imageRows: imagesByDpi.map(encodeRow),
    });
    return audit;
  }

  async function exportBytes(audit: Audit, format: ExportFormat): Promise<Uint8Array> {
    files.clear();
    const { signal } = new AbortController();
    await exportAudit(services, audit, {
      format,
      units: 'in',
      signal,
      onProgress: () => undefined,
    });
    return [...files.values()][0]?.bytes ?? new Uint8Array();
  }

  return { services, saveAudit, exportBytes };
}
