import {distanceKm, type LatLng} from './geometry';
import {DAY, inSeoul, seoulDate, seoulInstant} from './seoulTime';
import type {TouristForecast} from './wire/outings';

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

/** A site placed only roughly comes after all of its region's located ones. */
export function nearestFirst(
  forecasts: readonly TouristForecast[],
  origin: LatLng,
) {
  const sites = forecasts.map(forecast => ({
    forecast,
    km: distanceKm(origin, forecast),
  }));
  const farthestLocated = new Map<string, number>();
  for (const {forecast, km} of sites) {
    if (!forecast.rough)
      farthestLocated.set(
        forecast.regionCode,
        Math.max(km, farthestLocated.get(forecast.regionCode) ?? 0),
      );
  }
  return sites
    .map(({forecast, km}) => ({
      forecast,
      km,
      place: forecast.rough
        ? Math.max(km, farthestLocated.get(forecast.regionCode) ?? 0)
        : km,
    }))
    .sort(
      (a, b) =>
        a.place - b.place ||
        Number(a.forecast.rough) - Number(b.forecast.rough),
    );
}
