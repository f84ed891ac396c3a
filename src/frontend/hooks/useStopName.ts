import {useIntl} from 'react-intl';
import type {CourseStop} from '../../core/courses';
import {useCity} from '../contexts/CityContext';
import {shortNameOf} from '../wording/placeNames';

/** A stop stores only its full name, which stands in once its area has left the city's list. */
export function useStopName() {
  const intl = useIntl();
  const {areasById} = useCity();
  return (stop: CourseStop) =>
    shortNameOf(intl, areasById.get(stop.refId) ?? stop);
}
