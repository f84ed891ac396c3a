import type {IntlShape} from 'react-intl';
import {shortNamesOf, type Named} from '../../core/names';
import {REGIONS_BY_CODE, type Region} from '../../core/regions';
import type {AreaCategory} from '../../core/wire/areas';
import {defineMessages} from '../../core/wording/defineMessages';

const categories = defineMessages<AreaCategory>({
  park: {
    id: 'category.park',
    defaultMessage: 'Park',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  mountain: {
    id: 'category.mountain',
    defaultMessage: 'Mountain',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  palace: {
    id: 'category.palace',
    defaultMessage: 'Palace',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  heritage: {
    id: 'category.heritage',
    defaultMessage: 'Heritage',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  museum: {
    id: 'category.museum',
    defaultMessage: 'Museum',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  square: {
    id: 'category.square',
    defaultMessage: 'Square',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  market: {
    id: 'category.market',
    defaultMessage: 'Market',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  shopping: {
    id: 'category.shopping',
    defaultMessage: 'Shopping',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  cafes: {
    id: 'category.cafes',
    defaultMessage: 'Cafés',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  food: {
    id: 'category.food',
    defaultMessage: 'Food',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  nightlife: {
    id: 'category.nightlife',
    defaultMessage: 'Nightlife',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  business: {
    id: 'category.business',
    defaultMessage: 'Business',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  stadium: {
    id: 'category.stadium',
    defaultMessage: 'Stadium',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  station: {
    id: 'category.station',
    defaultMessage: 'Station',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
  airport: {
    id: 'category.airport',
    defaultMessage: 'Airport',
    description: 'A kind of place, as in "Park · 1.2 km"',
  },
});

export function inLanguage(
  intl: IntlShape,
  english: string,
  korean: string,
): string {
  return intl.locale === 'ko' ? korean : english;
}

export function nameOf(
  intl: IntlShape,
  place: {name: string; nameKo: string},
): string {
  return inLanguage(intl, place.name, place.nameKo);
}

/** "Myeong-dong". A place without a short name, such as a site, goes by its name. */
export function shortNameOf(intl: IntlShape, place: Named): string {
  return nameOf(intl, shortNamesOf(place));
}

/** Undefined for an area whose kind is unknown. */
export function categoryWord(
  intl: IntlShape,
  category: AreaCategory | null,
): string | undefined {
  return category ? intl.formatMessage(categories[category]) : undefined;
}

/** The name in the other language, which signs and friends may use, and the district. */
export function subtitleOf(
  intl: IntlShape,
  area: {name: string; nameKo: string; district: string; districtKo: string},
): string {
  return inLanguage(
    intl,
    `${area.nameKo} · ${area.district}`,
    `${area.districtKo} · ${area.name}`,
  );
}

export function regionText(
  intl: IntlShape,
  {name, nameKo, province, provinceKo}: Region,
): string {
  return inLanguage(intl, `${name}, ${province}`, `${provinceKo} ${nameKo}`);
}

export function siteRegionText(
  intl: IntlShape,
  site: {regionCode: string; regionName: string},
): string {
  const region = REGIONS_BY_CODE.get(site.regionCode);
  return region ? regionText(intl, region) : site.regionName;
}
