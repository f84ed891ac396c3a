import type {Reading} from './freshness';
import {isCalm, scoreOf, type Level} from './levels';
import {slotAfter, slotAt, type Slot} from './seoulTime';
import type {Typical, TypicalWeek} from './typical';

export const HOURS_AHEAD = 12;

export type Verdict =
  | {kind: 'good'}
  | {kind: 'quieterLater'; slot: Slot}
  | {kind: 'busyForAWhile'}
  | {kind: 'unusual'; level: Level}
  | {kind: 'busyFrom'; slot: Slot; usual: Level}
  | {kind: 'unknownLater'; level: Level}
  | {kind: 'lastSeen'; level: Level; observedAt: number}
  | {kind: 'noData'};

const UNUSUAL_FROM_LEVELS = 2;

/** A reading is half an hour old, so it is compared with the hour that it was measured in. */
export function usualFor(reading: Reading, week: TypicalWeek): Typical | null {
  return week[slotAt(reading.observedAt)] ?? null;
}

export function isUnusual(reading: Reading, week: TypicalWeek): boolean {
  const usual = usualFor(reading, week);
  return (
    !reading.stale &&
    usual !== null &&
    scoreOf(reading.level) - scoreOf(usual.level) >= UNUSUAL_FROM_LEVELS
  );
}

/** `week` has been through `weekAround`, so that it knows of holidays. */
export function verdictFor(
  reading: Reading | undefined,
  week: TypicalWeek,
  now: number,
): Verdict {
  if (!reading) return {kind: 'noData'};
  const {level, observedAt} = reading;
  if (reading.stale) return {kind: 'lastSeen', level, observedAt};

  const currentSlot = slotAt(now);
  const nextSlot = slotAfter(currentSlot, 1);
  const next = week[nextSlot];
  // The usual day says nothing of when such a crowd will leave.
  if (next && isCalm(next.level) && isUnusual(reading, week))
    return {kind: 'unusual', level};

  if (!isCalm(level)) {
    for (let ahead = 1; ahead <= HOURS_AHEAD; ahead++) {
      const slot = slotAfter(currentSlot, ahead);
      const typical = week[slot];
      if (typical && isCalm(typical.level)) return {kind: 'quieterLater', slot};
    }
  }

  if (!next) return {kind: 'unknownLater', level};
  if (!isCalm(level)) return {kind: 'busyForAWhile'};
  return isCalm(next.level)
    ? {kind: 'good'}
    : {kind: 'busyFrom', slot: nextSlot, usual: next.level};
}
