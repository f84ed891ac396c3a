import {booleanIntersects} from '@turf/boolean-intersects';
import {mayBeClosed} from './gates';
import {distanceKm, type LatLng} from './geometry';
import {isCalm, scoreOf, type Level} from './levels';
import {hourOf, type Slot} from './seoulTime';
import type {Neighborhood} from './wire/areas';

const QUIETEST_COUNT = 5;
const LAST_NIGHT_HOUR = 6;

type Candidate = Pick<Neighborhood, 'centroid' | 'gate'>;
export type Suggestion<T> = {area: T; level: Level; km: number};

export function isNight(hour: number): boolean {
  return hour <= LAST_NIGHT_HOUR;
}

function nearestFirst<T extends Candidate>(
  areas: readonly T[],
  levelOf: (area: T) => Level | undefined,
  from: LatLng,
): Suggestion<T>[] {
  return areas
    .flatMap(area => {
      const level = levelOf(area);
      return level ? {area, level, km: distanceKm(from, area.centroid)} : [];
    })
    .sort((a, b) => a.km - b.km);
}

/** A palace is quiet because it is shut. */
function isWorthGoing({area, level}: Suggestion<Candidate>, slot: Slot) {
  return isCalm(level) && !mayBeClosed(area.gate, slot);
}

/**
 * By day the quietest areas, and at night all the busy ones. Dozens share a level,
 * so the nearer come first; head counts are not comparable between areas.
 */
export function suggestAreas<T extends Candidate>(
  areas: readonly T[],
  levelOf: (area: T) => Level | undefined,
  slot: Slot,
  middle: LatLng,
): Suggestion<T>[] {
  const all = nearestFirst(areas, levelOf, middle);
  if (isNight(hourOf(slot)))
    return all
      .filter(({level}) => !isCalm(level))
      .sort((a, b) => scoreOf(b.level) - scoreOf(a.level));
  return all
    .filter(each => isWorthGoing(each, slot))
    .sort((a, b) => scoreOf(a.level) - scoreOf(b.level))
    .slice(0, QUIETEST_COUNT);
}

/** Where to go instead. An area that overlaps the busy one holds part of the same crowd. */
export function nearestCalmArea<
  T extends Candidate & Pick<Neighborhood, 'polygon'>,
>(
  busy: T,
  areas: readonly T[],
  levelOf: (area: T) => Level | undefined,
  slot: Slot,
): Suggestion<T> | undefined {
  return nearestFirst(areas, levelOf, busy.centroid).find(
    each =>
      isWorthGoing(each, slot) &&
      !booleanIntersects(each.area.polygon, busy.polygon),
  );
}
