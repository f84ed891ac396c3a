import {shortNamesOf, type Names} from '../names';
import type {Neighborhood} from '../wire/areas';
import type {FoundBy} from '../wire/places';
import {KIND_WORDS} from './kindWords';
import {OTHER_NAME_FACTS} from './otherNameFacts';
import {indexOf, type Entry, type SearchIndex} from './searchIndex';
import {stationEntries} from './stationEntries';

const RIVERSIDE_WORDS = ['Han River', 'riverside', '한강', '한강공원'];

const both = ({name, nameKo}: Names) => [name, nameKo];

export function otherNamesOf(areaId: string): FoundBy[] {
  return Object.entries(OTHER_NAME_FACTS[areaId] ?? {}).flatMap(
    ([relation, pairs]) =>
      pairs.split('; ').map(pair => {
        const [name = '', nameKo = ''] = pair.split('=');
        return {
          name,
          nameKo,
          relation: relation as FoundBy['relation'],
          km: null,
        };
      }),
  );
}

/** The app shows the short name, so a match in the official one alone has to be explained. */
function ownEntries<A extends Neighborhood>(area: A): Entry<A>[] {
  const {name, nameKo} = area;
  const short = both(shortNamesOf(area));
  const context = [
    area.district,
    area.districtKo,
    ...(area.category ? KIND_WORDS[area.category] : []),
    ...(nameKo.includes('한강') ? RIVERSIDE_WORDS : []),
  ];
  const entryOf = (names: string[], foundBy: FoundBy | null): Entry<A> => ({
    names,
    context,
    kind: 'place',
    hits: () => [{place: area, foundBy}],
  });
  return [
    entryOf(short, null),
    entryOf([name, nameKo, ...short], {
      name,
      nameKo,
      relation: 'alias',
      km: null,
    }),
  ];
}

function otherEntries<A extends Neighborhood>(area: A): Entry<A>[] {
  return otherNamesOf(area.id).map(foundBy => ({
    names: both(foundBy),
    context: [...both(shortNamesOf(area)), area.district, area.districtKo],
    kind: 'otherName',
    hits: () => [{place: area, foundBy}],
  }));
}

/** Areas by their names, kinds and districts, their landmarks, and the subway's stations. */
export function areaIndexOf<A extends Neighborhood>(
  areas: readonly A[],
): SearchIndex<A> {
  const bestKnownFirst = [...areas].sort((a, b) => a.fame - b.fame);
  return indexOf([
    ...bestKnownFirst.flatMap(ownEntries),
    ...bestKnownFirst.flatMap(otherEntries),
    ...stationEntries(bestKnownFirst),
  ]);
}
