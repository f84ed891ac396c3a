import {useIntl} from 'react-intl';
import {mayBeClosed} from '../../core/gates';
import {isWeekdayHoliday} from '../../core/holidays';
import {HOUR, hoursUntil} from '../../core/seoulTime';
import {verdictFor, type Verdict} from '../../core/verdict';
import {useCity} from '../contexts/CityContext';
import type {Area} from '../lib/area';
import {sharedMessages} from '../wording/sharedMessages';
import {verdictText} from '../wording/verdictWords';

export type Answer = {
  verdict: Verdict;
  text: string;
  closed: boolean;
  /** What must be read with the verdict: a gate, or a holiday. */
  notes: string[];
};

const FROM_NO_RECORD: Verdict['kind'][] = [
  'noData',
  'lastSeen',
  'unknownLater',
];

/** Always about now, wherever the slider is. */
export function useVerdict(area: Area): Answer {
  const intl = useIntl();
  const {readings, weekAroundNowOf, weekLoad, holidays, now, nowSlot} =
    useCity();
  const verdict = verdictFor(
    readings.get(area.id),
    weekAroundNowOf(area.id),
    now,
  );
  const closed = mayBeClosed(area.gate, nowSlot);
  const hoursRead = 'slot' in verdict ? hoursUntil(verdict.slot, nowSlot) : 1;
  const holiday =
    !FROM_NO_RECORD.includes(verdict.kind) &&
    [now, now + hoursRead * HOUR].some(time =>
      isWeekdayHoliday(time, holidays),
    );

  return {
    verdict,
    text: verdictText(intl, verdict, now, weekLoad.status === 'loaded'),
    closed,
    notes: [
      closed && sharedMessages.mayBeClosed,
      holiday && sharedMessages.holiday,
    ].flatMap(note => (note ? intl.formatMessage(note) : [])),
  };
}
