import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Load} from '../../lib/load';

export function useLoad({data, error, refetch}: UseQueryResult): Load {
  const loaded = data !== undefined;
  const failure = loaded ? null : error;
  return useMemo(
    () => ({
      status: loaded ? 'loaded' : failure ? 'failed' : 'loading',
      error: failure,
      retry: () => void refetch(),
    }),
    [loaded, failure, refetch],
  );
}
