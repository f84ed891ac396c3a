import {
  DAY,
  hourOf,
  seoulDate,
  slotAt,
  slotOf,
  weekdayOf,
  type Slot,
} from './seoulTime';
import type {TypicalWeek} from './typical';

/** Public holidays, as YYYY-MM-DD. */
export type Holidays = ReadonlySet<string>;

const [SUNDAY, SATURDAY] = [0, 6];

export function isWeekdayHoliday(time: number, holidays: Holidays): boolean {
  const weekday = weekdayOf(slotAt(time));
  return (
    weekday !== SUNDAY && weekday !== SATURDAY && holidays.has(seoulDate(time))
  );
}

/** The row of a typical week that stands for a moment: Sunday's on a weekday holiday. */
export function rowSlotAt(time: number, holidays: Holidays): Slot {
  const slot = slotAt(time);
  return isWeekdayHoliday(time, holidays) ? slotOf(SUNDAY, hourOf(slot)) : slot;
}

/** Turns a week into the one that stands for yesterday, today and tomorrow, by their own slots. */
export function weekAround(
  now: number,
  holidays: Holidays,
): (week: TypicalWeek) => TypicalWeek {
  const daysOff = [now - DAY, now, now + DAY]
    .filter(time => isWeekdayHoliday(time, holidays))
    .map(time => weekdayOf(slotAt(time)));
  if (daysOff.length === 0) return week => week;
  return week =>
    week.map((own, slot) =>
      daysOff.includes(weekdayOf(slot))
        ? (week[slotOf(SUNDAY, hourOf(slot))] ?? null)
        : own,
    );
}
