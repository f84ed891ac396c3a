import {REGIONS_BY_CODE} from '../regions';
import {romanised} from '../romanised';
import type {Neighborhood} from '../wire/areas';
import type {FoundPlace} from '../wire/places';
import {indexOf, type Hit, type SearchIndex} from './searchIndex';

export const MAX_FOUND_PLACES = 30;

/** People leave the 시 off 경주시. */
function surroundingsOf({locality, localityKo, regionCode}: FoundPlace) {
  const region = REGIONS_BY_CODE.get(regionCode ?? '');
  return [
    locality,
    localityKo,
    locality.replace(/-(si|gun|gu)$/, ''),
    localityKo.replace(/(..)[시군구]$/, '$1'),
    ...(region ? [region.province, region.provinceKo] : []),
  ];
}

/** Sites by their Korean and romanised names, region and province. */
export function siteIndexOf(
  sites: readonly FoundPlace[],
): SearchIndex<FoundPlace> {
  return indexOf(
    sites.map(site => ({
      names: [site.nameKo, romanised(site.nameKo)],
      context: surroundingsOf(site),
      kind: 'place',
      hits: () => [{place: site, foundBy: null}],
    })),
  );
}

export function foundPlaceOf({
  place,
  foundBy,
}: Hit<Neighborhood | FoundPlace>): FoundPlace {
  if ('kind' in place) return place;
  return {
    kind: 'neighborhood',
    refId: place.id,
    name: place.name,
    nameKo: place.nameKo,
    locality: place.district,
    localityKo: place.districtKo,
    regionCode: null,
    ...place.centroid,
    rough: false,
    foundBy,
  };
}
