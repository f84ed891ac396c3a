import * as Notifications from 'expo-notifications';
import type {Notifier} from './notifier.types';
import {askIfUndetermined, permissionOf} from './permission';

const ANDROID_CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const permission = async () =>
  permissionOf(await Notifications.getPermissionsAsync());

function ensureChannel(name: string) {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  permission,

  requestPermission: channelName =>
    askIfUndetermined(permission, async () => {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel(channelName);
      await Notifications.requestPermissionsAsync();
    }),

  async show({id, title, body, neighborhoodId}, channelName) {
    await ensureChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body, data: {neighborhoodId}},
      trigger: {channelId: ANDROID_CHANNEL},
    });
    return true;
  },

  onOpen(listener) {
    const open = ({notification}: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      const id = notification.request.content.data?.neighborhoodId;
      listener(typeof id === 'string' ? id : null);
    };
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) open(launchTap);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
