import {useIntl} from 'react-intl';
import {DAY, inSeoul, weekdayOf} from '../../core/seoulTime';
import {defineMessages} from '../../core/wording/defineMessages';
import {weekdayName} from '../../core/wording/timeWords';
import {useCity} from '../contexts/CityContext';
import {usualText} from '../wording/crowdWords';

const m = defineMessages({
  appearsFrom: {
    id: 'typical.appearsFrom',
    defaultMessage:
      '{weekday}s appear from {day} {month, select, 1 {Jan} 2 {Feb} 3 {Mar} 4 {Apr} 5 {May} 6 {Jun} 7 {Jul} 8 {Aug} 9 {Sep} 10 {Oct} 11 {Nov} other {Dec}}',
    description:
      'A new server has no typical levels for today’s weekday until next week',
  },
});

/** What to say of a weekday with no typical value: when it will have one, where that is known. */
export function useMissingDayText(weekday: number, areaId: string | undefined) {
  const intl = useIntl();
  const {now, nowSlot, readings, source} = useCity();
  // Replayed readings do not enter the history.
  const beingRecorded =
    weekday === weekdayOf(nowSlot) &&
    source !== 'recording' &&
    [...readings].some(([id, {stale}]) => !stale && id === (areaId ?? id));
  if (!beingRecorded) return usualText(intl, undefined);
  const {day, month} = inSeoul(now + 7 * DAY);
  return intl.formatMessage(m.appearsFrom, {
    weekday: weekdayName(intl, weekday, 'long'),
    day,
    month,
  });
}
