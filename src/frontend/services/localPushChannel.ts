import * as v from 'valibot';
import {PushMessageSchema, type PushMessage} from '../../core/wire/device';
import {deviceActions, useDevice} from '../hooks/stored/device';
import {useStars, wantsAlerts} from '../hooks/stored/stars';
import {oneAtATime} from '../lib/oneAtATime';
import type {ApiClient} from './apiClient';
import type {Notifier, PushChannel} from './pushChannel';

const LOCAL_PUSH_TOKEN = 'local';

/** Push without a vendor: the app collects the device's outbox from our server. */
export function createLocalPushChannel(
  api: ApiClient,
  notifier: Notifier,
): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();

  async function collect() {
    if (!useStars.getState().stars.some(wantsAlerts)) return;
    if ((await notifier.permission()) !== 'granted') return;
    const deviceId = useDevice.getState().id;
    const {data: outbox} = await api.read(
      '/messages',
      v.array(PushMessageSchema),
      {deviceId},
    );
    for (const message of outbox) {
      const {id, shownMessageIds} = useDevice.getState();
      if (id !== deviceId || shownMessageIds.includes(message.id)) continue;
      await notifier.show(message);
      deviceActions.markShown(message.id);
      listeners.forEach(listener => listener(message));
    }
  }

  return {
    register: async () =>
      (await notifier.requestPermission()) === 'granted'
        ? LOCAL_PUSH_TOKEN
        : null,
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSettings: notifier.openSettings,
    permission: notifier.permission,
    onOpen: notifier.onOpen,
    collect: oneAtATime(collect),
  };
}
