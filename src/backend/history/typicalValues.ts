import {asc} from 'drizzle-orm';
import pLimit from 'p-limit';
import {foldDays, type HourTotal} from '../../core/foldDays';
import {hourOf, seoulDate, weekdayOf} from '../../core/seoulTime';
import {typicalOf, type TypicalWeek} from '../../core/typical';
import type {TypicalPattern} from '../../core/wire/crowds';
import type {Status} from '../../core/wire/status';
import {groupBy} from '../collections';
import type {Context} from '../context';
import type {Db} from '../db/queries';
import {recordedDays} from '../db/schema';
import {dropDayTotals, readDayTotals, type AreaDay} from './dayTotals';
import {holidaysAt, type Holidays} from './holidays';

const NO_HOURS = foldDays([]).hours;

/** One weekday: the days that still count, and what they add up to for each area. */
type Weekday = {days: AreaDay[]; hoursByArea: Map<string, HourTotal[]>};

/** Spent days are dropped, which is why this takes no longer as the history grows. */
async function foldIn(db: Db, before: AreaDay[], dates: string[]) {
  const days = [
    ...before.filter(day => !dates.includes(day.date)),
    ...(await readDayTotals(db, dates)),
  ];
  const hoursByArea = new Map<string, HourTotal[]>();
  const spent = new Set<AreaDay>();
  for (const [id, own] of groupBy(days, day => day.neighborhoodId)) {
    const folded = foldDays(own);
    hoursByArea.set(id, folded.hours);
    for (const day of folded.spent) spent.add(day);
  }
  await dropDayTotals(db, [...spent]);
  return {days: days.filter(day => !spent.has(day)), hoursByArea};
}

export type TypicalValues = ReturnType<typeof createTypicalValues>;

/** The typical week of every area that has a history, from the days before today. */
export function createTypicalValues({db, now}: Pick<Context, 'db' | 'now'>) {
  const weekdays = Array.from({length: 7}, (): Weekday => ({
    days: [],
    hoursByArea: new Map(),
  }));
  const foldedCounts = new Map<string, number>();
  let extent: Status['history'] = {since: null, days: 0, readings: 0};
  let holidays: Holidays = {
    dates: [],
    status: {through: null, lastError: null},
  };
  let holidaysDate: string | undefined;
  let version = 0;

  async function refresh() {
    const today = seoulDate(now());
    if (holidaysDate !== today) {
      holidays = await holidaysAt(now());
      holidaysDate = today;
      version++;
    }
    const days = await db
      .select()
      .from(recordedDays)
      .orderBy(asc(recordedDays.date));

    // A day that has just ended, had a late reading, or been added to by an import.
    const changed = days.filter(
      day =>
        day.date < today && day.readingCount !== foldedCounts.get(day.date),
    );
    for (const [weekday, some] of groupBy(changed, day => day.weekday)) {
      const dates = some.map(day => day.date);
      weekdays[weekday] = await foldIn(
        db,
        weekdays[weekday]?.days ?? [],
        dates,
      );
      for (const day of some) foldedCounts.set(day.date, day.readingCount);
      version++;
    }

    const since = days[0]?.date ?? null;
    if (since !== extent.since) version++;
    const readings = days.reduce((sum, day) => sum + day.readingCount, 0);
    extent = {since, days: days.length, readings};
  }

  const totalsOf = (id: string) =>
    weekdays.flatMap(({hoursByArea}) => hoursByArea.get(id) ?? NO_HOURS);
  const typicalOfTotal = ({
    scoreSum,
    sampleCount,
    dayCount,
    busyDayCount,
  }: HourTotal) =>
    typicalOf(scoreSum / sampleCount, sampleCount, dayCount, busyDayCount);
  const inTurn = pLimit(1);

  return {
    refresh: () => inTurn(refresh),
    version: () => version,
    extent: () => extent,
    holidays: () => holidays.dates,
    holidayStatus: () => holidays.status,
    areaIds: () =>
      new Set(weekdays.flatMap(({hoursByArea}) => [...hoursByArea.keys()])),
    has: (id: string) => weekdays.some(({hoursByArea}) => hoursByArea.has(id)),
    weekOf: (id: string): TypicalWeek => totalsOf(id).map(typicalOfTotal),
    /** A row for each hour that has a sample. */
    patternsOf: (id: string): TypicalPattern[] =>
      totalsOf(id)
        .map((total, slot) => ({
          neighborhoodId: id,
          weekday: weekdayOf(slot),
          hour: hourOf(slot),
          meanScore: total.scoreSum / total.sampleCount,
          level: typicalOfTotal(total)?.level ?? null,
          sampleCount: total.sampleCount,
          dayCount: total.dayCount,
          busyDayCount: total.busyDayCount,
        }))
        .filter(row => row.sampleCount > 0),
  };
}
