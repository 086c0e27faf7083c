import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** Stands in for a screen until all of its `queries` have data. */
export function LoadingScreen({ title, queries }) {
  const failedQueries = queries.filter((query) => query.error);

  return (
    <Screen>
      <Header title={title} />
      {failedQueries.length > 0 ? (
        <ErrorState onRetry={() => failedQueries.forEach((query) => query.refetch())} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
