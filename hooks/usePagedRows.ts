import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { RowRange } from '@/services/storage/auditRepository';

const ROWS_PER_QUERY = 100;

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

/** Loads a list one range at a time. The previous rows stay visible while `queryKey` changes. */
export function usePagedRows<Row>(
  queryKey: QueryKey,
  listRows: (range: RowRange) => Promise<Row[]>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listRows({ offset: pageParam, limit: ROWS_PER_QUERY }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length === ROWS_PER_QUERY ? offset + ROWS_PER_QUERY : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { rows: query.data, query, loadMore };
}
