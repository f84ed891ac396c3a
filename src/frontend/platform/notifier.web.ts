import type {Notifier} from './notifier.types';
import {askIfUndetermined, type Permission} from './permission';

const openListeners = new Set<(neighborhoodId: string | null) => void>();

async function permission(): Promise<Permission> {
  // Safari on a phone, and any page on plain HTTP, has no Notification.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

export const notifier: Notifier = {
  permission,

  requestPermission: () =>
    askIfUndetermined(permission, async () => Notification.requestPermission()),

  async show({id, title, body, neighborhoodId}) {
    try {
      new Notification(title, {body, tag: id}).onclick = () => {
        window.focus();
        openListeners.forEach(listener => listener(neighborhoodId));
      };
      return true;
    } catch {
      // Chrome on Android grants the permission, but lets only a service worker use it.
      return false;
    }
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
