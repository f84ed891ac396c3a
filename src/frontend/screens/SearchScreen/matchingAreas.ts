import {searchKey} from '../../../core/search';
import type {Area} from '../../lib/area';

/** Names that start with the query, then those that hold it, then areas of a matching district. */
export function matchingAreas(
  areas: readonly Area[],
  query: string,
  shownName: (area: Area) => string,
): Area[] {
  // Decomposed, a Korean syllable that is still being typed matches the whole one.
  const keyOf = (text: string) => searchKey(text).normalize('NFD');
  const wanted = keyOf(query);
  return areas
    .map(area => {
      const names = [area.name, area.nameKo].map(keyOf);
      const rank = [
        names.some(name => name.startsWith(wanted)),
        names.some(name => name.includes(wanted)),
        [area.district, area.districtKo].some(district =>
          keyOf(district).includes(wanted),
        ),
      ].indexOf(true);
      return {area, rank, name: shownName(area).toLowerCase()};
    })
    .filter(({rank}) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || (a.name < b.name ? -1 : 1))
    .map(({area}) => area);
}
