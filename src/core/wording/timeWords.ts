import {
  DAY,
  hourLabel,
  hourOf,
  inSeoul,
  seoulClock,
  seoulDate,
  seoulInstant,
  weekdayOf,
  type Slot,
} from '../seoulTime';
import {defineMessages, type Formatter} from './defineMessages';

// Dates are worded here, not by Intl, which would need a named time zone.
const m = defineMessages({
  weekday: {
    id: 'time.weekday',
    defaultMessage:
      '{day, select, 0 {Sun} 1 {Mon} 2 {Tue} 3 {Wed} 4 {Thu} 5 {Fri} other {Sat}}',
    description: 'A weekday, as short as it can be. 0 is Sunday.',
  },
  weekdayLong: {
    id: 'time.weekdayLong',
    defaultMessage:
      '{day, select, 0 {Sunday} 1 {Monday} 2 {Tuesday} 3 {Wednesday} 4 {Thursday} 5 {Friday} other {Saturday}}',
    description: 'A weekday in full. 0 is Sunday.',
  },
  date: {
    id: 'time.date',
    defaultMessage:
      '{weekday} {day} {month, select, 1 {Jan} 2 {Feb} 3 {Mar} 4 {Apr} 5 {May} 6 {Jun} 7 {Jul} 8 {Aug} 9 {Sep} 10 {Oct} 11 {Nov} other {Dec}}',
    description: '{weekday} is already a word; {day} and {month} are numbers.',
  },
  dateWithYear: {
    id: 'time.dateWithYear',
    defaultMessage: '{date} {year}',
    description: '{date} is like "Sat 9 Jan"',
  },
  spokenHour: {
    id: 'time.spokenHour',
    defaultMessage: '{hour}:00',
    description: 'A whole hour as people say it. {hour} runs from 00 to 23.',
  },
});

export function weekdayName(
  intl: Formatter,
  day: number,
  length: 'short' | 'long' = 'short',
): string {
  return intl.formatMessage(length === 'short' ? m.weekday : m.weekdayLong, {
    day,
  });
}

/** An hour of the day inside a sentence: "20:00", and in Korean "저녁 8시". */
export function spokenHour(intl: Formatter, hour: number): string {
  return intl.formatMessage(m.spokenHour, {
    hour: String(hour).padStart(2, '0'),
  });
}

/** "Fri 19:00" */
export function slotText(
  intl: Formatter,
  slot: Slot,
  length: 'short' | 'long' = 'short',
): string {
  return `${weekdayName(intl, weekdayOf(slot), length)} ${hourLabel(hourOf(slot))}`;
}

/** "Sat 9 Jan" */
export function dateText(intl: Formatter, date: string): string {
  const {weekday, day, month} = inSeoul(seoulInstant(date));
  return intl.formatMessage(m.date, {
    weekday: weekdayName(intl, weekday % 7),
    day,
    month,
  });
}

export function fullDateText(intl: Formatter, date: string): string {
  return intl.formatMessage(m.dateWithYear, {
    date: dateText(intl, date),
    year: date.slice(0, 4),
  });
}

/** With its year only when that is not this one. */
export function dateSeenFrom(
  intl: Formatter,
  date: string,
  now: number,
): string {
  const thisYear = date.slice(0, 4) === seoulDate(now).slice(0, 4);
  return thisYear ? dateText(intl, date) : fullDateText(intl, date);
}

/** "18:25" today, "Fri 18:25" within the week, and with the date beyond it. */
export function momentText(intl: Formatter, time: number, now: number): string {
  const clock = seoulClock(time);
  if (seoulDate(time) === seoulDate(now)) return clock;
  const day =
    Math.abs(now - time) < 6 * DAY
      ? weekdayName(intl, inSeoul(time).weekday % 7)
      : dateSeenFrom(intl, seoulDate(time), now);
  return `${day} ${clock}`;
}
