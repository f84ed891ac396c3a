import {useQuery, useQueryClient} from '@tanstack/react-query';
import * as Location from 'expo-location';
import type {LatLng} from '../../core/geometry';
import {MINUTE} from '../../core/seoulTime';
import {showPermissionSettings} from '../services/permissionSettings';
import {settingsActions, useSettings} from '../stores/settings';

const PERMISSION_KEY = ['locationPermission'];

// Browsers take maximumAge too; without it they may answer with any old fix.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  maximumAge: MINUTE / 2,
  mayShowUserSettingsDialog: false,
};

/** Prompts on the first launch only. */
async function isLocationAllowed(): Promise<boolean> {
  const firstLaunch = !useSettings.getState().askedForLocation;
  if (firstLaunch) settingsActions.change({askedForLocation: true});
  const {status} = await (firstLaunch
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return status === 'granted';
}

async function currentPosition(): Promise<LatLng> {
  const {coords} =
    (await Location.getLastKnownPositionAsync({
      maxAge: FIX_OPTIONS.maximumAge,
    })) ?? (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return {lat: coords.latitude, lng: coords.longitude};
}

/** The position lives in memory only: it is never stored or sent. */
export function useUserPosition() {
  const queryClient = useQueryClient();
  const permission = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: isLocationAllowed,
  });
  const allowed = permission.data === true;
  const fix = useQuery({
    queryKey: ['position'],
    queryFn: currentPosition,
    enabled: allowed,
    refetchInterval: MINUTE,
  });

  return {
    position: allowed ? fix.data : undefined,
    denied: permission.data === false || permission.isError,
    /** Asks for permission if need be, then for a new position. */
    async locate(): Promise<LatLng | 'denied' | 'unavailable'> {
      if (!allowed) {
        const before = await Location.getForegroundPermissionsAsync();
        const {status} = await Location.requestForegroundPermissionsAsync();
        queryClient.setQueryData(PERMISSION_KEY, status === 'granted');
        if (status !== 'granted') {
          // Where the system would not ask, only its settings can help.
          if (before.status === 'denied') showPermissionSettings();
          return 'denied';
        }
      }
      const {data, isError} = await fix.refetch();
      return data && !isError ? data : 'unavailable';
    },
  };
}
