import type {Level} from './levels';
import {MINUTE} from './seoulTime';
import type {Trend} from './trend';
import type {LiveSnapshot} from './wire/crowds';

export const FETCH_GOES_STALE = 15 * MINUTE;
/** Readings arrive about 30 minutes old, and the feed can freeze while answering. */
const MEASUREMENT_GOES_STALE = 60 * MINUTE;

export type Reading = {
  level: Level;
  popMin: number;
  popMax: number;
  observedAt: number;
  fetchedAt: number;
  stale: boolean;
  /** Null when stale, as well as when it is not known. */
  trend: Trend | null;
};

/** The time that most have reached: a few that lag or run ahead do not move it. */
function middleOf(times: number[]): number {
  return times.sort((a, b) => a - b)[Math.floor(times.length / 2)] ?? NaN;
}

/** The readings worth showing, by area. An area left out has "No data". */
export function currentReadings(
  snapshots: readonly LiveSnapshot[],
  now: number,
): Map<string, Reading> {
  const mostOthers = middleOf(snapshots.map(row => Date.parse(row.observedAt)));
  const readings = new Map<string, Reading>();
  for (const {neighborhoodId, trend, ...row} of snapshots) {
    const observedAt = Date.parse(row.observedAt);
    const fetchedAt = Date.parse(row.fetchedAt);
    if (mostOthers - observedAt > MEASUREMENT_GOES_STALE) continue;
    const stale =
      now - fetchedAt > FETCH_GOES_STALE ||
      now - observedAt > MEASUREMENT_GOES_STALE;
    readings.set(neighborhoodId, {
      ...row,
      observedAt,
      fetchedAt,
      stale,
      trend: stale ? null : trend,
    });
  }
  return readings;
}

/** A stale reading cannot stand for now, so it has no level here. */
export function freshLevel(
  reading: {level: Level; stale?: boolean} | undefined,
): Level | undefined {
  return reading?.stale ? undefined : reading?.level;
}

export type FeedAge = {
  /** The last fetch, unless the feed had frozen by then and it brought nothing new. */
  updatedAt: number;
  measuredAt: number;
  /** Most readings are stale. */
  delayed: boolean;
};

export function feedAge(
  readings: ReadonlyMap<string, Reading>,
): FeedAge | null {
  const all = [...readings.values()];
  if (all.length === 0) return null;
  const fetchedAt = Math.max(...all.map(reading => reading.fetchedAt));
  const measuredAt = middleOf(all.map(reading => reading.observedAt));
  return {
    updatedAt:
      fetchedAt - measuredAt > MEASUREMENT_GOES_STALE ? measuredAt : fetchedAt,
    measuredAt,
    delayed: all.filter(reading => reading.stale).length > all.length / 2,
  };
}
