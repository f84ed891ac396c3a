import {isCalm, levelOfMean, scoreOf, type Level} from './levels';
import {HOURS_IN_WEEK} from './seoulTime';
import type {CityWeek} from './wire/crowds';

export const MIN_SAMPLES = 6;
/** How many of a weekday and hour's latest recorded dates stand behind its value. */
export const TYPICAL_DATES = 12;

export type Typical = {
  meanScore: number;
  level: Level;
  dayCount: number;
  /** On how many of the `dayCount` dates this hour was busy or crowded, if the reply said. */
  busyDayCount?: number;
};

/** One area's values by slot; null where there is not enough data. */
export type TypicalWeek = readonly (Typical | null)[];

/** Two strings of 168 characters, one for each slot: mean scores and day counts. */
export type PackedWeek = [scores: string, dayCounts: string];

export const EMPTY_WEEK: TypicalWeek = Array<null>(HOURS_IN_WEEK).fill(null);

const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const NOT_ENOUGH = '.';
const STEPS_PER_SCORE = 20;

export function typicalOf(
  meanScore: number,
  sampleCount: number,
  dayCount: number,
  busyDayCount?: number,
): Typical | null {
  if (sampleCount < MIN_SAMPLES) return null;
  return {meanScore, level: levelOfMean(meanScore), dayCount, busyDayCount};
}

export function packWeek(week: TypicalWeek): PackedWeek {
  // Rounding down keeps every mean on its own side of x.5, so no level changes.
  const step = (mean: number) => Math.floor((mean - 1) * STEPS_PER_SCORE);
  return [
    week.map(at => (at ? DIGITS[step(at.meanScore)] : NOT_ENOUGH)).join(''),
    week.map(at => DIGITS[at?.dayCount ?? 0]).join(''),
  ];
}

/** Turns a count of busy days into one of exceptions to the typical level, and back. */
function exceptionsOf({level, dayCount}: Typical, count: number) {
  return isCalm(level) ? count : dayCount - count;
}

/** A third string of 168 characters. It counts exceptions, which are mostly 0 and so compress well. */
export function packBusyDays(week: TypicalWeek): string {
  return week
    .map(at => DIGITS[at ? exceptionsOf(at, at.busyDayCount ?? 0) : 0])
    .join('');
}

export function unpackWeek(
  packed: PackedWeek | undefined,
  busyDays?: string,
): TypicalWeek {
  if (!packed) return EMPTY_WEEK;
  const [scores, dayCounts] = packed;
  return EMPTY_WEEK.map((_, slot) => {
    if (scores[slot] === NOT_ENOUGH) return null;
    const numberIn = (text: string) => DIGITS.indexOf(text.charAt(slot));
    const meanScore = 1 + numberIn(scores) / STEPS_PER_SCORE;
    const typical = {
      meanScore,
      level: levelOfMean(meanScore),
      dayCount: numberIn(dayCounts),
    };
    if (!busyDays) return typical;
    return {
      ...typical,
      busyDayCount: exceptionsOf(typical, numberIn(busyDays)),
    };
  });
}

/** The week of each area in the whole-week reply. */
export function unpackWeeks({
  areas,
  busyDays,
}: Pick<CityWeek, 'areas' | 'busyDays'>): Map<string, TypicalWeek> {
  return new Map(
    Object.entries(areas).map(([id, packed]) => [
      id,
      unpackWeek(packed, busyDays[id]),
    ]),
  );
}

export type Comparison = 'busier' | 'usual' | 'quieter';

export function compareWithUsual(live: Level, usual: Level): Comparison {
  if (live === usual) return 'usual';
  return scoreOf(live) > scoreOf(usual) ? 'busier' : 'quieter';
}
