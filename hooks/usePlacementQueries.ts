import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getImageKey } from '@/domain/placement';
import type { PlacementQuery } from '@/domain/placementQuery';
import { compareAudits } from '@/services/audits/compareAudits';
import type { ImageGroup } from '@/services/storage/auditRepository';

import { usePagedRows } from './usePagedRows';
import { useServices } from './useServices';

/** Without grouping, each placement is listed as a group of one. */
export function usePlacementRows(
  auditId: string,
  query: PlacementQuery,
  isGroupedByImage: boolean,
) {
  const { auditRepository } = useServices();
  return usePagedRows(
    ['audit', auditId, 'rows', query, isGroupedByImage],
    async (range): Promise<ImageGroup[]> => {
      if (isGroupedByImage) return auditRepository.listImageGroups(auditId, query, range);
      const placements = await auditRepository.listPlacements(auditId, query, range);
      return placements.map((placement) => ({
        imageKey: getImageKey(placement),
        placementCount: 1,
        lowestPlacement: placement,
      }));
    },
  );
}

export function usePlacementDetail(auditId: string, paintOrder: number, query: PlacementQuery) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: ['audit', auditId, 'detail', paintOrder, query],
    queryFn: async () => {
      const placement = await auditRepository.getPlacement(auditId, paintOrder);
      const [position, imagePageIndexes] = await Promise.all([
        auditRepository.getPlacementPosition(auditId, query, paintOrder),
        auditRepository.listImagePageIndexes(auditId, getImageKey(placement)),
      ]);
      const otherPageIndexes = imagePageIndexes.filter((index) => index !== placement.pageIndex);
      return { placement, position, otherPageIndexes };
    },
    placeholderData: keepPreviousData,
  });
}

export function usePagesToFix(auditId: string, limit: number) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: ['audit', auditId, 'pagesToFix', limit],
    queryFn: () => auditRepository.listPagesToFix(auditId, limit),
  });
}

export function useComparison(oldAuditId: string, newAuditId: string) {
  const services = useServices();
  return useQuery({
    queryKey: ['audit', newAuditId, 'comparison', oldAuditId],
    queryFn: ({ signal }) => compareAudits(services, oldAuditId, newAuditId, signal),
  });
}
