import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Stands in for the content of a `query` that has no data yet. */
export function QueryFallback({ query }) {
  return query.error ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}
