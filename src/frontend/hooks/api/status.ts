import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {fetchStatus} from '../../services/fetchStatus';
import {STATUS} from '../../services/resources';
import {POLL_INTERVAL} from './crowds';
import {useResource} from './useResource';

export function useStatus() {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useResource(STATUS, {
    every: POLL_INTERVAL,
    onEachReturn: true,
    async load() {
      const {status, sourceChanged} = await fetchStatus(api);
      if (sourceChanged) forgetOtherReplies(queryClient);
      return status;
    },
  });
}

/** `resetQueries` would bring back each query's first value, which is the old source's too. */
function forgetOtherReplies(queryClient: QueryClient) {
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
