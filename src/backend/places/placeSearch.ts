import {REGIONS} from '../../core/regions';
import {searchKey} from '../../core/search';
import type {FoundPlace as Place} from '../../core/wire/places';
import type {Areas} from '../areas/loadAreas';
import type {ForecastStore} from '../forecasts/forecastStore';

const MAX_RESULTS = 30;

type Entry = {place: Place; names: string[]; everything: string};

function entryOf(place: Place, ...moreTerms: string[]): Entry {
  const names = [place.name, place.nameKo].map(searchKey);
  const around = [place.locality, place.localityKo, ...moreTerms];
  return {
    place,
    names,
    everything: [...names, ...around.map(searchKey)].join(' '),
  };
}

function indexOf(areas: Areas, forecasts: ForecastStore): Entry[] {
  const neighborhoods = [...areas.values()].map(area =>
    entryOf({
      kind: 'neighborhood',
      refId: area.id,
      name: area.name,
      nameKo: area.nameKo,
      locality: area.district,
      localityKo: area.districtKo,
      regionCode: null,
      rough: false,
      foundBy: null,
      ...area.centroid,
    }),
  );
  const sites = REGIONS.flatMap(region =>
    forecasts.sitesOf(region.code).flatMap(({id, name, place}) => {
      if (!place) return [];
      const site: Place = {
        kind: 'site',
        refId: id,
        name,
        nameKo: name,
        locality: region.name,
        localityKo: region.nameKo,
        regionCode: region.code,
        rough: false,
        foundBy: null,
        ...place,
      };
      return entryOf(site, region.province, region.provinceKo);
    }),
  );
  return [...neighborhoods, ...sites];
}

/** The whole name, then its start, then a part of it, then words of the name and locality. */
function rankOf({names}: Entry, key: string) {
  if (names.includes(key)) return 0;
  if (names.some(name => name.startsWith(key))) return 1;
  return names.some(name => name.includes(key)) ? 2 : 3;
}

export function createPlaceSearch(areas: Areas, forecasts: ForecastStore) {
  let index = {version: -1, entries: [] as Entry[]};

  /** Called ahead of searches too, so that none has to wait for the index. */
  function refresh() {
    const version = forecasts.version();
    if (index.version === version) return;
    index = {version, entries: indexOf(areas, forecasts)};
  }

  function search(query: string): Place[] {
    refresh();
    const words = query.split(/\s+/).map(searchKey).filter(Boolean);
    if (words.length === 0) return [];
    const key = words.join('');
    return index.entries
      .filter(entry => words.every(word => entry.everything.includes(word)))
      .map(entry => ({place: entry.place, rank: rankOf(entry, key)}))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MAX_RESULTS)
      .map(({place}) => place);
  }

  return {refresh, search};
}
