import {currentReadings, feedAge} from '../../../core/freshness';
import {HOUR, MINUTE} from '../../../core/seoulTime';
import {useServices} from '../../contexts/ServicesContext';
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
  const {clock} = useServices();
  return useResource(SNAPSHOTS, {
    every: POLL_INTERVAL,
    onEachReturn: true,
    // So that a sweep that ends an outage is seen within half a minute.
    isBehind: rows => feedAge(currentReadings(rows, clock()))?.delayed ?? true,
  });
}

export function useCityWeek() {
  return useResource(CITY_WEEK, {every: HOUR});
}

export function useStatus() {
  return useResource(STATUS, {every: POLL_INTERVAL, onEachReturn: true});
}
