import {distanceKm, type LatLng} from './geometry';
import {DAY, inSeoul, seoulDate, seoulInstant} from './seoulTime';
import {NO_FORECAST_KEY, type TouristForecast} from './wire/outings';
import type {Status} from './wire/status';

const SATURDAY = 6;

/** The coming weekend's first day with a forecast; on a weekend, today. */
export function openingDate(dates: readonly string[], now: number): string {
  const today = seoulDate(now);
  const coming = dates.filter(date => date >= today);
  const weekendDay = coming.find(
    date => inSeoul(seoulInstant(date)).weekday >= SATURDAY,
  );
  return (
    weekendDay ??
    coming[0] ??
    seoulDate(now + Math.max(0, SATURDAY - inSeoul(now).weekday) * DAY)
  );
}

/** Sites that are placed only roughly come after all the others. */
export function nearestFirst(
  forecasts: readonly TouristForecast[],
  origin: LatLng,
) {
  return forecasts
    .map(forecast => ({forecast, km: distanceKm(origin, forecast)}))
    .sort(
      (a, b) =>
        Number(a.forecast.rough) - Number(b.forecast.rough) || a.km - b.km,
    );
}

type Feed = Status['feeds']['forecasts'];

export function forecastFeedState({updatedAt, lastError}: Feed) {
  if (lastError) return lastError === NO_FORECAST_KEY ? 'off' : 'failing';
  return updatedAt ? 'working' : 'starting';
}

/** Why a reply lacks a site or a region. Only "none" means that no forecast was made. */
export function whyNoForecast(
  feed: Feed | undefined,
  dates: readonly string[],
  date: string,
): 'none' | 'off' | 'failed' | 'coming' {
  const state = feed ? forecastFeedState(feed) : 'starting';
  if (state === 'off') return 'off';
  const outOfRange = dates.length > 0 && !dates.includes(date);
  if (state === 'working' || outOfRange) return 'none';
  return state === 'failing' ? 'failed' : 'coming';
}
