import { create } from 'zustand';

import type { PlacementFilter, PlacementSort } from '@/domain/placementQuery';

interface PlacementListOptions {
  filter: PlacementFilter;
  sort: PlacementSort;
  isGroupedByImage: boolean;
}

export const usePlacementListStore = create<PlacementListOptions>(() => ({
  filter: 'all',
  sort: 'page',
  isGroupedByImage: false,
}));

export function setPlacementListOptions(options: Partial<PlacementListOptions>): void {
  usePlacementListStore.setState(options);
}

/** Restores the default sort and grouping, so that the row count equals the count just tapped. */
export function resetPlacementListOptions(filter: PlacementFilter): void {
  usePlacementListStore.setState({ ...usePlacementListStore.getInitialState(), filter });
}
