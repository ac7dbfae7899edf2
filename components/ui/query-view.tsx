import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failureOf } from '@/lib/http/failure';
import { LoadingState } from './empty-state';
import { FailureState, type FailureProps } from './failure';

interface Props<T> extends Pick<FailureProps, 'hostId' | 'webUrl'> {
  query: Pick<UseQueryResult<T>, 'data' | 'error'> & { refetch(): unknown };
  children(data: T): ReactNode;
}

/** Draws the data when there is any, however old, and otherwise the loading or failed state. */
export function QueryView<T>({ query, children, ...steps }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <FailureState failure={failureOf(query.error)} onRetry={query.refetch} {...steps} />;
  return <LoadingState />;
}
