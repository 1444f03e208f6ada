import type { Audit } from '@/domain/audit';
import type { Units } from '@/domain/resolution';
import type { AppServices } from '@/services/appServices';
import type { PlacementSource } from '@/services/placementBatches';
import type { PageRenderer } from '@/services/rendering/pageRenderer';
import type { AuditRepository } from '@/services/storage/auditRepository';

/** What the writers of both formats receive. */
export interface ExportJob extends PlacementSource, Pick<AppServices, 'loadReportFont'> {
  auditRepository: Pick<AuditRepository, 'listPlacements' | 'listImageGroups' | 'getPage'>;
  audit: Audit;
  units: Units;
  /** Without a renderer, the report locates images on plain page diagrams. */
  pageRenderer?: Pick<PageRenderer, 'renderPage'>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  writeBytes(bytes: Uint8Array): void;
}
