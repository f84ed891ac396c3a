import {HOUR} from '../../../core/seoulTime';
import {
  FORECAST_DATES,
  forecastsOn,
  regionForecastsOn,
} from '../../services/resources';
import {usePassingResource, useResource} from './useResource';

export function useForecastDates() {
  return useResource(FORECAST_DATES, {
    every: HOUR,
    isEmpty: dates => dates.length === 0,
  });
}

export function useForecasts(date: string) {
  return useResource(forecastsOn(date), {
    every: HOUR,
    isEmpty: sites => sites.length === 0,
  });
}

export function useRegionForecasts(date: string, region: string) {
  return usePassingResource(regionForecastsOn(date, region), {staleTime: HOUR});
}
