import {inArray} from 'drizzle-orm';
import {forecastLevelOf} from '../../core/levels';
import {REGIONS, type Region} from '../../core/regions';
import type {TouristForecast} from '../../core/wire/outings';
import type {Context} from '../context';
import {regionForecasts} from '../db/schema';
import type {ForecastSite} from './joinSites';

type Row = typeof regionForecasts.$inferSelect;

function forecastOf(region: Region, site: ForecastSite, date: string) {
  const rate = site.rates[date];
  if (rate === undefined) return [];
  const {lat, lng} = site.place ?? region;
  const forecast: TouristForecast = {
    siteId: site.id,
    siteName: site.name,
    regionCode: region.code,
    regionName: region.name,
    lat,
    lng,
    rough: !site.place,
    date,
    level: forecastLevelOf(rate),
    rate,
  };
  return [forecast];
}

export type ForecastStore = ReturnType<typeof createForecastStore>;

/** Each region's last good forecast, held in memory. */
export function createForecastStore({db}: Context) {
  const rows = new Map<string, Row>();
  let dates: string[] | undefined;
  let version = 0;

  function hold(row: Row) {
    rows.set(row.regionCode, row);
    dates = undefined;
    version++;
  }

  const sitesOf = (code: string) => rows.get(code)?.sites ?? [];

  return {
    version: () => version,
    sitesOf,
    fetchedAt: (code: string) => rows.get(code)?.fetchedAt,

    dates() {
      if (dates) return dates;
      const all = new Set<string>();
      for (const site of REGIONS.flatMap(({code}) => sitesOf(code))) {
        for (const date in site.rates) all.add(date);
      }
      return (dates = [...all].sort());
    },

    /** By region, with each region's located sites before its rough ones. */
    forecastsOn: (date: string, regions: Region[]) =>
      regions.flatMap(region =>
        sitesOf(region.code)
          .flatMap(site => forecastOf(region, site, date))
          .sort((a, b) => Number(a.rough) - Number(b.rough)),
      ),

    async save(row: Row) {
      await db
        .insert(regionForecasts)
        .values(row)
        .onConflictDoUpdate({target: regionForecasts.regionCode, set: row});
      hold(row);
    },

    async refresh() {
      const {regionCode, fetchedAt} = regionForecasts;
      const stored = await db
        .select({regionCode, fetchedAt})
        .from(regionForecasts);
      const changed = stored
        .filter(
          row => row.fetchedAt > (rows.get(row.regionCode)?.fetchedAt ?? 0),
        )
        .map(row => row.regionCode);
      if (changed.length === 0) return;
      const fresh = await db
        .select()
        .from(regionForecasts)
        .where(inArray(regionCode, changed));
      fresh.forEach(hold);
    },
  };
}
