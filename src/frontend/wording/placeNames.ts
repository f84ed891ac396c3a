import type {IntlShape} from 'react-intl';
import {REGIONS_BY_CODE, type Region} from '../../core/regions';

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
