import {isCalm, levelOfMean} from './levels';
import {TYPICAL_DATES} from './typical';

/** One area's recorded day; each list has a value for each of its 24 hours. */
export type DayTotals = {
  date: string;
  scoreSums: number[];
  sampleCounts: number[];
};

export type HourTotal = {
  scoreSum: number;
  sampleCount: number;
  dayCount: number;
  busyDayCount: number;
};

/**
 * Adds up one area's days of one weekday, each hour over its own latest
 * recorded dates. A day in `spent` counts for no hour, and never will again.
 */
export function foldDays<Day extends DayTotals>(days: readonly Day[]) {
  const hours: HourTotal[] = Array.from({length: 24}, () => ({
    scoreSum: 0,
    sampleCount: 0,
    dayCount: 0,
    busyDayCount: 0,
  }));
  const spent: Day[] = [];
  for (const day of [...days].sort((a, b) => (a.date < b.date ? 1 : -1))) {
    let counted = false;
    hours.forEach((total, hour) => {
      const samples = day.sampleCounts[hour];
      if (!samples || total.dayCount === TYPICAL_DATES) return;
      const scoreSum = day.scoreSums[hour] ?? 0;
      total.scoreSum += scoreSum;
      total.sampleCount += samples;
      total.dayCount += 1;
      if (!isCalm(levelOfMean(scoreSum / samples))) total.busyDayCount += 1;
      counted = true;
    });
    if (!counted) spent.push(day);
  }
  return {hours, spent};
}
