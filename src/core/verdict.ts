import type {Reading} from './freshness';
import {isCalm, type Level} from './levels';
import {slotAfter, slotAt, type Slot} from './seoulTime';
import type {TypicalWeek} from './typical';

export const HOURS_AHEAD = 12;

export type Verdict =
  | {kind: 'good'}
  | {kind: 'quieterLater'; slot: Slot}
  | {kind: 'busyForAWhile'}
  | {kind: 'busyFrom'; slot: Slot; usual: Level}
  | {kind: 'unknownLater'; level: Level}
  | {kind: 'lastSeen'; level: Level; observedAt: number}
  | {kind: 'noData'};

export function verdictFor(
  reading: Reading | undefined,
  week: TypicalWeek,
  now: number,
): Verdict {
  if (!reading) return {kind: 'noData'};
  const {level, observedAt} = reading;
  if (reading.stale) return {kind: 'lastSeen', level, observedAt};

  const currentSlot = slotAt(now);
  if (!isCalm(level)) {
    for (let ahead = 1; ahead <= HOURS_AHEAD; ahead++) {
      const slot = slotAfter(currentSlot, ahead);
      const typical = week[slot];
      if (typical && isCalm(typical.level)) return {kind: 'quieterLater', slot};
    }
  }

  const nextSlot = slotAfter(currentSlot, 1);
  const next = week[nextSlot];
  if (!next) return {kind: 'unknownLater', level};
  if (!isCalm(level)) return {kind: 'busyForAWhile'};
  return isCalm(next.level)
    ? {kind: 'good'}
    : {kind: 'busyFrom', slot: nextSlot, usual: next.level};
}
