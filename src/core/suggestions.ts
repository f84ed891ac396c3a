import {distanceKm, type LatLng} from './geometry';
import {isCalm, scoreOf, type Level} from './levels';

const QUIETEST_COUNT = 5;
const LAST_NIGHT_HOUR = 6;

export function isNight(hour: number): boolean {
  return hour <= LAST_NIGHT_HOUR;
}

/**
 * By day the quietest areas, and at night all the busy ones. Dozens share a level,
 * so the nearer come first; head counts are not comparable between areas.
 */
export function suggestAreas<T extends {centroid: LatLng}>(
  areas: readonly T[],
  levelOf: (area: T) => Level | undefined,
  hour: number,
  middle: LatLng,
): {area: T; level: Level}[] {
  const night = isNight(hour);
  const ranked = areas
    .flatMap(area => {
      const level = levelOf(area);
      if (!level || (night && isCalm(level))) return [];
      return {
        area,
        level,
        rank: night ? -scoreOf(level) : scoreOf(level),
        km: distanceKm(middle, area.centroid),
      };
    })
    .sort((a, b) => a.rank - b.rank || a.km - b.km);
  return night ? ranked : ranked.slice(0, QUIETEST_COUNT);
}
