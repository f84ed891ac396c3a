import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {feedAge} from '../../core/freshness';
import {useCity} from '../contexts/CityContext';
import {SNAPSHOTS, STATUS} from '../services/resources';
import {useSnapshots} from './api/crowds';

const subscribeToConnection = (listener: () => void) =>
  onlineManager.subscribe(listener);

/** How current the live readings are. */
export function useFeed() {
  const {readings} = useCity();
  const {error, isFetching, isStale, dataUpdatedAt, errorUpdatedAt} =
    useSnapshots();
  const connected = useSyncExternalStore(subscribeToConnection, () =>
    onlineManager.isOnline(),
  );
  const age = feedAge(readings);
  const offline = error !== null || !connected;
  // A cache that this launch has not yet refreshed says nothing about the city's feed,
  // and nor does one that went stale while the app slept.
  const answered = dataUpdatedAt > errorUpdatedAt && !isStale;

  return {
    age,
    offline,
    error,
    refreshing: isFetching,
    delayed: !offline && answered && (age?.delayed ?? true),
  };
}

/** Asks again for the live readings, and for whatever failed to load. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({queryKey: [path], state}) =>
        path === SNAPSHOTS.path ||
        path === STATUS.path ||
        state.status === 'error',
    });
  }, [queryClient]);
}
