import {MINUTE} from '../../core/seoulTime';
import {packBusyDays, packWeek, type TypicalWeek} from '../../core/typical';
import type {CityWeek} from '../../core/wire/crowds';
import {API} from '../../core/wire/api';
import {preparedPer} from '../http/preparedReply';
import {unknownArea} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';

export function crowdRoutes(router: Router, services: Services) {
  const {areas, crowds, typical, now} = services;

  const slowReply = preparedPer({sharedSeconds: 300});
  router.read(API.neighborhoods, () =>
    slowReply('neighborhoods', 0, () => [...areas.values()]),
  );

  // With the app's 15 s between polls, a finished sweep reaches it within 30 s.
  const liveReply = preparedPer({sharedSeconds: 10});
  router.read(API.snapshots, () =>
    liveReply('', crowds.version(), crowds.rows),
  );

  router.read(API.readings, ({query: {neighborhoodId: id}}) => {
    if (!areas.has(id)) throw unknownArea(404, id);
    // Readings also leave the last 24 hours while none arrive.
    const version = `${crowds.version()} ${Math.floor(now() / MINUTE)}`;
    return liveReply(id, version, () => crowds.readingsOf(id));
  });

  const ofEachArea = <Packed>(pack: (week: TypicalWeek) => Packed) =>
    Object.fromEntries(
      [...areas.keys()]
        .filter(typical.has)
        .map(id => [id, pack(typical.weekOf(id))]),
    );
  const cityWeek = (): CityWeek => ({
    recordingSince: typical.extent().since,
    areas: ofEachArea(packWeek),
    busyDays: ofEachArea(packBusyDays),
    holidays: typical.holidays(),
  });
  router.read(API.patterns, ({query: {neighborhoodId: id}}) => {
    if (!id) return slowReply('week', typical.version(), cityWeek);
    if (!areas.has(id) && !typical.has(id)) throw unknownArea(404, id);
    return slowReply(id, typical.version(), () => typical.patternsOf(id));
  });
}
