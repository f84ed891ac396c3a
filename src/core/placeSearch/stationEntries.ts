import {boxGap, depthIn, outlineOf, toMetres} from '../flatMetres';
import {romanised} from '../romanised';
import {STATIONS, type Station} from '../subway';
import type {Neighborhood} from '../wire/areas';
import type {FoundBy} from '../wire/places';
import type {Entry, Hit} from './searchIndex';

/** A station's exits reach about this far from its middle. */
const AT_METRES = 100;
/** Areas that are hardly farther than the nearest are offered too. */
const ALMOST_AS_NEAR_METRES = 300;
const MAX_AREAS = 3;

function titleOf({name, nameKo}: Station) {
  return {
    name: name.replace(/( Station)?( \(.*\))?$/, ' Station$2'),
    nameKo: nameKo.replace(/역?(\(.*\))?$/, '역$1'),
  };
}

function foundByOf(station: Station, metres: number): FoundBy {
  return metres <= AT_METRES
    ? {...titleOf(station), relation: 'in', km: null}
    : {
        ...titleOf(station),
        relation: 'near',
        km: Math.round(metres / 10) / 100,
      };
}

/** Every station leads somewhere: to the areas at it, or else the nearest, with the distance. */
export function stationEntries<A extends Neighborhood>(areas: A[]): Entry<A>[] {
  const outlines = areas.map(area => ({area, ...outlineOf(area.polygon)}));

  function areasAround(station: Station): Hit<A>[] {
    const point = toMetres([station.lng, station.lat]);
    const isNamesake = ({nameKo}: A) => nameKo.startsWith(station.nameKo);
    let reach = Infinity;
    const measured = [];
    for (const outline of outlines) {
      if (boxGap(outline, point) > reach) continue;
      const metres = -depthIn(outline, point);
      reach = Math.min(reach, Math.max(0, metres) + ALMOST_AS_NEAR_METRES);
      measured.push({place: outline.area, metres});
    }
    return measured
      .filter(({metres}) => metres <= reach)
      .sort((a, b) => a.metres - b.metres)
      .slice(0, MAX_AREAS)
      .sort((a, b) => Number(isNamesake(b.place)) - Number(isNamesake(a.place)))
      .map(({place, metres}) => ({
        place,
        foundBy: place.nameKo.startsWith(titleOf(station).nameKo)
          ? null
          : foundByOf(station, metres),
      }));
  }

  return STATIONS.map(station => {
    const {name, nameKo} = station;
    const title = titleOf(station);
    let hits: Hit<A>[] | undefined;
    return {
      // A translated name, such as City Hall, is also searched for as it sounds.
      names: [
        name,
        nameKo,
        title.name,
        title.nameKo,
        ...(name.includes(' ') ? [romanised(nameKo)] : []),
      ],
      context: [],
      kind: 'station',
      hits: () => (hits ??= areasAround(station)),
    };
  });
}
