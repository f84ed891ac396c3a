import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {InteractionManager} from 'react-native';
import {useNeighborhoods, useSnapshots} from '../hooks/api/crowds';
import {logFailureOf} from '../platform/failureLog';
import {loadFonts} from '../platform/fonts.web';
import {OTHER_SCREENS} from './otherScreensQuery';

/** Absent on plain HTTP and in some web views. scripts/serviceWorker.js writes the worker. */
const keepForOffline = async () => navigator.serviceWorker?.register('/sw.js');

/** Fetches the rest of the app once the map has its colours, so that nothing competes with them. */
export function useLaterDownloads() {
  const queryClient = useQueryClient();
  const mapAnswered = [useNeighborhoods(), useSnapshots()].every(
    ({data, isFetched}) => data !== undefined || isFetched,
  );

  useEffect(() => {
    if (!mapAnswered) return;
    const whenIdle = InteractionManager.runAfterInteractions(async () => {
      await Promise.all([
        queryClient.prefetchQuery(OTHER_SCREENS),
        loadFonts().catch(logFailureOf('Loading the typeface')),
      ]);
      // Last, so that the worker finds all of it in the browser's cache.
      await keepForOffline().catch(logFailureOf('Keeping the app for offline'));
    });
    return () => whenIdle.cancel();
  }, [mapAnswered, queryClient]);
}
