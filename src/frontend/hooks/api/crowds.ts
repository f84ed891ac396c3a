import {HOUR, MINUTE} from '../../../core/seoulTime';
import {
  CITY_WEEK,
  NEIGHBORHOODS,
  SNAPSHOTS,
  STATUS,
} from '../../services/resources';
import {useResource} from './useResource';

export const POLL_INTERVAL = 5 * MINUTE;

export function useNeighborhoods() {
  return useResource(NEIGHBORHOODS, {every: HOUR});
}

export function useSnapshots() {
  return useResource(SNAPSHOTS, {
    every: POLL_INTERVAL,
    onEachReturn: true,
    isEmpty: rows => rows.length === 0,
  });
}

export function useCityWeek() {
  return useResource(CITY_WEEK, {every: HOUR});
}

export function useStatus() {
  return useResource(STATUS, {every: POLL_INTERVAL, onEachReturn: true});
}
