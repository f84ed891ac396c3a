import type {IntlShape} from 'react-intl';
import type {Named} from '../../core/names';
import type {FoundBy} from '../../core/wire/places';
import {defineMessages} from '../../core/wording/defineMessages';
import {distanceText} from './distanceWords';
import {nameOf, shortNameOf} from './placeNames';

const m = defineMessages({
  alias: {
    id: 'found.alias',
    defaultMessage: 'Also called {other}',
    description:
      'Under a search result: the nickname or official name that matched',
  },
  in: {
    id: 'found.in',
    defaultMessage: '{other} · in {area}',
    description:
      'A search result: a landmark or station, and the area that it lies in',
  },
  near: {
    id: 'found.near',
    defaultMessage: '{other} · near {area}',
    description: 'A search result: a landmark just outside an area',
  },
  away: {
    id: 'found.away',
    defaultMessage: '{other} · {distance} from {area}',
    description:
      'A search result: a station outside an area, and how far it is from its edge',
  },
});

/** A search result's name, and the other name by which it was found. */
export function foundAreaText(
  intl: IntlShape,
  place: Named,
  foundBy: FoundBy | null,
): {title: string; note?: string} {
  const area = shortNameOf(intl, place);
  const other = foundBy && nameOf(intl, foundBy);
  if (!foundBy || other === area) return {title: area};
  const {relation, km} = foundBy;
  if (relation === 'alias')
    return {title: area, note: intl.formatMessage(m.alias, {other})};
  return {
    title:
      km === null
        ? intl.formatMessage(m[relation], {other, area})
        : intl.formatMessage(m.away, {
            other,
            area,
            distance: distanceText(intl, km),
          }),
  };
}
