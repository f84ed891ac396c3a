import {areaIndexOf} from '../../core/placeSearch/areaIndex';
import {
  foundPlaceOf,
  MAX_FOUND_PLACES,
  siteIndexOf,
} from '../../core/placeSearch/foundPlaces';
import type {SearchIndex} from '../../core/placeSearch/searchIndex';
import {searchPlaces} from '../../core/placeSearch/searchPlaces';
import {REGIONS, type Region} from '../../core/regions';
import type {Neighborhood} from '../../core/wire/areas';
import type {FoundPlace} from '../../core/wire/places';
import type {Areas} from '../areas/loadAreas';
import type {ForecastStore} from '../forecasts/forecastStore';
import type {ForecastSite} from '../forecasts/joinSites';

function placeOf({id, name, place}: ForecastSite, region: Region): FoundPlace {
  const {lat, lng} = place ?? region;
  return {
    kind: 'site',
    refId: id,
    name,
    nameKo: name,
    locality: region.name,
    localityKo: region.nameKo,
    regionCode: region.code,
    lat,
    lng,
    rough: !place,
    foundBy: null,
  };
}

const locatedFirst = (a: FoundPlace, b: FoundPlace) =>
  Number(a.rough) - Number(b.rough);

export function createPlaceSearch(
  areas: Areas,
  forecasts: Pick<ForecastStore, 'sitesOf'>,
) {
  const areaIndex = areaIndexOf([...areas.values()]);
  // One index a region, so that a region's new forecast rebuilds only its own.
  const siteIndexes = new WeakMap<ForecastSite[], SearchIndex<FoundPlace>>();

  function currentSiteIndexes() {
    return REGIONS.flatMap(region => {
      const sites = forecasts.sitesOf(region.code);
      if (sites.length === 0) return [];
      const index =
        siteIndexes.get(sites) ??
        siteIndexOf(
          sites.map(site => placeOf(site, region)).sort(locatedFirst),
        );
      siteIndexes.set(sites, index);
      return [index];
    });
  }

  return {
    /** Called ahead of searches, so that none has to wait for an index. */
    refresh: () => void currentSiteIndexes(),

    search: (query: string, withRough: boolean): FoundPlace[] =>
      searchPlaces<Neighborhood | FoundPlace>(
        [areaIndex, ...currentSiteIndexes()],
        query,
        {
          limit: MAX_FOUND_PLACES,
          keep: place => withRough || !('rough' in place && place.rough),
        },
      ).map(foundPlaceOf),
  };
}
