import {REGIONS} from '../../core/regions';
import {HOUR, startOfSeoulDay} from '../../core/seoulTime';
import type {Context} from '../context';
import {reasonOf} from '../errors';
import {appliesToEveryCall, type Provider} from '../providers/request';
import {fetchRates} from '../providers/tourism';
import type {FeedLog} from '../status/feedLog';
import type {ForecastStore} from './forecastStore';
import {joinSites, ratesBySite} from './joinSites';
import {openPlaceCache} from './placeCache';

/** The day's forecast is published after 08:30. */
const PUBLISHED_BY = 9 * HOUR;

export function createForecastLoader(
  context: Context,
  provider: Provider | undefined,
  store: ForecastStore,
  feedLog: FeedLog,
) {
  const {now, stopping} = context;

  /** Fetches what is missing or old, and resolves to whether all went well. */
  return async function update(): Promise<boolean> {
    if (!provider) {
      const error = 'TOUR_API_KEY is not set.';
      await feedLog.record('forecasts', {updated: false, error});
      return false;
    }

    const cache = await openPlaceCache(context, provider);
    const publishedAt = startOfSeoulDay(now() - PUBLISHED_BY) + PUBLISHED_BY;
    const isOld = (code: string) => (store.fetchedAt(code) ?? 0) < publishedAt;
    const due = REGIONS.map(region => region.code).filter(
      code =>
        isOld(code) || (store.sitesOf(code).length > 0 && !cache.has(code)),
    );
    if (due.length === 0) return true;

    let updated = false;
    let error: string | undefined;
    for (const code of due) {
      try {
        const rates = isOld(code)
          ? await fetchRates(provider, code, stopping)
          : [];
        // An empty answer is no reason to drop dates that are still to come.
        const sites =
          rates.length > 0 ? ratesBySite(rates) : store.sitesOf(code);
        const places = sites.length > 0 ? await cache.placesOf(code) : [];
        await store.save({
          regionCode: code,
          fetchedAt: now(),
          sites: joinSites(code, sites, places),
        });
        updated ||= rates.length > 0;
      } catch (fault) {
        stopping.throwIfAborted();
        if (appliesToEveryCall(fault)) {
          error = `Stopped: ${reasonOf(fault)}.`;
          break;
        }
        error ??= `Region ${code} was not loaded: ${reasonOf(fault)}.`;
      }
    }
    if (cache.faults.length > 0) {
      error ??= `Coordinates (KorService2) were not loaded: ${reasonOf(cache.faults[0])}.`;
    }
    await feedLog.record('forecasts', {updated, error});
    return !error;
  };
}
