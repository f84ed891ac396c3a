import {useIntl} from 'react-intl';
import {verdictFor} from '../../core/verdict';
import {useCity} from '../contexts/CityContext';
import {verdictText} from '../wording/crowdWords';

/** Always about now, wherever the slider is. */
export function useVerdict(areaId: string) {
  const intl = useIntl();
  const {readings, weekOf, now} = useCity();
  const verdict = verdictFor(readings.get(areaId), weekOf(areaId), now);
  return {verdict, text: verdictText(intl, verdict, now)};
}
