import {Platform} from 'react-native';
import {API} from '../../core/wire/api';
import type {DeviceSettings, Star} from '../../core/wire/device';
import {defineMessages} from '../../core/wording/defineMessages';
import {failureKindOf, isRefusal} from '../lib/failures';
import {storedDeviceId, useDevice} from '../stores/device';
import {currentLanguage} from '../stores/settings';
import {starActions, useStars} from '../stores/stars';
import {syncTroubleActions, useSyncTrouble} from '../stores/syncTrouble';
import {showToast} from '../stores/toast';
import type {ApiClient} from './apiClient';
import type {PushChannel} from './pushChannel';
import type {Replies} from './replies';
import {NEIGHBORHOODS, STATUS} from './resources';

const m = defineMessages({
  refused: {
    id: 'stars.refusedToast',
    defaultMessage: 'Your alerts couldn’t be updated. See the Stars tab.',
    description: 'A toast: the server refused the list of stars',
  },
});

/** Keeps the server's copy of the stars, and of the settings that alerts need, up to date. */
export function createStarSender(
  api: ApiClient,
  push: PushChannel,
  replies: Replies,
) {
  // Kept in memory, so each launch restores a server that has lost its copy.
  let accepted = '';
  let lastTried = '';

  /** A place that the server has never heard of must not cost the others their alerts. */
  async function putStars(id: string, list: Star[]) {
    try {
      await api.write(API.putStars, id, list);
    } catch (error) {
      if (!isRefusal(error, 'UNKNOWN_AREA')) throw error;
      const areas = await replies.refresh(NEIGHBORHOODS);
      const listed = list.filter(star =>
        areas.some(area => area.id === star.neighborhoodId),
      );
      await api.write(API.putStars, id, listed);
    }
  }

  return async function sendStars() {
    const settings: DeviceSettings = {
      pushToken: await push.token(),
      platform: Platform.select({
        ios: 'ios',
        android: 'android',
        default: 'web',
      }),
      language: currentLanguage(),
    };
    const {id} = useDevice.getState();
    const {stars, unsent} = useStars.getState();
    // A device with nothing starred is never registered.
    if (stars.length === 0 && !unsent) return;

    const list = stars.map(({names, ...star}) => star);
    // A rebuilt database has a new id, and holds nothing of this device.
    const databaseId = replies.held(STATUS)?.database.id;
    const attempt = JSON.stringify([id, settings, list, databaseId]);
    if (attempt === accepted && !unsent) return;
    const wasRefused = useSyncTrouble.getState().stars === 'refused';
    // It would only be refused again.
    if (attempt === lastTried && wasRefused) return;
    [accepted, lastTried] = ['', attempt];

    const wasDeleted = () => useDevice.getState().id !== id;
    try {
      await api.write(API.putDevice, storedDeviceId(), settings);
      if (wasDeleted()) return;
      await putStars(id, list);
      accepted = attempt;
      starActions.markSent(stars);
      syncTroubleActions.note('stars', null);
    } catch (error) {
      if (wasDeleted()) return;
      const kind = failureKindOf(error);
      if (kind === 'refused' && !wasRefused) showToast(m.refused);
      syncTroubleActions.note('stars', kind);
      throw error;
    }
  };
}
