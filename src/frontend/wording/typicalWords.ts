import type {IntlShape} from 'react-intl';
import type {DayShape, Span} from '../../core/dayShape';
import type {Level} from '../../core/levels';
import {hourLabel, weekdayOf, type Slot} from '../../core/seoulTime';
import type {Typical} from '../../core/typical';
import {defineMessages} from '../../core/wording/defineMessages';
import {levelWord} from '../../core/wording/levelWords';
import {spokenHour, weekdayName} from '../../core/wording/timeWords';
import {usualText} from './crowdWords';

const m = defineMessages({
  recorded: {
    id: 'typical.recorded',
    defaultMessage:
      '{count, plural, one {# {weekday}} other {# {weekday}s}} recorded',
    description: 'How many dates stand behind a value: "1 Friday recorded"',
  },
  busyOn: {
    id: 'typical.busyOn',
    defaultMessage: 'busy on {busy} of {count} {weekday}s',
    description: 'On how many of the recorded dates this hour was busy',
  },
  measured: {
    id: 'typical.measured',
    defaultMessage: 'measured {level}',
    description: 'Beside an hour’s usual level: the level that it really had',
  },
  closedHour: {
    id: 'typical.closedHour',
    defaultMessage: 'may be closed',
    description: 'Beside an hour outside a gated place’s likely opening hours',
  },
  day: {
    id: 'typical.day',
    defaultMessage: '{weekday}s: {summary}',
    description: 'Leads the sentence about a weekday at one place',
  },
  holiday: {
    id: 'typical.holiday',
    defaultMessage: 'Holiday, like Sundays: {summary}',
    description: 'A public holiday is described by the records of Sundays',
  },
  closed: {
    id: 'typical.closed',
    defaultMessage: 'may be closed — check opening hours',
    description: 'The summary of a gated place’s weekly closing day',
  },
  calm: {
    id: 'typical.calm',
    defaultMessage: 'usually calm {first}',
    description: '{first} is a time, such as "before 12:00"',
  },
  calmTwice: {
    id: 'typical.calmTwice',
    defaultMessage: 'usually calm {first} and {second}',
    description: 'Both are times, such as "before 12:00" and "from 21:00"',
  },
  calmExcept: {
    id: 'typical.calmExcept',
    defaultMessage: 'usually calm {first}, except {hours}',
    description: '{first} is like "all day", and {hours} like "14:00–15:00"',
  },
  neverCalm: {id: 'typical.neverCalm', defaultMessage: 'usually busy'},
  busiest: {
    id: 'typical.busiest',
    defaultMessage: 'busiest {hours}',
    description: '{hours} is a range, such as "15:00–17:00"',
  },
  partial: {
    id: 'typical.partial',
    defaultMessage: '{summary} (partly recorded)',
    description: 'Some hours of the day have too little data',
  },
  allDay: {id: 'typical.allDay', defaultMessage: 'all day'},
  before: {
    id: 'typical.before',
    defaultMessage: 'before {hour}',
    description: 'From midnight until this hour',
  },
  from: {
    id: 'typical.from',
    defaultMessage: 'from {hour}',
    description: 'From this hour until midnight',
  },
});

/** "Usually normal · busy on 2 of 9 Fridays". `rowSlot` is the row that the value is from. */
export function steadinessText(
  intl: IntlShape,
  typical: Typical | null | undefined,
  rowSlot: Slot,
): string {
  const usual = usualText(intl, typical?.level);
  if (!typical) return usual;
  const {dayCount: count, busyDayCount: busy} = typical;
  const weekday = weekdayName(intl, weekdayOf(rowSlot), 'long');
  // One day says nothing of steadiness.
  const record = count === 1 || busy === undefined ? m.recorded : m.busyOn;
  return `${usual} · ${intl.formatMessage(record, {count, busy, weekday})}`;
}

/** "measured busy" */
export function measuredText(intl: IntlShape, level: Level): string {
  return intl.formatMessage(m.measured, {
    level: levelWord(intl, level).toLowerCase(),
  });
}

export function closedText(intl: IntlShape): string {
  return intl.formatMessage(m.closedHour);
}

/** "15:00–17:00" */
export function spanText({from, until}: Span): string {
  return `${hourLabel(from)}–${hourLabel(until)}`;
}

function spokenSpan(intl: IntlShape, {from, until}: Span): string {
  return `${spokenHour(intl, from)}–${spokenHour(intl, until % 24)}`;
}

function windowText(intl: IntlShape, {from, until}: Span): string {
  if (from === 0 && until === 24) return intl.formatMessage(m.allDay);
  if (from === 0)
    return intl.formatMessage(m.before, {hour: spokenHour(intl, until)});
  if (until === 24)
    return intl.formatMessage(m.from, {hour: spokenHour(intl, from)});
  return spokenSpan(intl, {from, until});
}

function summaryText(intl: IntlShape, shape: DayShape): string {
  if (shape.kind !== 'known')
    return shape.kind === 'closed'
      ? intl.formatMessage(m.closed)
      : usualText(intl, undefined).toLowerCase();
  const {calm, peak} = shape;
  const [early, late] = calm;
  if (peak && early?.until === peak.from && late?.from === peak.until)
    return intl.formatMessage(m.calmExcept, {
      first: windowText(intl, {from: early.from, until: late.until}),
      hours: spokenSpan(intl, peak),
    });
  const [first, second] = calm.map(span => windowText(intl, span));
  const summary = [
    first
      ? intl.formatMessage(second ? m.calmTwice : m.calm, {first, second})
      : !shape.partial && intl.formatMessage(m.neverCalm),
    peak && intl.formatMessage(m.busiest, {hours: spokenSpan(intl, peak)}),
  ]
    .filter(Boolean)
    .join(', ');
  return shape.partial ? intl.formatMessage(m.partial, {summary}) : summary;
}

/** "Saturdays: usually calm before 12:00, busiest 15:00–17:00" */
export function daySentence(
  intl: IntlShape,
  shape: DayShape,
  day: number | 'holiday',
): string {
  const summary = summaryText(intl, shape);
  if (day === 'holiday') return intl.formatMessage(m.holiday, {summary});
  const weekday = weekdayName(intl, day, 'long');
  return intl.formatMessage(m.day, {weekday, summary});
}
