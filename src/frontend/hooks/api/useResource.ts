import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {Resource} from '../../services/resources';

const RETRY_INTERVAL = 15_000;
const FIRST_RETRY_WHEN_EMPTY = 2500;

type Options<T> = {
  /** How often it is asked for again in the foreground. */
  every: number;
  /** Also ask on each return to the foreground, however recent the last reply. */
  onEachReturn?: boolean;
  /** A server that has just started may have nothing yet, so it is asked again soon, then less often. */
  isEmpty?: (data: T) => boolean;
  /** While this holds, it is asked for as often as after a failure. */
  isBehind?: (data: T) => boolean;
  enabled?: boolean;
};

/** Shows the phone's copy at once, then keeps it current with conditional requests. */
export function useResource<T>(
  resource: Resource<T>,
  {every, onEachReturn, isEmpty, isBehind, enabled}: Options<T>,
) {
  const {replies} = useServices();
  return useQuery({
    ...replies.queryOf(resource),
    staleTime: every,
    refetchOnWindowFocus: onEachReturn ? 'always' : true,
    refetchOnReconnect: onEachReturn ? 'always' : true,
    refetchInterval: ({state: {status, data, dataUpdateCount}}) => {
      if (status === 'error' || (data !== undefined && isBehind?.(data)))
        return RETRY_INTERVAL;
      if (data === undefined || !isEmpty?.(data)) return every;
      return Math.min(every, FIRST_RETRY_WHEN_EMPTY * 2 ** dataUpdateCount);
    },
    enabled,
  });
}

/** For replies that are of no use later, and so are not kept on the phone. */
export function usePassingResource<T>(
  resource: Resource<T>,
  options: Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'>,
) {
  const {api} = useServices();
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the path names the resource
  return useQuery<T>({
    ...options,
    queryKey: [resource.path],
    queryFn: async () => (await api.read(resource)).data,
  });
}
