import {levelOfMean, scoreOf, type Level} from './levels';
import {HOURS_IN_WEEK, type Slot} from './seoulTime';

export const MIN_SAMPLES = 6;
/** How many of a weekday and hour's latest recorded dates stand behind its value. */
export const TYPICAL_DATES = 12;

export type Typical = {meanScore: number; level: Level; dayCount: number};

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
): Typical | null {
  if (sampleCount < MIN_SAMPLES) return null;
  return {meanScore, level: levelOfMean(meanScore), dayCount};
}

export function packWeek(week: TypicalWeek): PackedWeek {
  // Rounding down keeps every mean on its own side of x.5, so no level changes.
  const step = (mean: number) => Math.floor((mean - 1) * STEPS_PER_SCORE);
  return [
    week.map(at => (at ? DIGITS[step(at.meanScore)] : NOT_ENOUGH)).join(''),
    week.map(at => DIGITS[at?.dayCount ?? 0]).join(''),
  ];
}

function unpackSlot(
  [scores, dayCounts]: PackedWeek,
  slot: Slot,
): Typical | null {
  if (scores[slot] === NOT_ENOUGH) return null;
  const meanScore = 1 + DIGITS.indexOf(scores.charAt(slot)) / STEPS_PER_SCORE;
  const dayCount = DIGITS.indexOf(dayCounts.charAt(slot));
  return {meanScore, level: levelOfMean(meanScore), dayCount};
}

export function unpackWeek(packed: PackedWeek | undefined): TypicalWeek {
  return packed
    ? EMPTY_WEEK.map((_, at) => unpackSlot(packed, at))
    : EMPTY_WEEK;
}

export type Comparison = 'busier' | 'usual' | 'quieter';

export function compareWithUsual(live: Level, usual: Level): Comparison {
  if (live === usual) return 'usual';
  return scoreOf(live) > scoreOf(usual) ? 'busier' : 'quieter';
}
