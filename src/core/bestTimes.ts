import {
  calmWindows,
  isUnsteady,
  openHoursOf,
  visitingHours,
  WEEKDAYS,
  type Hours,
  type Span,
} from './dayShape';
import {mayBeClosed} from './gates';
import {scoreOf} from './levels';
import {slotOf} from './seoulTime';
import type {TypicalWeek} from './typical';
import type {Gate} from './wire/areas';

const BEST_COUNT = 3;

export type BestTime = Span & {weekday: number};

export type BestTimes =
  | {kind: 'unknown' | 'alwaysCalm' | 'neverCalm'}
  | {kind: 'some'; times: BestTime[]};

/** Long and quiet is best, and an hour that has sometimes been busy counts half. */
function worthOf(hours: Hours, {from, until}: Span): number {
  return hours.slice(from, until).reduce((sum, typical) => {
    const room = typical ? scoreOf('busy') - typical.meanScore : 0;
    return sum + (isUnsteady(typical) ? room / 2 : room);
  }, 0);
}

/** The best calm windows within visiting hours, on different days, best first. On a tie the sooner wins. */
export function bestTimesOf(
  week: TypicalWeek,
  gate: Gate | null,
  today: number,
): BestTimes {
  const {from, until} = visitingHours(gate);
  const days = WEEKDAYS.map(ahead => (today + ahead) % 7)
    .filter(weekday => !mayBeClosed(gate, slotOf(weekday, from)))
    .map(weekday => {
      const hours = openHoursOf(week, weekday, gate).map((typical, hour) =>
        hour >= from && hour < until ? typical : null,
      );
      const [best] = calmWindows(hours).sort(
        (a, b) => worthOf(hours, b) - worthOf(hours, a),
      );
      return {weekday, hours, best};
    });

  if (!days.some(({hours}) => hours.some(Boolean))) return {kind: 'unknown'};
  if (days.every(({best}) => best?.from === from && best.until === until))
    return {kind: 'alwaysCalm'};
  const times = days
    .flatMap(({weekday, hours, best}) =>
      best ? {time: {weekday, ...best}, worth: worthOf(hours, best)} : [],
    )
    .sort((a, b) => b.worth - a.worth)
    .slice(0, BEST_COUNT)
    .map(({time}) => time);
  return times.length > 0 ? {kind: 'some', times} : {kind: 'neverCalm'};
}
