import {queryOptions, type QueryClient} from '@tanstack/react-query';
import type {ApiClient} from './apiClient';
import {cachedReply, clearReplyCache, fetchAndCache} from './replyCache';
import {STATUS, type Resource} from './resources';

export type Replies = ReturnType<typeof createReplies>;

/** The server's replies, in memory and on the phone. Screens and background tasks both come here. */
export function createReplies(api: ApiClient, queryClient: QueryClient) {
  const sourceHeld = () => cachedReply(STATUS)?.data.source;

  /** `resetQueries` would bring back each query's first value, which is the old source's too. */
  function forgetAllButStatus() {
    clearReplyCache({except: [STATUS]});
    const others = {
      predicate: ({queryKey: [key]}: {queryKey: readonly unknown[]}) =>
        String(key).startsWith('/') && key !== STATUS.path,
    };
    for (const query of queryClient.getQueryCache().findAll(others)) {
      void query.cancel({silent: true});
      query.setState({data: undefined, status: 'pending', fetchStatus: 'idle'});
    }
    void queryClient.invalidateQueries(others);
  }

  /** A change of source drops every other reply, so that samples never pass for live data. */
  async function load<T>(resource: Resource<T>): Promise<T> {
    const before = resource.path === STATUS.path && sourceHeld();
    const data = await fetchAndCache(api, resource);
    if (before && before !== sourceHeld()) forgetAllButStatus();
    return data;
  }

  const queryOf = <T>(resource: Resource<T>) =>
    queryOptions({
      queryKey: [resource.path],
      queryFn: () => load(resource),
      initialData: () => cachedReply(resource)?.data,
      initialDataUpdatedAt: 0,
    });

  return {
    queryOf,
    held: <T>(resource: Resource<T>) =>
      queryClient.getQueryData<T>([resource.path]) ??
      cachedReply(resource)?.data,
    refresh: <T>(resource: Resource<T>) =>
      queryClient.fetchQuery(queryOf(resource)),
  };
}
