import * as Location from 'expo-location';
import {POSITION_KEEPS_FOR, type Locator} from './locator.types';
import {askIfUndetermined, permissionOf} from './permission';

const permission = async () =>
  permissionOf(await Location.getForegroundPermissionsAsync());

export const locator: Locator = {
  permission,

  requestPermission: () =>
    askIfUndetermined(permission, Location.requestForegroundPermissionsAsync),

  async position() {
    const {coords} =
      (await Location.getLastKnownPositionAsync({
        maxAge: POSITION_KEEPS_FOR,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return {lat: coords.latitude, lng: coords.longitude};
  },
};
