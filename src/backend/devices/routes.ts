import {createCollection} from '../alerts/collectMessages';
import {mayOnceHaveBeenListed} from '../areas/knownArea';
import {API} from '../../core/wire/api';
import {Refusal, unknownArea} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {recordOf, saveSettings} from './deviceRecords';
import {forgetDevice, noteHeard} from './lifetime';
import {replaceStars} from './stars';

export function deviceRoutes(router: Router, services: Services) {
  const {db, now, reportCounts} = services;
  const collectMessages = createCollection(services);

  router.device(API.putStars, (deviceId, {body: stars}) => {
    const seen = new Set<string>();
    for (const {neighborhoodId: id} of stars) {
      if (!mayOnceHaveBeenListed(services, id)) throw unknownArea(400, id);
      if (seen.has(id)) {
        throw new Refusal(400, 'BAD_INPUT', `${id} is starred twice.`);
      }
      seen.add(id);
    }
    return replaceStars(db, deviceId, stars, now());
  });

  router.device(API.putDevice, (deviceId, {body}) =>
    saveSettings(db, deviceId, body, now()),
  );

  router.device(API.device, async deviceId => {
    await noteHeard(db, deviceId, now());
    const record = await recordOf(db, deviceId, now());
    if (record) return record;
    throw new Refusal(404, 'NOT_FOUND', 'Nothing is held for this device.');
  });

  router.device(API.deleteDevice, async deviceId => {
    await forgetDevice(db, deviceId, now());
    reportCounts.clear();
  });

  router.device(API.messages, async deviceId => {
    await noteHeard(db, deviceId, now());
    return collectMessages(deviceId);
  });
}
