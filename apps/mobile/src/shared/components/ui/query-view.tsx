import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  isCompact?: boolean;
}

/** What to show while `query` has no data: the error or the skeleton. */
export function QueryFallback({ query, skeleton = <ListSkeleton />, isCompact }: QueryFallbackProps) {
  const { error, fetchStatus } = query;
  if (error && fetchStatus === 'idle') {
    return <ErrorState error={error} onRetry={() => void query.refetch()} isCompact={isCompact} />;
  }
  return skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, cached data included, or else its fallback. */
export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>) {
  const { data } = fallbackProps.query;
  return data === undefined ? <QueryFallback {...fallbackProps} /> : children(data);
}
