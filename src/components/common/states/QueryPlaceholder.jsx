import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The loading or error state of a `query` that has no data. */
export function QueryPlaceholder({ query, className }) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState className={className} />;
}
