import type {IntlShape} from 'react-intl';
import type {Named} from '../../core/names';
import {defineMessages} from '../../core/wording/defineMessages';
import {shortNameOf} from './placeNames';

export const starMessages = defineMessages({
  unlisted: {
    id: 'stars.unlisted',
    defaultMessage: 'No longer listed',
    description:
      'In place of the crowd level of a starred place that the city has stopped measuring',
  },
  nameless: {
    id: 'stars.nameless',
    defaultMessage: 'Starred place',
    description: 'Stands for the name of a starred place when it is not known',
  },
});

/** `area` is the star's place on the city's list, if it is there. */
export function starName(
  intl: IntlShape,
  star: {names?: Named},
  area: Named | undefined,
): string {
  const place = area ?? star.names;
  return place
    ? shortNameOf(intl, place)
    : intl.formatMessage(starMessages.nameless);
}
