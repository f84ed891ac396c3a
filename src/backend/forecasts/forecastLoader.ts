import {eq} from 'drizzle-orm';
import {startOfSeoulDay} from '../../core/alertRules';
import {REGIONS, type Region} from '../../core/regions';
import {DAY, HOUR} from '../../core/seoulTime';
import type {Context} from '../context';
import {regionPlaces} from '../db/schema';
import {reasonOf} from '../errors';
import {appliesToEveryCall, type Provider} from '../providers/request';
import {fetchPlaces, fetchRates} from '../providers/tourism';
import type {FeedLog} from '../status/feedLog';
import type {ForecastStore} from './forecastStore';
import {joinSites, ratesBySite} from './joinSites';

/** The day's forecast is published after 08:30. */
const PUBLISHED_BY = 9 * HOUR;
const PLACES_LAST = 7 * DAY;

export function createForecastLoader(
  {db, now, stopping}: Context,
  provider: Provider | undefined,
  store: ForecastStore,
  feedLog: FeedLog,
) {
  async function placesOf(
    from: Provider,
    {code: regionCode}: Region,
    placeFaults: unknown[],
  ) {
    const [held] = await db
      .select()
      .from(regionPlaces)
      .where(eq(regionPlaces.regionCode, regionCode));
    const isFresh = held && now() - held.fetchedAt < PLACES_LAST;
    // The places service has its own subscription and quota.
    if (isFresh || placeFaults.some(appliesToEveryCall)) return held?.places;
    try {
      const places = await fetchPlaces(from, regionCode, stopping);
      if (places.length === 0 && held) return held.places;
      const row = {regionCode, fetchedAt: now(), places};
      await db
        .insert(regionPlaces)
        .values(row)
        .onConflictDoUpdate({target: regionPlaces.regionCode, set: row});
      return places;
    } catch (fault) {
      stopping.throwIfAborted();
      placeFaults.push(fault);
      return held?.places;
    }
  }

  async function load(from: Provider, region: Region, placeFaults: unknown[]) {
    const rates = await fetchRates(from, region.code, stopping);
    // An empty answer is no reason to drop dates that are still to come.
    const sites = rates.length
      ? ratesBySite(rates)
      : store.sitesOf(region.code);
    const places = sites.length
      ? await placesOf(from, region, placeFaults)
      : [];
    await store.save({
      regionCode: region.code,
      fetchedAt: now(),
      sites: joinSites(region.code, sites, places ?? []),
    });
  }

  /** Fetches the regions that are missing or old, and resolves to whether all went well. */
  return async function update(): Promise<boolean> {
    if (!provider) {
      const error = 'TOUR_API_KEY is not set.';
      await feedLog.record('forecasts', {updated: false, error});
      return false;
    }
    const publishedAt = startOfSeoulDay(now() - PUBLISHED_BY) + PUBLISHED_BY;
    const due = REGIONS.filter(
      ({code}) => (store.fetchedAt(code) ?? 0) < publishedAt,
    );
    if (due.length === 0) return true;

    const placeFaults: unknown[] = [];
    let loaded = 0;
    let error: string | undefined;
    for (const region of due) {
      try {
        await load(provider, region, placeFaults);
        loaded++;
      } catch (fault) {
        stopping.throwIfAborted();
        if (appliesToEveryCall(fault)) {
          error = `Stopped: ${reasonOf(fault)}.`;
          break;
        }
        error ??= `Region ${region.code} was not loaded: ${reasonOf(fault)}.`;
      }
    }
    if (placeFaults.length > 0) {
      error ??= `Coordinates (KorService2) were not loaded: ${reasonOf(placeFaults[0])}.`;
    }
    await feedLog.record('forecasts', {updated: loaded > 0, error});
    return loaded === due.length;
  };
}
