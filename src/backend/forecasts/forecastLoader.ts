import {REGIONS} from '../../core/regions';
import {HOUR, startOfSeoulDay} from '../../core/seoulTime';
import {NO_FORECAST_KEY} from '../../core/wire/outings';
import type {Context} from '../context';
import {reasonOf} from '../errors';
import {appliesToEveryCall, type Provider} from '../providers/request';
import {fetchRates} from '../providers/tourism';
import type {FeedLog} from '../status/feedLog';
import {createFaultTally} from './faultTally';
import type {ForecastStore} from './forecastStore';
import {joinSites, ratesBySite} from './joinSites';
import {openPlaceCache} from './placeCache';

/** The day's forecast is published after 08:30. */
const PUBLISHED_BY = 9 * HOUR;

function errorOf(
  rateFaults: Map<string, unknown>,
  placeFaults: Map<string, unknown>,
): string | undefined {
  const [region, fault] = [...rateFaults].at(-1) ?? [];
  if (region) {
    return appliesToEveryCall(fault)
      ? `Stopped: ${reasonOf(fault)}.`
      : `Region ${region} was not loaded: ${reasonOf(fault)}.`;
  }
  const [placeFault] = placeFaults.values();
  if (placeFault)
    return `Coordinates (KorService2) were not loaded: ${reasonOf(placeFault)}.`;
}

export function createForecastLoader(
  context: Context,
  provider: Provider | undefined,
  store: ForecastStore,
  feedLog: FeedLog,
) {
  const {now, stopping} = context;
  // A region that fails goes to the back, so that a few cannot keep the rest from their turn.
  const queue = new Set(REGIONS.map(region => region.code));

  /** Fetches what is missing or old, and resolves to whether all went well. */
  return async function update(): Promise<boolean> {
    if (!provider) {
      const outcome = {updated: false, error: NO_FORECAST_KEY};
      feedLog.record('forecasts', outcome);
      return false;
    }

    const cache = await openPlaceCache(context, provider);
    const publishedAt = startOfSeoulDay(now() - PUBLISHED_BY) + PUBLISHED_BY;
    const isOld = (code: string) => (store.fetchedAt(code) ?? 0) < publishedAt;
    const due = [...queue].filter(
      code =>
        isOld(code) || (store.sitesOf(code).length > 0 && !cache.has(code)),
    );
    if (due.length === 0) return true;

    let updated = false;
    const faults = createFaultTally();
    for (const code of due) {
      try {
        const wasOld = isOld(code);
        const rates = wasOld ? await fetchRates(provider, code, stopping) : [];
        // An empty answer is no reason to drop dates that are still to come.
        const sites =
          rates.length > 0 ? ratesBySite(rates) : store.sitesOf(code);
        const places = sites.length > 0 ? await cache.placesOf(code) : [];
        await store.save({
          regionCode: code,
          fetchedAt: now(),
          sites: joinSites(code, sites, places),
        });
        if (wasOld) faults.answered();
        updated ||= rates.length > 0;
      } catch (fault) {
        stopping.throwIfAborted();
        faults.failed(code, fault);
        if (faults.givenUp()) break;
      }
    }
    for (const code of [...faults.byRegion.keys(), ...cache.faults.keys()]) {
      queue.delete(code);
      queue.add(code);
    }
    const error =
      errorOf(faults.byRegion, cache.faults) ??
      (store.dates().length > 0 ? undefined : 'Every region answered empty.');
    feedLog.record('forecasts', {updated, error});
    return !error;
  };
}
