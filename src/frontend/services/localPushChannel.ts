import type {PushMessage} from '../../core/wire/device';
import {defineMessages} from '../../core/wording/defineMessages';
import {withoutOverlap} from '../lib/withoutOverlap';
import type {Notifier} from '../platform/notifier.types';
import type {Permission} from '../platform/permission';
import {deviceActions, useDevice} from '../stores/device';
import {currentIntl} from '../stores/settings';
import {useStars, wantsAlerts} from '../stores/stars';
import {showToast} from '../stores/toast';
import {sharedMessages} from '../wording/sharedMessages';
import type {ApiClient} from './apiClient';
import {showPermissionSettings} from './permissionSettings';
import type {PushChannel} from './pushChannel';
import {MESSAGES} from './resources';

const m = defineMessages({
  alert: {
    id: 'push.toast',
    defaultMessage: '{title} — {body}',
    description:
      'An alert shown inside the page, where the browser cannot show it',
  },
});

const channelName = () => currentIntl().formatMessage(sharedMessages.alerts);

const tokenFor = (permission: Permission) =>
  permission === 'granted' ? 'local' : null;

const SWITCHES = {
  quiet: 'quietAlert',
  warning: 'earlyWarn',
  briefing: 'briefing',
} as const;

/** The server may not have heard yet that a star was removed or an alert switched off. */
function isWanted({kind, neighborhoodId}: PushMessage) {
  return useStars
    .getState()
    .stars.some(
      star =>
        star[SWITCHES[kind]] &&
        (kind === 'briefing' || star.neighborhoodId === neighborhoodId),
    );
}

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
    const {data: outbox} = await api.read(MESSAGES, {deviceId});
    for (const message of outbox) {
      const {id, shownMessageIds} = useDevice.getState();
      if (id !== deviceId || shownMessageIds.includes(message.id)) continue;
      if (!isWanted(message)) continue;
      const {title, body} = message;
      if (!(await notifier.show(message, channelName())))
        showToast(m.alert, {title, body});
      deviceActions.markShown(message.id);
      listeners.forEach(listener => listener(message));
    }
  }

  return {
    register: () => notifier.requestPermission(channelName()).then(tokenFor),
    token: () => notifier.permission().then(tokenFor),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSettings: showPermissionSettings,
    permission: notifier.permission,
    onOpen: notifier.onOpen,
    collect: withoutOverlap(collect),
  };
}
