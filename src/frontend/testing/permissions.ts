// The systems' permissions, as Expo's modules report them. Android is 13 or later:
// PermissionsService.kt and NotificationPermissionsModule.kt. iOS: EXPermissionsService.m.
import {Platform} from 'react-native';
import {leaveAndReturn} from './appState';

const onAndroid = () => Platform.OS === 'android';

function standInPermission(usualState) {
  const permission = {
    /** `state` is unasked, granted, refused (Android asks a second time) or blocked. */
    reset({state = usualState, userAllows = false} = {}) {
      Object.assign(permission, {state, userAllows, prompts: 0});
    },

    read: () => ({
      status:
        {unasked: 'undetermined', granted: 'granted'}[permission.state] ??
        'denied',
      granted: permission.state === 'granted',
      canAskAgain: permission.state !== 'blocked',
      expires: 'never',
    }),

    async request() {
      const {state, userAllows} = permission;
      const prompts = state === 'unasked' || state === 'refused';
      // Android starts the prompt's activity even when there is nothing to ask.
      if (prompts || onAndroid()) await leaveAndReturn();
      if (!prompts) return;
      permission.prompts++;
      const refusal =
        onAndroid() && state === 'unasked' ? 'refused' : 'blocked';
      permission.state = userAllows ? 'granted' : refusal;
    },
  };
  permission.reset();
  return permission;
}

export const locationPermission = standInPermission('blocked');
export const notificationPermission = standInPermission('granted');

/** Android's notifications are disabled until allowed, and the module calls that denied. */
export function readNotificationPermission() {
  const reply = notificationPermission.read();
  return onAndroid() && !reply.granted ? {...reply, status: 'denied'} : reply;
}
