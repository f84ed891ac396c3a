import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {dayShapeOf} from '../../core/dayShape';
import {weekdayOf} from '../../core/seoulTime';
import {useCity} from '../contexts/CityContext';
import type {Area} from '../lib/area';
import {daySentence} from '../wording/typicalWords';
import type {ShownHour} from './shownLevels';

/** The day of an hour at one place, in one sentence. */
export function useDaySentence(
  {id, gate}: Area,
  {slot, holiday}: ShownHour,
): string {
  const intl = useIntl();
  const {weekOf, weekAroundNowOf} = useCity();
  const week = holiday ? weekAroundNowOf(id) : weekOf(id);
  const weekday = weekdayOf(slot);
  return useMemo(
    () =>
      daySentence(
        intl,
        dayShapeOf(week, weekday, gate),
        holiday ? 'holiday' : weekday,
      ),
    [intl, week, weekday, gate, holiday],
  );
}
