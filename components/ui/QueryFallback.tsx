import type { UseQueryResult } from '@tanstack/react-query';

import { isPermanentStorageError } from '@/services/errorMessages';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { RotateCcwIcon } from './icons';
import { LoadingState } from './LoadingState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };
  loadingLabel?: string;
  onBack?: () => void;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, loadingLabel, onBack }: QueryFallbackProps) {
  if (!query.error) return <LoadingState label={loadingLabel} />;
  return (
    <ErrorState error={query.error}>
      {!isPermanentStorageError(query.error) && (
        <Button label="Try again" icon={RotateCcwIcon} onPress={() => void query.refetch()} />
      )}
      {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
    </ErrorState>
  );
}
