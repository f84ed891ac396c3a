import type {Level} from '../../core/levels';
import {MINUTE} from '../../core/seoulTime';
import type {Measurement} from '../history/measurement';
import {seoul} from './client';

/** A reading for each level, five minutes apart, from a Seoul time such as "2027-01-01 19:00". */
export function readingsFrom(
  neighborhoodId: string,
  start: string,
  levels: Level[],
): Measurement[] {
  return levels.map((level, index) => ({
    neighborhoodId,
    observedAt: seoul(start) + index * 5 * MINUTE,
    level,
    popMin: 1000,
    popMax: 1500,
  }));
}

/** Just enough readings to make `level` that hour's typical value. */
export function typicalHour(
  neighborhoodId: string,
  start: string,
  level: Level,
) {
  return readingsFrom(neighborhoodId, start, Array<Level>(6).fill(level));
}
