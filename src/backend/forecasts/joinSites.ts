import {createHash} from 'node:crypto';
import {distanceKm, type LatLng} from '../../core/geometry';
import {searchKey} from '../../core/search';
import {groupBy} from '../collections';
import type {SiteRate, TourPlace} from '../providers/tourism';

export type ForecastSite = {
  id: string;
  name: string;
  place: LatLng | null;
  /** By date. */
  rates: Record<string, number>;
};

const SAME_PLACE_KM = 1;

const looseKey = (name: string) =>
  searchKey(name.normalize('NFKC').replace(/\([^()]*\)|\[[^[\]]*\]/g, ''));

/** Namesakes far apart leave the place unknown: a wrong one would send people there. */
function placeAmong(candidates: TourPlace[] = []): LatLng | null {
  const [first] = candidates;
  if (!first) return null;
  if (candidates.some(at => distanceKm(first, at) > SAME_PLACE_KM)) return null;
  return {lat: Number(first.lat.toFixed(6)), lng: Number(first.lng.toFixed(6))};
}

/** The forecast has neither ids nor coordinates, so both go by the site's name. */
export function joinSites(
  regionCode: string,
  sites: Pick<ForecastSite, 'name' | 'rates'>[],
  places: TourPlace[],
): ForecastSite[] {
  const byName = groupBy(places, place => place.name);
  const byLooseName = groupBy(places, place => looseKey(place.name));
  byLooseName.delete('');
  return sites.map(({name, rates}) => {
    const hash = createHash('sha1').update(name.normalize()).digest('hex');
    return {
      id: `${regionCode}-${hash.slice(0, 10)}`,
      name,
      place: placeAmong(byName.get(name) ?? byLooseName.get(looseKey(name))),
      rates,
    };
  });
}

export function ratesBySite(rates: SiteRate[]) {
  return [...groupBy(rates, row => row.name)].map(([name, rows]) => ({
    name,
    rates: Object.fromEntries(rows.map(row => [row.date, row.rate])),
  }));
}
