import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {
  cachedReply,
  fetchAndCache,
  type Resource,
} from '../../services/replyCache';

const RETRY_AFTER_FAILURE = 30_000;
const FIRST_RETRY_WHEN_EMPTY = 2500;

type Options<T> = {
  /** How often it is asked for again in the foreground. */
  every: number;
  /** Also ask on each return to the foreground, however recent the last reply. */
  onEachReturn?: boolean;
  /** A server that has just started may have nothing yet, so it is asked again soon, then less often. */
  isEmpty?: (data: T) => boolean;
  enabled?: boolean;
  load?: () => Promise<T>;
};

/** Shows the phone's copy at once, then keeps it current with conditional requests. */
export function useResource<T>(
  resource: Resource<T>,
  {every, onEachReturn, isEmpty, enabled, load}: Options<T>,
) {
  const {api} = useServices();

  return useQuery({
    queryKey: [resource.path],
    queryFn: load ?? (() => fetchAndCache(api, resource)),
    initialData: () => cachedReply(resource)?.data,
    initialDataUpdatedAt: 0,
    staleTime: every,
    refetchOnWindowFocus: onEachReturn ? 'always' : true,
    refetchOnReconnect: onEachReturn ? 'always' : true,
    refetchInterval: ({state: {status, data, dataUpdateCount}}) => {
      if (status === 'error') return RETRY_AFTER_FAILURE;
      if (data === undefined || !isEmpty?.(data)) return every;
      return Math.min(every, FIRST_RETRY_WHEN_EMPTY * 2 ** dataUpdateCount);
    },
    enabled,
  });
}

/** For replies that are of no use later, and so are not kept on the phone. */
export function usePassingResource<T>(
  {path, schema}: Resource<T>,
  options: Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'>,
) {
  const {api} = useServices();
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the path names the resource
  return useQuery<T>({
    ...options,
    queryKey: [path],
    queryFn: async () => (await api.read(path, schema)).data,
  });
}
