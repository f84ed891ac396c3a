import {GATE_HOURS, mayBeClosed} from './gates';
import {isCalm} from './levels';
import {slotOf} from './seoulTime';
import type {Typical, TypicalWeek} from './typical';
import type {Gate} from './wire/areas';

/** Consecutive hours: `from` is the first, and `until` the one after the last. */
export type Span = {from: number; until: number};

export type Hours = readonly (Typical | null | undefined)[];

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WHOLE_DAY: Span = {from: 0, until: 24};
const VISITING_HOURS: Span = {from: 8, until: 22};
/** An hour this close to the highest mean is part of the peak. */
const PEAK_MARGIN = 0.25;
const NAMED_WINDOWS = 2;

/** The hours in which a visit makes sense. */
export function visitingHours(gate: Gate | null): Span {
  return gate ? GATE_HOURS : VISITING_HOURS;
}

export function hoursIn({from, until}: Span): number[] {
  return Array.from({length: until - from}, (_, hour) => from + hour);
}

function spansWhere(
  hours: Hours,
  holds: (typical: Typical) => boolean,
): Span[] {
  const spans: Span[] = [];
  hours.forEach((typical, hour) => {
    if (!typical || !holds(typical)) return;
    const last = spans.at(-1);
    if (last?.until === hour) last.until++;
    else spans.push({from: hour, until: hour + 1});
  });
  return spans;
}

/** Each run of hours that are usually calm. An unknown hour ends a run. */
export function calmWindows(hours: Hours): Span[] {
  return spansWhere(hours, ({level}) => isCalm(level));
}

/** The hours around the highest mean, unless even that is calm. */
export function peakOf(hours: Hours): Span | undefined {
  const means = hours.map(typical => typical?.meanScore ?? 0);
  const highest = Math.max(...means);
  const top = means.indexOf(highest);
  return spansWhere(
    hours,
    ({level, meanScore}) =>
      !isCalm(level) && meanScore >= highest - PEAK_MARGIN,
  ).find(({from, until}) => from <= top && top < until);
}

/** Usually calm, yet busy on at least one recorded day. */
export function isUnsteady(typical: Typical | null | undefined): boolean {
  return Boolean(typical && isCalm(typical.level) && typical.busyDayCount);
}

/** A weekday's 24 hours, less those in which a gated place may be closed. */
export function openHoursOf(
  week: TypicalWeek,
  weekday: number,
  gate: Gate | null,
): Hours {
  return hoursIn(WHOLE_DAY)
    .map(hour => slotOf(weekday, hour))
    .map(slot => (mayBeClosed(gate, slot) ? null : week[slot]));
}

export type DayShape =
  | {kind: 'closed' | 'unknown'}
  | {
      kind: 'known';
      /** The calm windows worth naming, in the order of the day. */
      calm: Span[];
      peak: Span | undefined;
      /** Some visiting hours have too little data. */
      partial: boolean;
    };

/** What one sentence can say of a weekday. */
export function dayShapeOf(
  week: TypicalWeek,
  weekday: number,
  gate: Gate | null,
): DayShape {
  const visiting = visitingHours(gate);
  if (mayBeClosed(gate, slotOf(weekday, visiting.from)))
    return {kind: 'closed'};
  const hours = openHoursOf(week, weekday, gate);
  if (!hours.some(Boolean)) return {kind: 'unknown'};

  const partial = hoursIn(visiting).some(hour => !hours[hour]);
  const usefulHours = ({from, until}: Span) =>
    Math.min(until, visiting.until) - Math.max(from, visiting.from);
  const calm = calmWindows(hours)
    .sort((a, b) => usefulHours(b) - usefulHours(a))
    .filter((window, rank) => rank === 0 || usefulHours(window) > 0)
    .slice(0, partial ? 1 : NAMED_WINDOWS)
    .sort((a, b) => a.from - b.from);
  return {kind: 'known', calm, peak: peakOf(hours), partial};
}
