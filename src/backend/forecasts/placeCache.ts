import {eq} from 'drizzle-orm';
import {DAY} from '../../core/seoulTime';
import type {Context} from '../context';
import {regionPlaces} from '../db/schema';
import type {Provider} from '../providers/request';
import {fetchPlaces, type TourPlace} from '../providers/tourism';
import {createFaultTally} from './faultTally';

const PLACES_LAST = 7 * DAY;

/** Coordinates for one round of updates. Their service has its own subscription and quota. */
export async function openPlaceCache(
  {db, now, stopping}: Context,
  provider: Provider,
) {
  const {regionCode: code} = regionPlaces;
  const stored = await db.select({code}).from(regionPlaces);
  const faults = createFaultTally();

  async function placesOf(regionCode: string): Promise<TourPlace[]> {
    const [held] = await db
      .select()
      .from(regionPlaces)
      .where(eq(code, regionCode));
    const known = held?.places ?? [];
    const isFresh = held && now() - held.fetchedAt < PLACES_LAST;
    if (isFresh || faults.givenUp()) return known;
    try {
      const fetched = await fetchPlaces(provider, regionCode, stopping);
      const places = fetched.length > 0 ? fetched : known;
      const row = {regionCode, fetchedAt: now(), places};
      await db
        .insert(regionPlaces)
        .values(row)
        .onConflictDoUpdate({target: code, set: row});
      faults.answered();
      return places;
    } catch (fault) {
      stopping.throwIfAborted();
      faults.failed(regionCode, fault);
      return known;
    }
  }

  return {
    faults: faults.byRegion,
    placesOf,
    has: (regionCode: string) => stored.some(row => row.code === regionCode),
  };
}
