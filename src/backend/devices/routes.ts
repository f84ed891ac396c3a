import {messagesOf} from '../alerts/outbox';
import {isKnownArea} from '../areas/knownArea';
import {API} from '../../core/wire/api';
import {Refusal, unknownArea} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {forgetDevice, recordOf, saveSettings} from './deviceRecords';
import {replaceStars} from './stars';

export function deviceRoutes(router: Router, services: Services) {
  const {db, now, reportCounts} = services;

  router.device(API.putStars, (deviceId, {body: stars}) => {
    const seen = new Set<string>();
    for (const {neighborhoodId: id} of stars) {
      if (!isKnownArea(services, id)) throw unknownArea(400, id);
      if (seen.has(id)) {
        throw new Refusal(400, 'BAD_INPUT', `${id} is starred twice.`);
      }
      seen.add(id);
    }
    return replaceStars(db, deviceId, stars, now());
  });

  router.device(API.putDevice, (deviceId, {body}) =>
    saveSettings(db, deviceId, body),
  );

  router.device(API.device, async deviceId => {
    const record = await recordOf(db, deviceId, now());
    if (record) return record;
    throw new Refusal(404, 'NOT_FOUND', 'Nothing is held for this device.');
  });

  router.device(API.deleteDevice, async deviceId => {
    await forgetDevice(db, deviceId);
    reportCounts.clear();
  });

  router.device(API.messages, deviceId => messagesOf(db, deviceId, now()));
}
