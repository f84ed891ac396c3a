import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {LatLng} from '../../core/geometry';
import {MINUTE} from '../../core/seoulTime';
import {logFailure} from '../platform/failureLog';
import {locator} from '../platform/locator';
import type {Permission} from '../platform/permission';
import {showPermissionSettings} from '../services/permissionSettings';
import {settingsActions, useSettings} from '../stores/settings';

const PERMISSION_KEY = ['locationPermission'];

/** A permission that cannot be read is one that the app does not have. */
function orUndetermined(answer: Promise<Permission>): Promise<Permission> {
  return answer.catch(error => {
    logFailure('Reading the location permission', error);
    return 'undetermined';
  });
}

/** Prompts on the first launch only. */
function permissionAtLaunch() {
  if (useSettings.getState().askedForLocation) return locator.permission();
  settingsActions.note({askedForLocation: true});
  return locator.requestPermission();
}

/** The position lives in memory only: it is never stored or sent. */
export function useUserPosition() {
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => orUndetermined(permissionAtLaunch()),
  });
  const allowed = permission === 'granted';
  const fix = useQuery({
    queryKey: ['position'],
    queryFn: () =>
      locator.position().catch(error => {
        // Some browsers tell of a withdrawn permission in no other way.
        void queryClient.invalidateQueries({queryKey: PERMISSION_KEY});
        throw error;
      }),
    enabled: allowed,
    refetchInterval: MINUTE,
  });

  return {
    position: allowed ? fix.data : undefined,
    denied: permission !== undefined && !allowed,
    /** Asks for permission if need be, then for a new position. */
    async locate(): Promise<LatLng | 'denied' | 'unavailable'> {
      if (!allowed) {
        const before = await orUndetermined(locator.permission());
        const answer = await orUndetermined(locator.requestPermission());
        queryClient.setQueryData(PERMISSION_KEY, answer);
        if (answer !== 'granted') {
          // Where the system would not ask, only its settings can help.
          if (before === 'denied') showPermissionSettings();
          return 'denied';
        }
      }
      const {data, isError} = await fix.refetch();
      return data && !isError ? data : 'unavailable';
    },
  };
}
